import type { AccountCache } from '../api/accountCache';
import { getHttpStatus, SessionEndedError } from '../api/errors';
import * as api from '../api/generated/sdk.gen';
import type { Services } from '../services';
import { saveAccount } from './accountStorage';
import { endSession } from './lifecycle';
import { getSession, getSessionIfActive, type Session, useSessionStore } from './sessionStore';

// Keyed by the session's cache, so that a new session never joins the refresh of an ended one.
const pendingRefreshes = new WeakMap<AccountCache, Promise<void>>();

/** Ends `session` because the server refused it with `status`. */
export async function interruptSession(
  services: Services,
  session: Session,
  status: 401 | 403,
): Promise<never> {
  if (getSessionIfActive(session)) {
    const errorCode = status === 403 ? 'accountDisabled' : 'unauthorized';
    await endSession(services, { account: session.account, errorCode });
  }
  throw new SessionEndedError(`The server refused the session with status ${status}`);
}

async function requestTokens(services: Services, session: Session): Promise<void> {
  const response = await api
    .refreshSession({ body: { refreshToken: session.tokens.refreshToken } })
    .catch((error: unknown) => {
      const status = getHttpStatus(error);
      return status === 401 || status === 403
        ? interruptSession(services, session, status)
        : Promise.reject(error);
    });

  const activeSession = getSessionIfActive(session);
  if (!activeSession) {
    throw new SessionEndedError('The session ended during its refresh');
  }
  const { staff, ...tokens } = response.data;
  const account = { ...activeSession.account, staff };
  useSessionStore.setState({ session: { ...activeSession, account, tokens } });
  // The previous refresh token stays valid, so a failed write does not affect the next launch.
  await Promise.allSettled([services.tokenStorage.save(tokens), saveAccount(account)]);
}

/**
 * Renews the tokens; concurrent callers share one request. Only a 401 or 403 ends the session, and rejects
 * with SessionEndedError. Any other failure is rethrown.
 */
export async function refreshSession(services: Services): Promise<void> {
  const session = getSession();
  if (!session) {
    throw new SessionEndedError('There is no session to refresh');
  }
  const refresh =
    pendingRefreshes.get(session.cache) ??
    requestTokens(services, session).finally(() => pendingRefreshes.delete(session.cache));
  pendingRefreshes.set(session.cache, refresh);
  return refresh;
}
