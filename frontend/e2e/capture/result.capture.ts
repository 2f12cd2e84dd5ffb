import type { BatchPreviewResponse, BatchResponse } from '../../src/api/generated/types.gen';
import { createAcademy } from '../support/academy';
import { createBatch } from '../support/batches';
import { pressButton } from '../support/buttons';
import { openTab, signIn } from '../support/fixtures';
import { enterNumbers, fillBody, writeToAllGuardians } from './support/actions';
import { test } from './support/fixtures';
import { failRequests, stallRequests, transformResponses } from './support/requests';
import { describeAcademy } from './support/samples';

test('a result whose time moved after the review', async ({ page, request, t, sample, capture }) => {
  await signIn(page, await createAcademy(request, describeAcademy(sample)));
  await writeToAllGuardians(page, t, sample.shortBody);
  const reviewedTime = new Date().toISOString();
  await transformResponses<BatchPreviewResponse>(page, '/batches/preview', (preview) => ({
    ...preview,
    scheduledAt: reviewedTime,
  }));
  await pressButton(page, t('compose.schedule'));
  await pressButton(page, t('compose.scheduleSheet.confirm'));
  await page.getByTestId('confirm-send').click();
  await capture('result-time-moved', t('compose.result.scheduledTitle'));
});

test('a result in progress, then complete', async ({ page, request, t, sample, capture }) => {
  await signIn(page, await createAcademy(request, {}));
  await openTab(page, 'Compose');
  async function sendTo(numbers: string) {
    await enterNumbers(page, t, numbers);
    await fillBody(page, t, sample.shortBody);
    await pressButton(page, t('compose.sendNow'));
    await page.getByTestId('confirm-send').click();
  }
  await sendTo('010-5550-7001');
  await capture('result-sent', t('compose.result.sentMessage'));
  await pressButton(page, t('common.done'));
  await stallRequests(page, '/batches/*-*');
  await transformResponses<BatchResponse>(page, '/batches', (batch) => ({
    ...batch,
    state: 'sending',
    counts: { sent: 2, failed: 0, scheduled: 1, cancelled: 0 },
  }));
  await sendTo('010-5550-7002, 010-5550-7003, 010-5550-7004');
  await capture('result-sending', t('compose.result.sendingTitle'));
});

test('the result of an earlier attempt', async ({ page, request, t, sample, capture }) => {
  const academy = await createAcademy(request, describeAcademy(sample));
  const batch = await createBatch(request, academy, { body: sample.shortBody });
  await signIn(page, academy);
  await writeToAllGuardians(page, t, sample.longBody);
  await failRequests(page, '/batches/preview', 'idempotencyKeyReused', { batchId: batch.id });
  await pressButton(page, t('compose.sendNow'));
  await capture('result-earlier-attempt', t('compose.result.earlierTitle'));
});
