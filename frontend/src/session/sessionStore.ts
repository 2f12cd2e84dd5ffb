import { create } from 'zustand';

import type { AccountCache } from '../api/accountCache';
import type { Tokens } from '../services/tokenStorage';
import type { Account } from './accountStorage';

export type Session = { account: Account; tokens: Tokens; cache: AccountCache };

/** A session that the server ended. The draft is kept in case the same staff member signs in again. */
export type Interruption = { account: Account; errorCode: 'unauthorized' | 'accountDisabled' };

type SessionState = { session: Session | null; interruption: Interruption | null };

export const useSessionStore = create<SessionState>(() => ({ session: null, interruption: null }));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function getAccessToken(): string | undefined {
  return getSession()?.tokens.accessToken;
}

/** Returns the latest state of `session`, or null if it has ended. The cache lasts exactly one session. */
export function getSessionIfActive(session: Session): Session | null {
  const currentSession = getSession();
  return currentSession?.cache === session.cache ? currentSession : null;
}

export function createAuthorizationHeaders(accessToken: string): { Authorization: string } {
  return { Authorization: `Bearer ${accessToken}` };
}
