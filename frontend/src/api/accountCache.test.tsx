import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { buildStudent } from '../../dev/testing/builders';
import { createFakeApi } from '../../dev/testing/fakeApi';
import { advanceTime, closeApp, createTestServices, renderWithProviders } from '../../dev/testing/render';
import { StudentListProbe } from '../../dev/testing/StudentListProbe';
import { MAX_CACHE_LENGTH, MAX_QUERY_AGE_MS } from './cacheSerialization';
import { listClassesQueryKey } from './generated/@tanstack/react-query.gen';

async function renderWithCachedStudent() {
  const api = createFakeApi();
  api.on('GET /students').reply([buildStudent({ name: 'Minji' })]);
  const result = await renderWithProviders(<StudentListProbe />, { api });
  await advanceTime(2_000);
  return result;
}

async function relaunchOffline(options = {}) {
  await closeApp();
  const services = createTestServices();
  services.connectivity.setConnected(false);
  return renderWithProviders(<StudentListProbe />, { services, ...options });
}

it('shows the cached list after a cold start offline, without a request', async () => {
  await renderWithCachedStudent();

  const { api } = await relaunchOffline();

  expect(screen.getByText('Minji')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(api.getRequests('GET /students')).toHaveLength(0);
});

it('keeps a list whose latest refetch failed', async () => {
  const { api, services } = await renderWithCachedStudent();
  api.on('GET /students').replyWithStatus(500);
  act(() => services.notifier.emit({ type: 'roster' }));
  await advanceTime(5_000);

  await relaunchOffline();

  expect(screen.getByText('Minji')).toBeOnTheScreen();
});

it.each([
  ['truncated', (json) => json.slice(0, -20)],
  ['not an object', () => '42'],
  ['in an outdated shape', (json) => json.replace('"guardians"', '"parents"')],
])('starts without a cache that is %s', async (_, corrupt) => {
  await renderWithCachedStudent();
  await AsyncStorage.setItem('queryCache', corrupt(await AsyncStorage.getItem('queryCache')));

  await relaunchOffline();

  expect(screen.getByText('Signed in')).toBeOnTheScreen();
  expect(screen.queryByText('Minji')).toBeNull();
});

it('discards an expired list', async () => {
  await renderWithCachedStudent();
  jest.setSystemTime(Date.now() + MAX_QUERY_AGE_MS);

  await relaunchOffline();

  expect(screen.queryByText('Minji')).toBeNull();
});

it('discards the cache of another account', async () => {
  await renderWithCachedStudent();

  await relaunchOffline({ staff: { id: '00000000-0000-4000-8000-0000000000ff' } });

  expect(screen.queryByText('Minji')).toBeNull();
});

it('omits a list that exceeds the size limit, and keeps the others', async () => {
  const { queryClient } = await renderWithCachedStudent();

  queryClient.setQueryData(listClassesQueryKey(), [{ name: 'x'.repeat(MAX_CACHE_LENGTH) }]);
  await advanceTime(2_000);

  const json = await AsyncStorage.getItem('queryCache');
  expect(json).toContain('Minji');
  expect(json.length).toBeLessThan(MAX_CACHE_LENGTH);
});
