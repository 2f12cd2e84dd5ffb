import { screen } from '@testing-library/react-native';

import { emitBatchEvent, pressButton, setConnected } from '../../../dev/testing/actions';
import { createBatchApi } from '../../../dev/testing/batchApi';
import { renderApp } from '../../../dev/testing/renderApp';
import type { BatchResponse, RecipientResponse } from '../../api/generated/types.gen';

const TONIGHT = '2027-01-11T18:00:00+09:00';
const TWELVE_ROWS = [
  ...Array.from({ length: 11 }, () => ({ studentNames: ['Minji'] })),
  { studentNames: ['Hajun'], phone: '+821055500177' },
];

async function renderBatch(overrides: Partial<BatchResponse>, rowOverrides?: Partial<RecipientResponse>[]) {
  const { api, addBatch } = createBatchApi();
  const { batch, rows } = addBatch(overrides, rowOverrides);
  const app = await renderApp({ api, route: { name: 'BatchDetail', params: { batchId: batch.id } } });
  await screen.findAllByTestId('recipient-row');
  return { ...app, addBatch, batch, rows };
}

it('shows the message and its recipients', async () => {
  await renderBatch({ body: 'Exam on Friday', title: 'Exam', type: 'LMS' }, [{ studentNames: ['Minji'] }]);

  expect(screen.getByTestId('message-bubble')).toHaveTextContent('ExamExam on Friday');
  expect(screen.getByText('Minji’s Mom')).toBeOnTheScreen();
});

it('cancels a scheduled batch after confirmation', async () => {
  const { user } = await renderBatch({ state: 'scheduled', scheduledAt: TONIGHT });

  await pressButton(user, 'Cancel send');
  await pressButton(user, 'Cancel message', 'confirm-dialog');

  expect(screen.getByTestId('recipient-row')).toHaveTextContent(/Cancelled/);
});

it('says that it is too late when the batch started before the cancel', async () => {
  const { user, batch } = await renderBatch({ state: 'scheduled', scheduledAt: TONIGHT });
  await pressButton(user, 'Cancel send');
  batch.state = 'sending';

  await pressButton(user, 'Cancel message', 'confirm-dialog');

  expect(screen.getByText('Too late to cancel')).toBeOnTheScreen();
});

it.each(['sending', 'done', 'cancelled'] as const)('offers no cancel for state=%s', async (state) => {
  await renderBatch({ state });

  expect(screen.queryByRole('button', { name: 'Cancel send' })).toBeNull();
});

it.each(['hajun', '0177', '5550-0177'])('finds a recipient by "%s"', async (query) => {
  const { user } = await renderBatch({}, TWELVE_ROWS);

  await user.paste(screen.getByPlaceholderText('Search names or numbers'), query);

  expect(screen.getByTestId('recipient-row')).toHaveTextContent(/Hajun’s Mom/);
});

it('shows the no-results state for a search without a match', async () => {
  const { user } = await renderBatch({}, TWELVE_ROWS);

  await user.paste(screen.getByPlaceholderText('Search names or numbers'), 'Yuna');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

it('updates a row when its report arrives', async () => {
  const { services, batch, rows } = await renderBatch({ state: 'sending' });
  rows[0]!.status = 'sent';

  await emitBatchEvent(services, batch);

  expect(screen.getByTestId('recipient-row')).toHaveTextContent(/Sent/);
});

it('does not refetch its rows for an event of another batch', async () => {
  const { api, services, addBatch } = await renderBatch({});

  await emitBatchEvent(services, addBatch().batch);

  expect(api.getRequests('GET /batches/{batchId}/recipients')).toHaveLength(1);
});

it('shows the message offline from the cached month', async () => {
  const { api, addScheduledBatch } = createBatchApi();
  addScheduledBatch('Exam on Friday', TONIGHT);
  const { user, services } = await renderApp({ api, route: { name: 'Schedule' } });
  await setConnected(services, false);

  await pressButton(user, /Exam on Friday/);

  expect(screen.getByTestId('message-bubble')).toHaveTextContent('Exam on Friday');
});
