import { isEqual } from 'date-fns/isEqual';

import type { BatchResponse } from '../../api/generated/types.gen';

type BatchOutcome = 'scheduled' | 'sending' | 'sent' | 'partlySent' | 'failed' | 'cancelled';

export function getOutcome({ state, counts }: BatchResponse): BatchOutcome {
  if (state !== 'done') return state;
  if (counts.failed === 0) return 'sent';
  return counts.sent > 0 ? 'partlySent' : 'failed';
}

export function isFinished(batch: BatchResponse | undefined): boolean {
  return batch?.state === 'done' || batch?.state === 'cancelled';
}

export function hasTimeMoved(batch: BatchResponse, reviewedScheduledAt: string | null): boolean {
  return reviewedScheduledAt ? !isEqual(batch.scheduledAt, reviewedScheduledAt) : batch.requestedAt !== null;
}
