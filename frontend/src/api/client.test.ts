import { AxiosError } from 'axios';

import { httpClient } from './client';
import { isNetworkError, isTimeoutError } from './errors';

/** Fails as React Native's XMLHttpRequest does, with the native error's message as the response text. */
function requestWithNativeFailure(responseText: string) {
  return httpClient
    .get('/academy', {
      adapter: (config) =>
        Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, { responseText })),
    })
    .catch((error) => error);
}

it('reports an OkHttp call timeout as a timeout', async () => {
  const error = await requestWithNativeFailure('timeout');

  expect(isTimeoutError(error)).toBe(true);
});

it('reports any other native failure as a network error', async () => {
  const error = await requestWithNativeFailure('Unable to resolve host');

  expect(isNetworkError(error)).toBe(true);
});
