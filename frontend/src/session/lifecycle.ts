import { openAccountCache } from '../api/accountCache';
import { useConnectionStore } from '../api/connection';
import * as api from '../api/generated/sdk.gen';
import type { SignInRequest } from '../api/generated/types.gen';
import type { Services } from '../services';
import type { Tokens } from '../services/tokenStorage';
import { resetAccountData } from './accountReset';
import { type Account, clearAccount, loadAccount, saveAccount } from './accountStorage';
import { createAuthorizationHeaders, getSession, type Interruption, useSessionStore } from './sessionStore';

async function startSession(account: Account, tokens: Tokens): Promise<void> {
  const cache = await openAccountCache(account.staff.id);
  useConnectionStore.setState({ isServerReachable: true });
  useSessionStore.setState({ session: { account, tokens, cache }, interruption: null });
}

export async function endSession(services: Services, interruption: Interruption | null): Promise<void> {
  const session = getSession();
  useSessionStore.setState({ session: null, interruption });
  // Restoring needs both the tokens and the account, so one failed deletion still signs the user out.
  await Promise.allSettled([services.tokenStorage.clear(), clearAccount(), session?.cache.discard()]);
}

/** Starts the stored session, if there is one, without a request. */
export async function restoreSession(services: Services): Promise<void> {
  const [tokens, account] = await Promise.all([
    services.tokenStorage.load().catch(() => null),
    loadAccount().catch(() => undefined),
  ]);
  if (tokens && account) {
    await startSession(account, tokens);
  } else if (tokens) {
    // The iOS keychain survives a reinstall and AsyncStorage does not: these are a deleted app's tokens.
    await endSession(services, null);
  }
}

export async function signIn(services: Services, credentials: SignInRequest): Promise<void> {
  const { accessToken, refreshToken, staff } = (await api.signIn({ body: credentials })).data;
  const { data: academy } = await api.getAcademy({ headers: createAuthorizationHeaders(accessToken) });
  const tokens = { accessToken, refreshToken };

  if (useSessionStore.getState().interruption?.account.staff.id !== staff.id) {
    await resetAccountData(services);
  }
  await services.tokenStorage.save(tokens);
  await saveAccount({ staff, academy });
  await startSession({ staff, academy }, tokens);
}

export async function signOut(services: Services): Promise<void> {
  const session = getSession();
  if (session) {
    // Sign-out must work offline. An unrevoked session expires on the server, and no token for it remains.
    api.signOut({ body: { refreshToken: session.tokens.refreshToken } }).catch(() => undefined);
  }
  await endSession(services, null);
  await resetAccountData(services);
}
