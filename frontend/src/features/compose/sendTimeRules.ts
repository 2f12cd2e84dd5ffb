import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import type { TFunction } from 'i18next';
import { z } from 'zod/v3';

import type { AcademyResponse } from '../../api/generated/types.gen';

const MIN_LEAD_MINUTES = 5;
export const MAX_LEAD_DAYS = 90;

/** Returns the error for a `requestedAt` outside the lead time limits, or undefined. */
export function getLeadTimeError(requestedAt: Date, now: Date, t: TFunction): string | undefined {
  const schema = z
    .date()
    .min(addMinutes(now, MIN_LEAD_MINUTES), t('compose.scheduleSheet.tooSoon'))
    .max(addDays(now, MAX_LEAD_DAYS), t('compose.scheduleSheet.tooFar'));
  return schema.safeParse(requestedAt).error?.issues[0]?.message;
}

export function hasSendingRestriction(academy: AcademyResponse): boolean {
  return !academy.weekendSending || academy.sendWindowStart !== '00:00' || academy.sendWindowEnd !== '23:59';
}
