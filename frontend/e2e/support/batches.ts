import type { APIRequestContext, Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import type { BatchRequest, BatchResponse } from '../../src/api/generated/types.gen';
import { signInToApi, type TestAcademy } from './academy';
import { API_URL } from './environment';

/** Returns the academy's date `dayCount` days from now, as YYYY-MM-DD. */
export function getAcademyDate(dayCount = 0) {
  return addDays(new Date(), dayCount).toLocaleDateString('sv-SE', { timeZone: 'Asia/Seoul' });
}

/** Creates a batch as a colleague would. The default recipients are all of the academy's guardians. */
export async function createBatch(
  request: APIRequestContext,
  academy: TestAcademy,
  batch: Pick<BatchRequest, 'body'> & Partial<BatchRequest>,
): Promise<BatchResponse> {
  const recipients = academy.students.flatMap(({ guardians }) =>
    guardians.map(({ id }) => ({ source: 'guardian', guardianId: id })),
  );
  const response = await request.post(`${API_URL}/batches`, {
    headers: await signInToApi(request, academy, 'staff2'),
    data: { recipients, ...batch },
    failOnStatusCode: true,
  });
  return response.json();
}

/** Moves a scheduled batch's time to now, so that the dispatcher starts it. */
export async function makeBatchDue(request: APIRequestContext, batch: BatchResponse) {
  await request.post(`${API_URL}/dev/batches/${batch.id}/make-due`, { failOnStatusCode: true });
}

/** Taps `date`, which is in this month or the next, on the calendar of a tab that shows this month. */
export async function openCalendarDay(page: Page, tab: 'schedule' | 'history', date: string) {
  const screen = page.getByTestId(`${tab}-screen`);
  if (date.slice(0, 7) !== getAcademyDate().slice(0, 7)) {
    await screen.getByRole('button', { name: 'Next month' }).click();
  }
  await screen.getByTestId(`calendar-day-${date}`).click();
}
