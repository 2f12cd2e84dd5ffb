import type { BatchResponse, RecipientResponse } from '../../src/api/generated/types.gen';
import { toAcademyDate } from '../../src/i18n/dates';
import { buildBatch, buildRecipient } from './builders';
import { createApiError, createFakeApi } from './fakeApi';

const UTC_OFFSET = '+09:00';
const PAGE_SIZE = 200;

/** A fake API that answers the batch and recipient routes from the batches that a test adds and edits. */
export function createBatchApi() {
  const api = createFakeApi();
  const batches: BatchResponse[] = [];
  const recipients: RecipientResponse[] = [];

  function getRows(batchId: string, status?: string) {
    return recipients.filter((row) => row.batchId === batchId && (!status || row.status === status));
  }

  function addCounts(batch: BatchResponse): BatchResponse {
    const countRows = (status?: string) => getRows(batch.id, status).length;
    const counts = {
      scheduled: countRows('scheduled'),
      sent: countRows('sent'),
      failed: countRows('failed'),
      cancelled: countRows('cancelled'),
    };
    return { ...batch, recipientCount: countRows(), counts };
  }

  /** `period` is YYYY-MM or YYYY-MM-DD. */
  function listBatches(period: string) {
    return batches
      .filter((batch) => toAcademyDate(batch.scheduledAt, UTC_OFFSET).startsWith(period))
      .sort((first, second) => Date.parse(first.scheduledAt) - Date.parse(second.scheduledAt));
  }

  function addBatch(
    overrides: Partial<BatchResponse> = {},
    rowOverrides: Partial<RecipientResponse>[] = [{}],
  ) {
    const batch = buildBatch(overrides);
    const status = batch.state === 'done' ? 'sent' : batch.state === 'cancelled' ? 'cancelled' : 'scheduled';
    const rows = rowOverrides.map((row) => buildRecipient({ batchId: batch.id, status, ...row }));
    batches.push(batch);
    recipients.push(...rows);
    return { batch, rows };
  }

  function addScheduledBatch(body: string, scheduledAt: string, overrides: Partial<BatchResponse> = {}) {
    return addBatch({ body, state: 'scheduled', scheduledAt, requestedAt: scheduledAt, ...overrides }).batch;
  }

  api.on('GET /batches').reply(({ query }) => listBatches(query.month!).map(addCounts));
  api.on('GET /batches/{batchId}').reply(({ path }) => {
    const batch = batches.find(({ id }) => id === path.batchId);
    if (!batch) throw createApiError(404, 'notFound');
    return addCounts(batch);
  });
  api
    .on('GET /batches/{batchId}/recipients')
    .reply(({ path, query }) => getRows(path.batchId!, query.status));
  api.on('GET /recipients').reply(({ query }) => {
    const dayRows = listBatches(query.date!)
      .reverse()
      .flatMap((batch) => getRows(batch.id));
    const remainingRows = dayRows
      .slice(dayRows.findIndex(({ id }) => id === query.cursor) + 1)
      .filter((row) => !query.status || row.status === query.status);
    const items = remainingRows.slice(0, PAGE_SIZE);
    return { items, nextCursor: remainingRows.length > PAGE_SIZE ? items.at(-1)?.id : null };
  });
  api.on('POST /batches/cancel').reply(({ body }) => {
    const requestedBatches = batches.filter(({ id }) => body.batchIds.includes(id));
    for (const batch of requestedBatches.filter(({ state }) => state === 'scheduled')) {
      batch.state = 'cancelled';
      getRows(batch.id).forEach((row) => (row.status = 'cancelled'));
    }
    return {
      cancelled: requestedBatches.filter(({ state }) => state === 'cancelled').map(addCounts),
      skipped: requestedBatches.filter(({ state }) => state !== 'cancelled').map(addCounts),
    };
  });

  return { api, addBatch, addScheduledBatch };
}
