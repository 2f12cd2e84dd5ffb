import type { Page } from '@playwright/test';

import { createAcademy, signInToApi, type AcademyDescription } from './support/academy';
import { saveStatus, selectStatus } from './support/attendance';
import { getAcademyDate } from './support/batches';
import { getButton } from './support/buttons';
import { API_URL } from './support/environment';
import { expect, signIn, test } from './support/fixtures';
import { swipeLeft } from './support/touch';

const MATH_CLASS: AcademyDescription = {
  classes: [{ name: 'Math A' }],
  students: [
    { name: 'Junho', classes: ['Math A'] },
    { name: 'Minji', classes: ['Math A'] },
  ],
};

/** Without the WebSocket, the page keeps showing what it last fetched. */
async function blockLiveEvents(page: Page) {
  await page.routeWebSocket(/\/events$/, () => undefined);
}

test('acceptance check 2: choosing Arrived changes the badge and the count, also on another device after a refresh', async ({
  page,
  secondPage,
  request,
}) => {
  const academy = await createAcademy(request, MATH_CLASS);
  await blockLiveEvents(secondPage);
  await signIn(page, academy, 'staff');
  await signIn(secondPage, academy, 'staff2');
  await expect(getButton(page, 'Arrived, 0')).toBeVisible();

  await saveStatus(page, 'Minji, Not present', 'Arrived');
  await secondPage.reload();

  for (const device of [page, secondPage]) {
    await expect(getButton(device, 'Minji, Arrived')).toContainText('Arrived');
    await expect(getButton(device, 'Arrived, 1')).toBeVisible();
  }
});

test.describe('on a screen tall enough for the list to mount 20 cards', () => {
  test.use({ viewport: { width: 390, height: 2000 } });

  test('acceptance check 3: All students shows 20 cards where Class today shows 5', async ({
    page,
    request,
  }) => {
    const students = Array.from({ length: 20 }, (_, index) => ({
      name: `Student ${index + 1}`,
      classes: index < 5 ? ['Math A'] : [],
    }));
    await signIn(page, await createAcademy(request, { classes: [{ name: 'Math A' }], students }));
    await expect(page.getByTestId('student-card')).toHaveCount(5);

    await page.getByRole('radio', { name: 'All students' }).click();

    await expect(page.getByTestId('student-card')).toHaveCount(20);
  });
});

test('acceptance check 12: in airplane mode a status action shows "No connection" and changes nothing', async ({
  page,
  context,
  request,
}) => {
  await signIn(page, await createAcademy(request, MATH_CLASS));
  await expect(getButton(page, 'Minji, Not present')).toBeVisible();
  await context.setOffline(true);

  await selectStatus(page, 'Minji, Not present', 'Arrived');

  await expect(page.getByTestId('toast')).toContainText('No connection');
  await expect(getButton(page, 'Minji, Not present')).toBeVisible();
});

test('a mark appears on a second device without a refresh', async ({ page, secondPage, request }) => {
  const academy = await createAcademy(request, MATH_CLASS);
  await signIn(secondPage, academy, 'staff2');
  await signIn(page, academy, 'staff');
  await expect(secondPage.getByTestId('live-pill')).toBeVisible();

  await selectStatus(page, 'Minji, Not present', 'Late');

  await expect(getButton(secondPage, 'Minji, Late')).toBeVisible();
});

test('the later mark wins when two staff mark one student', async ({ page, secondPage, request }) => {
  const academy = await createAcademy(request, MATH_CLASS);
  await blockLiveEvents(secondPage);
  await signIn(secondPage, academy, 'staff2');
  await expect(getButton(secondPage, 'Minji, Not present')).toBeVisible();
  await signIn(page, academy, 'staff');

  await saveStatus(page, 'Minji, Not present', 'Absent');
  await saveStatus(secondPage, 'Minji, Not present', 'Arrived');

  await expect(getButton(page, 'Minji, Arrived')).toBeVisible();
  await expect(getButton(secondPage, 'Minji, Arrived')).toBeVisible();
});

test('Mark all arrived keeps a colleague’s mark that this device has not seen', async ({
  page,
  secondPage,
  request,
}) => {
  const academy = await createAcademy(request, MATH_CLASS);
  await blockLiveEvents(page);
  await signIn(page, academy, 'staff');
  await expect(getButton(page, 'Minji, Not present')).toBeVisible();
  await signIn(secondPage, academy, 'staff2');
  await saveStatus(secondPage, 'Minji, Not present', 'Absent');

  await getButton(page, 'Mark all arrived, Math A').click();

  await expect(getButton(page, 'Minji, Absent')).toBeVisible();
  await expect(getButton(page, 'Junho, Arrived')).toBeVisible();
});

test('a swipe marks a student arrived without opening the sheet', async ({ page, request }) => {
  await signIn(page, await createAcademy(request, MATH_CLASS));

  await swipeLeft(page, getButton(page, 'Minji, Not present'));

  await expect(getButton(page, 'Minji, Arrived')).toBeVisible();
  await expect(page.getByTestId('status-sheet')).toBeHidden();
});

test.describe('on a phone set to Los Angeles time', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a mark at 08:30 Seoul time is saved under the Seoul date', async ({ page, request }) => {
    // The server's clock is real and it refuses future dates, so the phone's clock is set to the previous day.
    const date = getAcademyDate(-1);
    await page.clock.install({ time: new Date(`${date}T08:30:00+09:00`) });
    const academy = await createAcademy(request, { students: [{ name: 'Minji' }] });
    await signIn(page, academy);
    await page.getByRole('radio', { name: 'All students' }).click();

    await saveStatus(page, 'Minji, Not present', 'Arrived');

    const response = await request.get(`${API_URL}/attendance`, {
      params: { date, scope: 'all' },
      headers: await signInToApi(request, academy),
    });
    expect(await response.json()).toMatchObject({ students: [{ name: 'Minji', status: 'arrived' }] });
  });
});
