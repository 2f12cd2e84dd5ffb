import { AxiosError, isAxiosError, type InternalAxiosRequestConfig } from 'axios';

import { isOnline } from './connection';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

/** The axios instance behind every generated API function. */
export const httpClient = client.instance;

export function isAuthRequest(config: InternalAxiosRequestConfig): boolean {
  return /\/auth\/[a-z-]+$/.test(config.url ?? '');
}

function rejectOfflineWrite(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  // Reads and auth requests are not blocked, because their responses show that the server is reachable.
  if (!isOnline() && config.method !== 'get' && !isAuthRequest(config)) {
    throw new AxiosError(
      `${config.method} ${config.url} blocked while offline`,
      AxiosError.ERR_NETWORK,
      config,
    );
  }
  return config;
}

/**
 * React Native on Android reports OkHttp's call timeout as a network error, with the exception's message
 * as the response text: https://github.com/react/react-native/issues/55081
 */
function relabelAndroidTimeout(error: unknown): never {
  if (
    isAxiosError(error) &&
    error.code === AxiosError.ERR_NETWORK &&
    error.request?.responseText === 'timeout'
  ) {
    error.code = AxiosError.ETIMEDOUT;
  }
  throw error;
}

client.setConfig({ timeout: REQUEST_TIMEOUT_MS });
httpClient.interceptors.request.use(rejectOfflineWrite);
httpClient.interceptors.response.use(null, relabelAndroidTimeout);

export function setApiUrl(apiUrl: string): void {
  client.setConfig({ baseURL: apiUrl });
}
