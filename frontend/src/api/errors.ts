import { AxiosError, isAxiosError } from 'axios';

import { showToast } from '../components';
import { i18n } from '../i18n';
import type { ErrorResponse } from './generated/types.gen';
import { zErrorResponse } from './generated/zod.gen';

const PROXY_FAILURE_STATUSES = [502, 503, 504];

/** A request failed because its session ended. The navigator then renders Sign-in. */
export class SessionEndedError extends Error {}

export function getHttpStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns the server's coded error, or undefined for any other failure. */
export function getApiError(error: unknown): ErrorResponse | undefined {
  return isAxiosError(error) ? zErrorResponse.safeParse(error.response?.data).data : undefined;
}

export function isTimeoutError(error: unknown): boolean {
  return (
    isAxiosError(error) && (error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT)
  );
}

export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && error.code === AxiosError.ERR_NETWORK;
}

export function isServerUnreachableError(error: unknown): boolean {
  return (
    isNetworkError(error) ||
    isTimeoutError(error) ||
    PROXY_FAILURE_STATUSES.includes(getHttpStatus(error) ?? 0)
  );
}

export function isRetryableError(error: unknown): boolean {
  const status = getHttpStatus(error) ?? 0;
  return isNetworkError(error) || isTimeoutError(error) || status === 429 || status >= 500;
}

export function getErrorMessage(error: unknown): string {
  const apiError = getApiError(error);
  if (apiError?.code === 'tooManyAttempts' && apiError.details.retryAfterSeconds) {
    return i18n.t('errors.tooManyAttemptsWithDelay', {
      count: Math.ceil(apiError.details.retryAfterSeconds / 60),
    });
  }
  if (apiError) {
    return i18n.t(`errors.codes.${apiError.code}`);
  }
  if (error instanceof SessionEndedError) {
    return i18n.t('errors.codes.unauthorized');
  }
  if (isNetworkError(error)) {
    return i18n.t('common.noConnection');
  }
  if (isTimeoutError(error)) {
    return i18n.t('errors.timeout');
  }
  // A reverse proxy returns these statuses without an error code.
  if (getHttpStatus(error) === 413) {
    return i18n.t('errors.codes.payloadTooLarge');
  }
  return i18n.t(isRetryableError(error) ? 'errors.codes.serviceUnavailable' : 'errors.codes.internalError');
}

/** The toast offers `onRetry` only when repeating the request can succeed. `summary` names what failed. */
export function showErrorToast(error: unknown, onRetry?: () => void, summary?: string): void {
  if (error instanceof SessionEndedError) {
    return;
  }
  showToast({
    message: summary ? `${summary} ${getErrorMessage(error)}` : getErrorMessage(error),
    kind: isNetworkError(error) ? 'offline' : 'error',
    action:
      onRetry && isRetryableError(error) ? { label: i18n.t('common.retry'), onPress: onRetry } : undefined,
  });
}
