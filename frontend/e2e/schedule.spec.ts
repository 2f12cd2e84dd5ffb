import type { Page } from '@playwright/test';

import { createAcademy, listReceivedTexts } from './support/academy';
import { createBatch, getAcademyDate, makeBatchDue, openCalendarDay } from './support/batches';
import { expect, openTab, signIn, test } from './support/fixtures';
import { swipeLeft } from './support/touch';

const ACADEMY = { students: [{ name: 'Minji' }] };
const date = getAcademyDate(2);

function buildScheduledBatch(body: string, time: string) {
  return { body, requestedAt: `${date}T${time}:00+09:00` };
}

async function openScheduleDay(page: Page) {
  await openTab(page, 'Schedule');
  await openCalendarDay(page, 'schedule', date);
}

async function requestCancelOfAll(page: Page) {
  await page.getByRole('button', { name: 'Select', exact: true }).click();
  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Cancel selected' }).click();
}

test('acceptance check 11: three batches cancelled together leave the Scheduled filter', async ({
  page,
  request,
}) => {
  const academy = await createAcademy(request, ACADEMY);
  await createBatch(request, academy, buildScheduledBatch('Exam', '09:00'));
  await createBatch(request, academy, buildScheduledBatch('Tuition', '13:00'));
  await createBatch(request, academy, buildScheduledBatch('Shuttle', '18:00'));
  await signIn(page, academy);
  await openScheduleDay(page);

  await requestCancelOfAll(page);
  await page.getByRole('button', { name: 'Cancel 3 messages' }).click();

  await expect(page.getByTestId('schedule-screen').getByText('Cancelled', { exact: true })).toHaveCount(3);
  await openTab(page, 'History');
  await openCalendarDay(page, 'history', date);
  await expect(page.getByTestId('recipient-row')).toContainText(['Cancelled', 'Cancelled', 'Cancelled']);
  await page.getByRole('button', { name: 'Scheduled 0' }).click();
  await expect(page.getByText('No scheduled texts')).toBeVisible();
});

test('a bulk cancel skips and names a batch that started sending meanwhile', async ({ page, request }) => {
  const academy = await createAcademy(request, ACADEMY);
  const exam = await createBatch(request, academy, buildScheduledBatch('Exam', '09:00'));
  await createBatch(request, academy, buildScheduledBatch('Tuition', '13:00'));
  await signIn(page, academy);
  await openScheduleDay(page);
  await requestCancelOfAll(page);
  await makeBatchDue(request, exam);
  await expect.poll(() => listReceivedTexts(request, academy)).toMatchObject([{ body: 'Exam' }]);

  await page.getByRole('button', { name: 'Cancel 2 messages' }).click();

  const summary = page.getByTestId('cancel-summary');
  await expect(summary).toContainText('1 message cancelled');
  await expect(summary).toContainText('Exam');
  await expect(summary).not.toContainText('Tuition');
});

test('a swipe reveals the button that cancels a batch', async ({ page, request }) => {
  const academy = await createAcademy(request, ACADEMY);
  await createBatch(request, academy, buildScheduledBatch('Exam', '09:00'));
  await signIn(page, academy);
  await openScheduleDay(page);
  const card = page.getByRole('button', { name: /Exam/ });

  await swipeLeft(page, card);
  await page.getByTestId('schedule-screen').getByTestId('swipe-action').click();
  await page.getByTestId('confirm-dialog').getByRole('button', { name: 'Cancel message' }).click();

  await expect(card).toContainText('Cancelled');
});

// At any moment the date in one of these zones differs from the academy's.
for (const [timezoneId, time] of [
  ['Pacific/Honolulu', '00:30'],
  ['Pacific/Kiritimati', '23:30'],
] as const) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a batch keeps the day and time of the academy', async ({ page, request }) => {
      const academy = await createAcademy(request, ACADEMY);
      await createBatch(request, academy, buildScheduledBatch('Exam', time));
      await signIn(page, academy);

      await openScheduleDay(page);

      await expect(page.getByRole('button', { name: /Exam/ })).toContainText(time);
      await expect(page.getByTestId(`calendar-day-${date}`)).toHaveText(String(Number(date.slice(8))));
    });

    test('today is the date of the academy', async ({ page, request }) => {
      const academy = await createAcademy(request, ACADEMY);
      await signIn(page, academy);

      await openTab(page, 'Schedule');

      await expect(page.getByTestId(`calendar-day-${getAcademyDate()}`)).toHaveAccessibleName(/^Today, /);
    });
  });
}
