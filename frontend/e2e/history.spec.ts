import type { Page } from '@playwright/test';

import { createAcademy, FAILING_PHONE } from './support/academy';
import { createBatch, getAcademyDate, openCalendarDay } from './support/batches';
import { pressButton } from './support/buttons';
import { getBodyField, openReview, writeToClass } from './support/compose';
import { expect, openTab, signIn, test } from './support/fixtures';

async function openHistoryDay(page: Page, date: string) {
  await openTab(page, 'History');
  await openCalendarDay(page, 'history', date);
}

test('acceptance check 4: History detail names two guardians, a contact and a typed number', async ({
  page,
  request,
}) => {
  const guardians = [
    { name: 'Mom', phone: '+821055500111' },
    { name: 'Dad', phone: '+821055500112' },
  ];
  const academy = await createAcademy(request, {
    classes: [{ name: 'Math A' }],
    students: [{ name: 'Minji', classes: ['Math A'], guardians }],
  });
  await signIn(page, academy);
  await writeToClass(page, 'Math A', 'Closed today');
  await pressButton(page, 'Contacts');
  await page.getByRole('checkbox', { name: /^Bus driver/ }).click();
  await pressButton(page, 'Add 1 contact');
  await pressButton(page, 'Number');
  await page.getByLabel('Mobile number').fill('010-5550-0123');
  await pressButton(page, 'Add');

  await (await openReview(page)).click();
  await pressButton(page, 'View in History');

  const rows = page.getByTestId('recipient-row');
  await expect(rows).toHaveCount(4);
  for (const expectedText of [
    /Minji’s Mom.*010-5550-0111 · Guardian.*Sent/,
    /Minji’s Dad.*010-5550-0112 · Guardian.*Sent/,
    /Bus driver.*010-5550-7101 · Contact.*Sent/,
    /010-5550-0123.*Typed number.*Sent/,
  ]) {
    await expect(rows.filter({ hasText: expectedText })).toHaveCount(1);
  }
});

test('a failure from another phone appears live, and Resend drafts it again', async ({ page, request }) => {
  const academy = await createAcademy(request, {
    students: [{ name: 'Minji' }, { name: 'Hajun', guardians: [{ name: 'Dad', phone: FAILING_PHONE }] }],
  });
  await signIn(page, academy);
  await openHistoryDay(page, getAcademyDate());
  await expect(page.getByText('No messages on this day')).toBeVisible();

  await createBatch(request, academy, { body: 'Hello [Student]' });
  await expect(page.getByText('Number not in service')).toBeVisible();
  await pressButton(page, 'Resend 1');

  await expect(getBodyField(page)).toHaveValue('Hello [Student]');
  await expect(page.getByRole('button', { name: /^Remove / })).toHaveAccessibleName('Remove Hajun’s Dad');
});

test('a day with 5,000 rows scrolls to its last row with few rows mounted', async ({ page, request }) => {
  const academy = await createAcademy(request, {});
  const date = getAcademyDate(2);
  for (const batchIndex of [0, 1, 2, 3, 4]) {
    const recipients = Array.from({ length: 1_000 }, (_, index) => ({
      source: 'manual' as const,
      phone: `0105551${String(batchIndex * 1_000 + index).padStart(4, '0')}`,
    }));
    const requestedAt = `${date}T1${batchIndex}:00:00+09:00`;
    await createBatch(request, academy, { body: 'Exam', recipients, requestedAt });
  }
  await signIn(page, academy);
  await openHistoryDay(page, date);

  await expect(async () => {
    await page.getByTestId('day-recipient-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByText('010-5551-0999')).toBeInViewport({ timeout: 400 });
  }).toPass({ intervals: [0], timeout: 70_000 });

  expect(await page.getByTestId('recipient-row').count()).toBeLessThan(60);
});
