import { type AxiosResponse, type InternalAxiosRequestConfig, isAxiosError } from 'axios';

import { httpClient, isAuthRequest } from '../api/client';
import { SessionEndedError } from '../api/errors';
import type { Services } from '../services';
import { interruptSession, refreshSession } from './refresh';
import { createAuthorizationHeaders, getSession, getSessionIfActive, type Session } from './sessionStore';

declare module 'axios' {
  interface AxiosRequestConfig {
    isRetryAfterRefresh?: boolean;
  }
}

const requestSessions = new WeakMap<InternalAxiosRequestConfig, Session>();

function authorizeRequest(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  const session = getSession();
  if (session && !isAuthRequest(config)) {
    config.headers.set(createAuthorizationHeaders(session.tokens.accessToken));
    requestSessions.set(config, session);
  }
  return config;
}

async function retryUnauthorizedRequest(services: Services, error: unknown): Promise<AxiosResponse> {
  const config = isAxiosError(error) && error.response?.status === 401 ? error.config : undefined;
  const requestSession = config && requestSessions.get(config);
  if (!requestSession) {
    throw error;
  }
  const session = getSessionIfActive(requestSession);
  // A request of an ended session must not be repeated with the next account's token.
  if (!session) {
    throw new SessionEndedError(`The session ended during ${config.method} ${config.url}`);
  }
  if (config.isRetryAfterRefresh) {
    return interruptSession(services, session, 401);
  }
  // The token differs when another request has already refreshed it.
  if (session.tokens.accessToken === requestSession.tokens.accessToken) {
    await refreshSession(services);
  }
  return httpClient.request({ ...config, isRetryAfterRefresh: true });
}

/** Adds the access token to requests, and repeats a request once after a 401. Returns the uninstall function. */
export function installAuthInterceptors(services: Services): () => void {
  const { request, response } = httpClient.interceptors;
  const requestInterceptorId = request.use(authorizeRequest);
  const responseInterceptorId = response.use(null, (error) => retryUnauthorizedRequest(services, error));
  return () => {
    request.eject(requestInterceptorId);
    response.eject(responseInterceptorId);
  };
}
