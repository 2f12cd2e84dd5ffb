import { act, screen } from '@testing-library/react-native';

import { buildStaff } from '../../dev/testing/builders';
import { createApiError } from '../../dev/testing/fakeApi';
import { advanceTime, renderWithProviders } from '../../dev/testing/render';
import { StudentListProbe } from '../../dev/testing/StudentListProbe';
import { SessionEndedError } from '../api/errors';
import { listBatches, listClasses, listStudents } from '../api/generated/sdk.gen';
import { signIn, signOut } from './lifecycle';
import { getAccessToken, useSessionStore } from './sessionStore';

async function renderWithExpiredAccessToken() {
  const result = await renderWithProviders(<StudentListProbe />);
  const expiredHeader = `Bearer ${getAccessToken()}`;
  for (const route of ['GET /students', 'GET /classes', 'GET /batches'] as const) {
    result.api
      .on(route)
      .reply(({ headers }) =>
        headers.Authorization === expiredHeader ? Promise.reject(createApiError(401, 'unauthorized')) : [],
      );
  }
  const launchRefreshCount = result.api.getRequests('POST /auth/refresh').length;
  return {
    ...result,
    getRefreshCount: () => result.api.getRequests('POST /auth/refresh').length - launchRefreshCount,
  };
}

function delayReply(delayMs, respond) {
  return () => new Promise((resolve) => setTimeout(resolve, delayMs)).then(respond);
}

function requestClasses() {
  return listClasses().then(
    (response) => response.data,
    (error) => error,
  );
}

it('shares one refresh between three parallel 401s', async () => {
  const { getRefreshCount } = await renderWithExpiredAccessToken();

  const responses = await act(() =>
    Promise.all([listStudents(), listClasses(), listBatches({ query: { month: '2027-01' } })]),
  );

  expect(responses.map((response) => response.status)).toEqual([200, 200, 200]);
  expect(getRefreshCount()).toBe(1);
});

it('does not refresh again for a 401 that arrives after the refresh', async () => {
  const { api, getRefreshCount } = await renderWithExpiredAccessToken();
  api
    .once('GET /classes')
    .reply(delayReply(1_000, () => Promise.reject(createApiError(401, 'unauthorized'))));
  const slowRequest = requestClasses();

  await act(() => listStudents());
  await advanceTime(1_000);

  expect(await slowRequest).toEqual([]);
  expect(getRefreshCount()).toBe(1);
});

it('stores the refreshed tokens', async () => {
  const { services } = await renderWithExpiredAccessToken();

  await act(requestClasses);

  expect(await services.tokenStorage.load()).toEqual({
    accessToken: 'access-token-2',
    refreshToken: 'refresh-token-2',
  });
});

it('repeats the refresh with the same token after a lost response', async () => {
  const { api } = await renderWithExpiredAccessToken();
  api.once('POST /auth/refresh').failWithNetworkError();
  await act(requestClasses);

  const classes = await act(requestClasses);

  const [lostRefresh, repeatedRefresh] = api.getRequests('POST /auth/refresh').slice(-2);
  expect(repeatedRefresh.body).toEqual(lostRefresh.body);
  expect(classes).toEqual([]);
});

it.each([429, 500, 503])('keeps the session when the refresh fails with %i', async (status) => {
  const { api } = await renderWithExpiredAccessToken();
  api.on('POST /auth/refresh').replyWithStatus(status);

  const error = await act(requestClasses);

  expect(error.response.status).toBe(status);
  expect(screen.getByText('Signed in')).toBeOnTheScreen();
});

it.each([
  [401, 'unauthorized'],
  [403, 'accountDisabled'],
] as const)('ends the session when the refresh is refused with %i %s', async (status, errorCode) => {
  const { api, services } = await renderWithExpiredAccessToken();
  api.on('POST /auth/refresh').replyWithError(status, errorCode);

  const error = await act(requestClasses);

  expect(error).toBeInstanceOf(SessionEndedError);
  expect(useSessionStore.getState()).toMatchObject({ session: null, interruption: { errorCode } });
  expect(await services.tokenStorage.load()).toBeNull();
});

it('ends the session when the refreshed token is refused too', async () => {
  const { api, getRefreshCount } = await renderWithExpiredAccessToken();
  api.on('GET /classes').replyWithError(401, 'unauthorized');

  await act(requestClasses);

  expect(screen.queryByText('Signed in')).toBeNull();
  expect(getRefreshCount()).toBe(1);
});

it('discards a refresh that completes after sign-out', async () => {
  const { api, services, staff } = await renderWithExpiredAccessToken();
  api
    .on('POST /auth/refresh')
    .reply(delayReply(1_000, () => ({ accessToken: 'late', refreshToken: 'late', staff })));
  void requestClasses();
  await advanceTime(0);

  await act(() => signOut(services));
  await advanceTime(1_000);

  expect(screen.queryByText('Signed in')).toBeNull();
  expect(await services.tokenStorage.load()).toBeNull();
});

it('does not repeat one account’s request with the next account’s token', async () => {
  const { api, services } = await renderWithProviders(<StudentListProbe />);
  const otherStaff = buildStaff({ id: '00000000-0000-4000-8000-0000000000ff' });
  api.on('POST /auth/sign-in').reply({ accessToken: 'other', refreshToken: 'other', staff: otherStaff });
  api
    .once('GET /classes')
    .reply(delayReply(1_000, () => Promise.reject(createApiError(401, 'unauthorized'))));
  const slowRequest = requestClasses();
  await advanceTime(0);

  await act(() => signOut(services));
  await act(() => signIn(services, { academyCode: 'HANEUL', username: 'other', password: 'secret' }));
  await advanceTime(1_000);

  expect(await slowRequest).toBeInstanceOf(SessionEndedError);
  expect(api.getRequests('GET /classes')).toHaveLength(1);
});
