import { AxiosError } from 'axios';

import { getErrorMessage, isRetryableError } from './errors';

function buildHttpError(status, data?) {
  return new AxiosError(`Status ${status}`, undefined, undefined, undefined, { status, data });
}

it.each([
  [
    'a coded error',
    buildHttpError(422, { code: 'noRecipients', message: '', details: {} }),
    /^Add at least one/,
  ],
  [
    'an unknown code',
    buildHttpError(422, { code: 'futureCode', message: '', details: {} }),
    /^Something went wrong/,
  ],
  ['a plain-text 413', buildHttpError(413, 'Content Too Large'), /too large/],
  ['a proxy’s 502 page', buildHttpError(502, '<html></html>'), /server isn’t available/],
  ['a network error', new AxiosError('', AxiosError.ERR_NETWORK), /^No connection$/],
  ['a timeout', new AxiosError('', AxiosError.ECONNABORTED), /taking too long/],
  ['a programming error', new TypeError('x is undefined'), /^Something went wrong/],
])('translates %s', (_, error, expected) => {
  expect(getErrorMessage(error)).toMatch(expected);
});

it.each([
  [404, false],
  [422, false],
  [429, true],
  [500, true],
])('treats status %i as retryable: %p', (status, expected) => {
  expect(isRetryableError(buildHttpError(status))).toBe(expected);
});
