import { useQuery } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { StudentListProbe } from '../../dev/testing/StudentListProbe';
import { buildAttendanceRecord, buildStudent } from '../../dev/testing/builders';
import { advanceTime, renderWithProviders, setAppState } from '../../dev/testing/render';
import { listBatchesOptions } from '../api/generated/@tanstack/react-query.gen';
import { useServerEvent } from './liveUpdates';

async function renderWithOutdatedRoster() {
  const result = await renderWithProviders(<StudentListProbe />);
  result.api.on('GET /students').reply([buildStudent({ name: 'Minji' })]);
  return result;
}

function BatchListProbe() {
  useQuery(listBatchesOptions({ query: { month: '2027-01' } }));
  return null;
}

function AttendanceListener({ listener }) {
  useServerEvent('attendance', listener);
  return null;
}

it('is live after the ready event', async () => {
  const { services } = await renderWithProviders(<StudentListProbe />);

  await act(async () => services.notifier.emit({ type: 'ready' }));

  expect(screen.getByText('Live')).toBeOnTheScreen();
});

it('is not live after a disconnection', async () => {
  const { services } = await renderWithProviders(<StudentListProbe />);
  await act(async () => services.notifier.emit({ type: 'ready' }));

  await act(async () => services.notifier.emit({ type: 'disconnected' }));

  expect(screen.getByText('Not live')).toBeOnTheScreen();
});

it('refetches when the connection is ready after a disconnection', async () => {
  const { services } = await renderWithOutdatedRoster();
  await act(async () => services.notifier.emit({ type: 'disconnected' }));

  await act(async () => services.notifier.emit({ type: 'ready' }));

  expect(await screen.findByText('Minji')).toBeOnTheScreen();
});

it('refetches the students after a roster event', async () => {
  const { services } = await renderWithOutdatedRoster();

  await act(async () => services.notifier.emit({ type: 'roster' }));

  expect(await screen.findByText('Minji')).toBeOnTheScreen();
});

it('throttles 20 batch events to one immediate and one trailing refetch', async () => {
  const { api, services } = await renderWithProviders(<BatchListProbe />);
  const initialRequestCount = api.getRequests('GET /batches').length;

  for (let eventIndex = 0; eventIndex < 20; eventIndex += 1) {
    await act(async () => services.notifier.emit({ type: 'batch', batchIds: [] }));
  }
  await advanceTime(5_000);

  expect(api.getRequests('GET /batches')).toHaveLength(initialRequestCount + 2);
});

it('passes only the subscribed event type to a feature', async () => {
  const listener = jest.fn();
  const { services } = await renderWithProviders(<AttendanceListener listener={listener} />);
  const event = { type: 'attendance', records: [buildAttendanceRecord()] } as const;

  await act(async () => [{ type: 'heartbeat' }, event].forEach(services.notifier.emit));

  expect(listener.mock.calls).toEqual([[event]]);
});

it('disconnects in the background', async () => {
  const { services } = await renderWithProviders(<StudentListProbe />);

  await setAppState('background');

  expect(services.notifier.isRegistered()).toBe(false);
});

it('reconnects and refetches in the foreground', async () => {
  const { services } = await renderWithOutdatedRoster();
  await setAppState('background');

  await setAppState('active');

  expect(await screen.findByText('Minji')).toBeOnTheScreen();
  expect(services.notifier.isRegistered()).toBe(true);
});
