import { screen } from '@testing-library/react-native';

import { emitBatchEvent, pressButton, setConnected } from '../../../dev/testing/actions';
import { createBatchApi } from '../../../dev/testing/batchApi';
import { advanceTime } from '../../../dev/testing/render';
import { renderApp } from '../../../dev/testing/renderApp';

const route = { name: 'Schedule' } as const;

const TONIGHT = '2027-01-11T18:00:00+09:00';

it('labels each day with its number of pending batches', async () => {
  const { api, addScheduledBatch } = createBatchApi();
  addScheduledBatch('Exam', '2027-01-18T09:00:00+09:00');
  addScheduledBatch('Tuition', '2027-01-18T10:00:00+09:00');
  addScheduledBatch('Shuttle', '2027-01-19T10:00:00+09:00', { state: 'cancelled' });

  await renderApp({ api, route });

  expect(await screen.findByLabelText('Monday, Jan 18, 2 scheduled')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tuesday, Jan 19')).toBeOnTheScreen();
});

it('selects the date of the academy as today', async () => {
  jest.setSystemTime(new Date('2027-01-31T15:30:00Z'));

  await renderApp({ route });

  expect(screen.getByLabelText('Today, Monday, Feb 1')).toBeSelected();
});

it('lists the time, first line, recipient count and original time of a moved batch', async () => {
  const { api, addScheduledBatch } = createBatchApi();
  addScheduledBatch('Exam on Friday\nBring a pencil', '2027-01-18T08:00:00+09:00', {
    requestedAt: '2027-01-16T07:00:00+09:00',
  });
  const { user } = await renderApp({ api, route });

  await pressButton(user, /Jan 18, 1 scheduled/);

  expect(screen.getByRole('button', { name: /Exam/ })).toHaveTextContent(
    /^08:00Exam on Friday1 recipient · moved from Sat 07:00/,
  );
});

it('omits an immediate send', async () => {
  const { api, addBatch } = createBatchApi();
  addBatch({ body: 'Closed today' });

  await renderApp({ api, route });

  expect(await screen.findByText('Nothing scheduled')).toBeOnTheScreen();
});

it('offers the next date that has a batch when the day is empty', async () => {
  const { api, addScheduledBatch } = createBatchApi();
  addScheduledBatch('Exam', '2027-01-18T09:00:00+09:00');
  const { user } = await renderApp({ api, route });

  await pressButton(user, 'Next: Mon, Jan 18');

  expect(screen.getByText('Exam')).toBeOnTheScreen();
});

it('loads the next month', async () => {
  const { api, addScheduledBatch } = createBatchApi();
  addScheduledBatch('Tuition', '2027-02-25T09:00:00+09:00');
  const { user } = await renderApp({ api, route });

  await pressButton(user, 'Next month');

  expect(screen.getByLabelText('Thursday, Feb 25, 1 scheduled')).toBeOnTheScreen();
});

it('shows a batch that another phone schedules', async () => {
  const { api, addScheduledBatch } = createBatchApi();
  const { services } = await renderApp({ api, route });

  await emitBatchEvent(services, addScheduledBatch('Exam', TONIGHT));

  expect(screen.getByText('Exam')).toBeOnTheScreen();
});

it('does not refetch for a batch event while another tab is focused', async () => {
  const { api, addScheduledBatch } = createBatchApi();
  const { user, services } = await renderApp({ api, route });
  await pressButton(user, /^Home/);
  const requestCount = api.getRequests('GET /batches').length;

  await emitBatchEvent(services, addScheduledBatch('Exam', TONIGHT));

  expect(api.getRequests('GET /batches')).toHaveLength(requestCount);
});

it('refetches after a batch event when the tab regains the focus', async () => {
  const { api, addScheduledBatch } = createBatchApi();
  const { user, services } = await renderApp({ api, route });
  await pressButton(user, /^Home/);
  await emitBatchEvent(services, addScheduledBatch('Exam', TONIGHT));

  await pressButton(user, /^Schedule/);

  expect(screen.getByText('Exam')).toBeOnTheScreen();
});

it('shows a skeleton while the month loads', async () => {
  const { api } = createBatchApi();
  api.on('GET /batches').reply(() => new Promise(() => {}));

  await renderApp({ api, route });

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

it('loads the month on retry after an error', async () => {
  const { api, addScheduledBatch } = createBatchApi();
  addScheduledBatch('Exam', TONIGHT);
  api.once('GET /batches').replyWithStatus(400);
  const { user } = await renderApp({ api, route });
  await advanceTime(0);

  await pressButton(user, 'Try again');

  expect(screen.getByText('Exam')).toBeOnTheScreen();
});

it('keeps the cached batches visible offline', async () => {
  const { api, addScheduledBatch } = createBatchApi();
  addScheduledBatch('Exam', TONIGHT);
  const { services } = await renderApp({ api, route });

  await setConnected(services, false);

  expect(screen.getByText('Offline · showing the list from 15:42')).toBeOnTheScreen();
  expect(screen.getByText('Exam')).toBeOnTheScreen();
});

it('shows the offline state, not an empty day, for a month that is not cached', async () => {
  const { user, services } = await renderApp({ route });
  await setConnected(services, false);

  await pressButton(user, 'Next month');

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});
