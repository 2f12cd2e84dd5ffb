import { act, screen } from '@testing-library/react-native';

import { buildBatch } from '../../../dev/testing/builders';
import { createFakeApi } from '../../../dev/testing/fakeApi';
import { advanceTime } from '../../../dev/testing/render';
import { renderApp } from '../../../dev/testing/renderApp';
import type { BatchResponse } from '../../api/generated/types.gen';

const MONDAY = '2027-01-18T08:00:00+09:00';
const SENDING = { state: 'sending', counts: { scheduled: 1, sent: 0, failed: 0, cancelled: 0 } } as const;
const SCHEDULED = { ...SENDING, state: 'scheduled', requestedAt: MONDAY, scheduledAt: MONDAY } as const;

async function renderResult(overrides: Partial<BatchResponse>, reviewedScheduledAt: string | null = null) {
  const api = createFakeApi();
  const batch = buildBatch(overrides);
  api.on('GET /batches/{batchId}').reply(batch);
  const route = { name: 'SendResult', params: { batchId: batch.id, reviewedScheduledAt } } as const;
  const rendered = await renderApp({ api, route });
  const finishBatch = () => api.on('GET /batches/{batchId}').reply(buildBatch({ id: batch.id }));
  return { ...rendered, batch, finishBatch };
}

it.each([
  { state: 'sending', sent: 1, failed: 0, expected: 'Sending your message' },
  { state: 'done', sent: 2, failed: 0, expected: 'Message sent' },
  { state: 'done', sent: 1, failed: 1, expected: 'Some texts didn’t arrive' },
  { state: 'done', sent: 0, failed: 2, expected: 'The message didn’t arrive' },
  { state: 'cancelled', sent: 0, failed: 0, expected: 'Message cancelled' },
] as const)('shows "$expected"', async ({ state, sent, failed, expected }) => {
  await renderResult({ state, recipientCount: 2, counts: { scheduled: 0, sent, failed, cancelled: 0 } });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('follows a batch event', async () => {
  const { batch, finishBatch, services } = await renderResult(SENDING);
  finishBatch();

  act(() => services.notifier.emit({ type: 'batch', batchIds: [batch.id] }));
  await advanceTime(2000);

  expect(screen.getByText('Message sent')).toBeOnTheScreen();
});

it('does not poll while the WebSocket is connected', async () => {
  const { api, services } = await renderResult(SENDING);
  act(() => services.notifier.emit({ type: 'ready' }));
  await advanceTime(2000);
  const requestCount = api.getRequests('GET /batches/{batchId}').length;

  await advanceTime(20_000);

  expect(api.getRequests('GET /batches/{batchId}')).toHaveLength(requestCount);
});

it('polls while the WebSocket is down', async () => {
  const { finishBatch } = await renderResult(SENDING);

  await advanceTime(1000);
  finishBatch();

  await advanceTime(5000);

  expect(screen.getByText('Message sent')).toBeOnTheScreen();
});

it.each([null, '2027-01-15T21:00:00+09:00'])(
  'says that the time moved from the reviewed %s',
  async (reviewed) => {
    await renderResult(SCHEDULED, reviewed);

    expect(
      await screen.findByText(/changed after your review. It is now Mon, Jan 18 · 08:00/),
    ).toBeOnTheScreen();
  },
);

it('reports no move for the reviewed instant in another offset', async () => {
  await renderResult(SCHEDULED, '2027-01-17T23:00:00Z');

  expect(await screen.findByText('Message scheduled')).toBeOnTheScreen();
  expect(screen.queryByText(/changed after your review/)).toBeNull();
});
