import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { emitBatchEvent, pressButton, setConnected } from '../../../dev/testing/actions';
import { createBatchApi } from '../../../dev/testing/batchApi';
import { advanceTime, closeApp, createTestServices } from '../../../dev/testing/render';
import { renderApp } from '../../../dev/testing/renderApp';

const route = { name: 'History' } as const;

function createMonth() {
  const batchApi = createBatchApi();
  batchApi.addBatch({ body: 'Tuition', scheduledAt: '2027-01-07T10:00:00+09:00' }, [
    {},
    {},
    { status: 'failed', failReason: 'unreachable' },
  ]);
  batchApi.addBatch({ body: 'Closed today', scheduledAt: '2027-01-11T15:40:00+09:00' });
  batchApi.addScheduledBatch('Exam', '2027-01-18T09:00:00+09:00');
  batchApi.addScheduledBatch('Shuttle', '2027-01-19T09:00:00+09:00', { state: 'cancelled' });
  return batchApi;
}

it.each(['Sent, 3', 'Failed, 1', 'Scheduled, 1'])('shows the month total "%s"', async (label) => {
  await renderApp({ ...createMonth(), route });

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

it.each([
  'Thursday, Jan 7, 2 sent, 1 failed',
  'Today, Monday, Jan 11, 1 sent',
  'Monday, Jan 18, 1 scheduled',
  'Tuesday, Jan 19',
])('labels a day "%s"', async (label) => {
  await renderApp({ ...createMonth(), route });
  await screen.findByText('Latest');

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

it('lists the started batches, latest first', async () => {
  await renderApp({ ...createMonth(), route });

  const firstLines = await screen.findAllByText(/^(Tuition|Closed today|Exam|Shuttle)$/);

  expect(firstLines.map((line) => line.props.children)).toEqual(['Closed today', 'Tuition']);
});

it('opens the detail of a tapped day', async () => {
  const { user } = await renderApp({ ...createMonth(), route });

  await pressButton(user, /^Thursday, Jan 7/);

  expect(screen.getByRole('button', { name: 'All 3' })).toBeSelected();
});

it('shows the empty state for a month without messages', async () => {
  const { user } = await renderApp({ ...createMonth(), route });

  await pressButton(user, 'Previous month');

  expect(screen.getByText('December 2026')).toBeOnTheScreen();
  expect(screen.getByText('Nothing sent this month')).toBeOnTheScreen();
});

it('updates the totals on a batch event', async () => {
  const { api, addBatch } = createMonth();
  const { services } = await renderApp({ api, route });

  await emitBatchEvent(services, addBatch().batch);

  expect(screen.getByLabelText('Sent, 4')).toBeOnTheScreen();
});

it('shows no total, rather than zero, when the month fails to load', async () => {
  const { api } = createBatchApi();
  api.on('GET /batches').replyWithStatus(400);

  await renderApp({ api, route });

  expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sent, –')).toBeOnTheScreen();
});

it('keeps the month and offers a retry when pull-to-refresh fails', async () => {
  const { api } = await renderApp({ ...createMonth(), route });
  await screen.findByText('Latest');
  api.on('GET /batches').replyWithStatus(500);

  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1)!, 'refresh');
  await advanceTime(1_000);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByText('Closed today')).toBeOnTheScreen();
});

it('shows the cached month after an offline relaunch', async () => {
  await renderApp({ ...createMonth(), route });
  await advanceTime(5_000);
  await closeApp();
  const services = createTestServices();
  await setConnected(services, false);

  await renderApp({ services, route });

  expect(await screen.findByText('Closed today')).toBeOnTheScreen();
});
