import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';

import type { AcademyResponse } from '../../api/generated/types.gen';

const MIN_LEAD_MINUTES = 5;
export const MAX_LEAD_DAYS = 90;

export function findLeadTimeProblem(requestedAt: Date, now: Date): 'tooSoon' | 'tooFar' | null {
  if (requestedAt < addMinutes(now, MIN_LEAD_MINUTES)) return 'tooSoon';
  return requestedAt > addDays(now, MAX_LEAD_DAYS) ? 'tooFar' : null;
}

export function hasSendingRestriction(academy: AcademyResponse): boolean {
  return !academy.weekendSending || academy.sendWindowStart !== '00:00' || academy.sendWindowEnd !== '23:59';
}
