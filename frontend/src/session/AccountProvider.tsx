import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { AccountContext } from './account';
import { useLiveUpdates } from './liveUpdates';
import { useSessionStore } from './sessionStore';
import { useAcademySync } from './useAcademySync';

type Props = { children: ReactNode };

function ServerSync(): null {
  useAcademySync();
  useLiveUpdates();
  return null;
}

/** Provides the signed-in account and its query cache. Signing in or out remounts `children`. */
export function AccountProvider({ children }: Props): ReactNode {
  const session = useSessionStore((state) => state.session);
  if (!session) {
    return children;
  }
  return (
    <QueryClientProvider key={session.account.staff.id} client={session.cache.queryClient}>
      <AccountContext value={session.account}>
        <ServerSync />
        {children}
      </AccountContext>
    </QueryClientProvider>
  );
}
