import type { BatchResponse, RecipientResponse, StatusCounts } from '../../api/generated/types.gen';
import { toAcademyDate } from '../../i18n/dates';

export const COUNTED_STATUSES = ['sent', 'failed', 'scheduled'] as const;

/** Returns the YYYY-MM of a YYYY-MM-DD date. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getFirstLine(batch: BatchResponse): string {
  return batch.body.trim().split('\n', 1).join('');
}

/** Omits a leading "[academyName] ", which every notice has and which would fill a third of a list row. */
export function getSummaryLine(batch: BatchResponse, academyName: string): string {
  const line = getFirstLine(batch);
  const prefix = `[${academyName}] `;
  return line.startsWith(prefix) ? line.slice(prefix.length) : line;
}

export function isCancellable(batch: BatchResponse): boolean {
  return batch.state === 'scheduled';
}

export function hasStarted(batch: BatchResponse): boolean {
  return batch.state === 'sending' || batch.state === 'done';
}

/** Returns the requested time if the sending rules moved the batch away from it, otherwise null. */
export function getOriginalTime({ requestedAt, scheduledAt }: BatchResponse): string | null {
  return requestedAt !== null && Date.parse(requestedAt) !== Date.parse(scheduledAt) ? requestedAt : null;
}

/** The keys are the academy's dates as YYYY-MM-DD. Keys and batches keep the order of `batches`. */
export function groupBatchesByDate(
  batches: readonly BatchResponse[],
  utcOffset: string,
): Map<string, BatchResponse[]> {
  const batchesByDate = new Map<string, BatchResponse[]>();
  for (const batch of batches) {
    const date = toAcademyDate(batch.scheduledAt, utcOffset);
    const dayBatches = batchesByDate.get(date) ?? [];
    dayBatches.push(batch);
    batchesByDate.set(date, dayBatches);
  }
  return batchesByDate;
}

export function sumRecipientCounts(batches: readonly BatchResponse[]): number {
  return batches.reduce((total, batch) => total + batch.recipientCount, 0);
}

export function sumStatusCounts(batches: readonly BatchResponse[]): StatusCounts {
  const totals = { scheduled: 0, sent: 0, failed: 0, cancelled: 0 };
  for (const { counts } of batches) {
    totals.scheduled += counts.scheduled;
    totals.sent += counts.sent;
    totals.failed += counts.failed;
    totals.cancelled += counts.cancelled;
  }
  return totals;
}

/** With these reasons a failed text may have reached the phone. */
export function isOutcomeUncertain({ failReason }: RecipientResponse): boolean {
  return failReason === 'outcomeUnknown' || failReason === 'noDeliveryReport';
}

export function sortFailuresFirst(recipients: readonly RecipientResponse[]): RecipientResponse[] {
  return [
    ...recipients.filter(({ status }) => status === 'failed'),
    ...recipients.filter(({ status }) => status !== 'failed'),
  ];
}
