import { createContext, useContext, useMemo } from 'react';

import type { AcademyResponse, StaffResponse } from '../api/generated/types.gen';
import type { Account } from './accountStorage';
import { createAuthorizationHeaders, useSessionStore } from './sessionStore';

export const AccountContext = createContext<Account | null>(null);

function useAccount(): Account {
  const account = useContext(AccountContext);
  if (account === null) {
    throw new Error('useAccount requires a signed-in session');
  }
  return account;
}

export function useIsSignedIn(): boolean {
  return useContext(AccountContext) !== null;
}

export function useCurrentStaff(): StaffResponse {
  return useAccount().staff;
}

/** The academy is stored with the session, so it is also available offline. */
export function useAcademy(): AcademyResponse {
  return useAccount().academy;
}

/** For requests that bypass the API client, such as those of an image view. */
export function useAuthorizationHeaders(): Record<string, string> {
  const accessToken = useSessionStore((state) => state.session?.tokens.accessToken);
  return useMemo(() => (accessToken ? createAuthorizationHeaders(accessToken) : {}), [accessToken]);
}
