import type { TFunction } from 'i18next';

import type { BatchResponse, RecipientResponse } from '../../api/generated/types.gen';
import { colors } from '../../theme';
import {
  COUNTED_STATUSES,
  hasStarted,
  sortFailuresFirst,
  sumRecipientCounts,
  sumStatusCounts,
} from '../batches/batchRules';
import type { DayMark } from '../batches/calendar/CalendarDay';

const LATEST_BATCH_COUNT = 20;
export const DAY_FILTERS = ['all', ...COUNTED_STATUSES] as const;

export type DayFilter = (typeof DAY_FILTERS)[number];

export type DayListItem =
  | { type: 'batch'; id: string; batch: BatchResponse }
  | { type: 'recipient'; id: string; recipient: RecipientResponse; isLast: boolean };

/** `monthBatches` are in ascending order of `scheduledAt`. */
export function getLatestBatches(monthBatches: readonly BatchResponse[]): BatchResponse[] {
  return monthBatches.filter(hasStarted).slice(-LATEST_BATCH_COUNT).reverse();
}

/** A day shows its sent count, and a dot for failures or else for texts still to come. */
export function createHistoryMarks(
  batchesByDate: ReadonlyMap<string, BatchResponse[]>,
  t: TFunction,
): Map<string, DayMark> {
  const marks = new Map<string, DayMark>();
  for (const [date, batches] of batchesByDate) {
    const counts = sumStatusCounts(batches);
    const scheduledDotColor = counts.scheduled > 0 ? colors.highlight : undefined;
    marks.set(date, {
      count: counts.sent > 0 ? counts.sent : undefined,
      dotColor: counts.failed > 0 ? colors.progressFailed : scheduledDotColor,
      description: COUNTED_STATUSES.filter((status) => counts[status] > 0)
        .map((status) => t(`history.counts.${status}`, { count: counts[status] }))
        .join(', '),
    });
  }
  return marks;
}

/** Cancelled texts count only under `all`. */
export function countByFilter(batches: readonly BatchResponse[]): Record<DayFilter, number> {
  return { all: sumRecipientCounts(batches), ...sumStatusCounts(batches) };
}

/**
 * Puts each batch's header above its rows, in the order of `recipients`. The two arguments come from
 * separate requests, so the rows of a batch that is not in `batches` yet are omitted until it is.
 */
export function buildDayListItems(
  recipients: readonly RecipientResponse[],
  batches: readonly BatchResponse[],
): DayListItem[] {
  const batchesById = new Map(batches.map((batch) => [batch.id, batch]));
  const items: DayListItem[] = [];
  recipients.forEach((recipient, index) => {
    const batch = batchesById.get(recipient.batchId);
    if (!batch) return;
    if (recipients[index - 1]?.batchId !== batch.id) items.push({ type: 'batch', id: batch.id, batch });
    const isLast = recipients[index + 1]?.batchId !== batch.id;
    items.push({ type: 'recipient', id: recipient.id, recipient, isLast });
  });
  return items;
}

export function sortFailuresFirstPerBatch(recipients: readonly RecipientResponse[]): RecipientResponse[] {
  const batchIds = new Set(recipients.map(({ batchId }) => batchId));
  return [...batchIds].flatMap((id) => sortFailuresFirst(recipients.filter(({ batchId }) => batchId === id)));
}
