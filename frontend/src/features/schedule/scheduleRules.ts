import type { TFunction } from 'i18next';

import type { BatchResponse } from '../../api/generated/types.gen';
import { colors } from '../../theme';
import { hasStarted, isCancellable } from '../batches/batchRules';
import type { DayMark } from '../batches/calendar/CalendarDay';

/** A scheduled batch stays listed after it starts or is cancelled. An immediate send is only in History. */
export function wasScheduled(batch: BatchResponse): boolean {
  return batch.requestedAt !== null || !hasStarted(batch);
}

/** Marks each date that has a pending batch, in date order. */
export function createScheduleMarks(
  batchesByDate: ReadonlyMap<string, BatchResponse[]>,
  t: TFunction,
): Map<string, DayMark> {
  const marks = new Map<string, DayMark>();
  for (const [date, batches] of batchesByDate) {
    const count = batches.filter(isCancellable).length;
    if (count > 0) {
      marks.set(date, { dotColor: colors.highlight, description: t('schedule.scheduledCount', { count }) });
    }
  }
  return marks;
}
