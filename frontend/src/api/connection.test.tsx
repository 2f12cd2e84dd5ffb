import { act, screen } from '@testing-library/react-native';

import { buildAcademy, buildStudent } from '../../dev/testing/builders';
import { createFakeApi } from '../../dev/testing/fakeApi';
import { advanceTime, renderWithProviders } from '../../dev/testing/render';
import { StudentListProbe } from '../../dev/testing/StudentListProbe';
import { REACHABILITY_POLL_INTERVAL_MS } from '../session/useAcademySync';
import { ensureOnline } from './connection';
import { getErrorMessage } from './errors';
import { cancelBatchesMutation } from './generated/@tanstack/react-query.gen';
import { listClasses } from './generated/sdk.gen';

async function renderOffline() {
  const result = await renderWithProviders(<StudentListProbe />);
  act(() => result.services.connectivity.setConnected(false));
  return result;
}

async function renderWithUnreachableServer() {
  const api = createFakeApi();
  for (const route of ['POST /auth/refresh', 'GET /academy', 'GET /students'] as const) {
    api.on(route).failWithNetworkError();
  }
  const result = await renderWithProviders(<StudentListProbe />, { api });
  await advanceTime(1_000);
  return result;
}

it('shows "No connection" when an action is guarded offline', async () => {
  await renderOffline();

  const isAllowed = await act(async () => ensureOnline());

  expect(isAllowed).toBe(false);
  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

it('rejects a write offline, and does not send it after reconnecting', async () => {
  const { api, services, queryClient } = await renderOffline();
  const mutation = queryClient.getMutationCache().build(queryClient, cancelBatchesMutation());

  const error = await act(() => mutation.execute({ body: { batchIds: [] } }).catch((reason) => reason));
  act(() => services.connectivity.setConnected(true));
  await advanceTime(5_000);

  expect(getErrorMessage(error)).toBe('No connection');
  expect(api.getRequests('POST /batches/cancel')).toHaveLength(0);
});

it('refetches when the phone reconnects', async () => {
  const { api, services } = await renderOffline();
  api.on('GET /students').reply([buildStudent({ name: 'Minji' })]);

  act(() => services.connectivity.setConnected(true));

  expect(await screen.findByText('Minji')).toBeOnTheScreen();
});

it('is offline when the phone has a network but the server is unreachable', async () => {
  await renderWithUnreachableServer();

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

it('returns online and refetches when the server answers again', async () => {
  const { api } = await renderWithUnreachableServer();
  api.on('GET /academy').reply(buildAcademy());
  api.on('GET /students').reply([buildStudent({ name: 'Minji' })]);

  await advanceTime(REACHABILITY_POLL_INTERVAL_MS);

  expect(await screen.findByText('Online')).toBeOnTheScreen();
  expect(await screen.findByText('Minji')).toBeOnTheScreen();
});

it('stays offline while the next reachability check is in flight', async () => {
  const { api } = await renderWithUnreachableServer();
  api.on('GET /academy').reply(() => new Promise(() => {}));

  await advanceTime(REACHABILITY_POLL_INTERVAL_MS * 2);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

it('stays online when only one request is lost', async () => {
  const api = createFakeApi();
  api.on('GET /students').failWithNetworkError();

  await renderWithProviders(<StudentListProbe />, { api });
  await advanceTime(2_000);

  expect(screen.getByText('Online')).toBeOnTheScreen();
});

it('gives every request a 15 s timeout', async () => {
  await renderWithProviders(<StudentListProbe />);

  const response = await listClasses();

  expect(response.config.timeout).toBe(15_000);
});

it('offers a retry after a timeout', async () => {
  const api = createFakeApi();
  api.once('GET /students').failWithTimeout();
  api.on('GET /students').reply([buildStudent({ name: 'Minji' })]);
  const { user } = await renderWithProviders(<StudentListProbe />, { api });

  await user.press(await screen.findByRole('button', { name: /Retry|Try again/ }));

  expect(await screen.findByText('Minji')).toBeOnTheScreen();
});
