import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { RecipientResponse } from '../../src/api/generated/types.gen';
import { createAcademy } from '../support/academy';
import { createBatch, getAcademyDate, makeBatchDue } from '../support/batches';
import { pressButton } from '../support/buttons';
import { openTab, signIn } from '../support/fixtures';
import { swipeLeft } from '../support/touch';
import { closeSheet, getSkeleton } from './support/actions';
import { expect, test } from './support/fixtures';
import { failRequests, stallRequests, transformResponses } from './support/requests';
import { describeAcademy, describeLongNameAcademy } from './support/samples';

/** `date` is in this month or the next. */
async function openDay(page: Page, t: TFunction, date: string) {
  if (date.slice(0, 7) !== getAcademyDate().slice(0, 7))
    await pressButton(page, t('history.calendar.nextMonth'));
  await page
    .getByRole('button')
    .and(page.getByTestId(`calendar-day-${date}`))
    .click();
}

test('schedule', async ({ page, request, t, sample, capture }) => {
  const academy = await createAcademy(request, describeAcademy(sample));
  const date = getAcademyDate(2);
  const batch = await createBatch(request, academy, {
    body: sample.shortBody,
    requestedAt: `${date}T09:00:00+09:00`,
  });
  await createBatch(request, academy, {
    body: sample.longBody,
    title: sample.title,
    requestedAt: `${date}T18:00:00+09:00`,
  });
  const card = page.getByRole('button', { name: sample.shortBody });
  await signIn(page, academy);
  await openTab(page, 'Schedule');
  await capture('schedule-empty-day', t('schedule.empty.title'));
  await openDay(page, t, date);
  await capture('schedule', card);
  await card.click();
  await capture('message-scheduled', page.getByTestId('recipient-row'));
  await pressButton(page, t('common.back'));
  await swipeLeft(page, card);
  await capture('schedule-swiped', card);
  await pressButton(page, t('schedule.select'));
  await pressButton(page, t('common.selectAll'));
  await capture('schedule-selecting', t('common.deselectAll'));
  await pressButton(page, t('schedule.cancel.selected'));
  await capture('schedule-cancel-dialog', page.getByTestId('confirm-dialog'));
  await makeBatchDue(request, batch);
  await expect(page.getByText(t('schedule.selectedCount', { count: 1 }))).toBeVisible();
  await page.getByTestId('confirm-dialog').getByRole('button').first().click();
  await capture('schedule-cancel-summary', page.getByTestId('cancel-summary'));
  await closeSheet(page);
  await capture('schedule-cancelled', t('common.status.cancelled'));
});

test('a month of history', async ({ page, context, request, t, capture }) => {
  await signIn(page, await createAcademy(request));
  await openTab(page, 'History');
  await capture('history', page.getByRole('heading', { name: t('history.latest') }));
  await context.setOffline(true);
  await capture('history-offline', page.getByTestId('offline-banner'));
});

test('history detail', async ({ page, request, t, sample, capture }) => {
  const academy = await createAcademy(request, describeAcademy(sample));
  await createBatch(request, academy, { body: sample.longBody, title: sample.title });
  await signIn(page, academy);
  await openTab(page, 'History');
  await openDay(page, t, getAcademyDate());
  await expect(page.getByText(t('history.filters.scheduled', { count: 0 }))).toBeVisible();
  await capture('history-day', t('history.failReasons.invalidNumber'));
  await page.getByTestId('recipient-row').first().click();
  await capture('history-recipient-sheet', page.getByTestId('recipient-sheet'));
  await closeSheet(page);
  await transformResponses<RecipientResponse[]>(page, '/batches/*/recipients?status=failed', (rows) =>
    rows.map((row) => ({ ...row, failReason: 'noDeliveryReport' })),
  );
  await pressButton(page, t('history.resend.button', { count: 1 }));
  await capture('history-resend-sheet', page.getByTestId('resend-sheet'));
  await closeSheet(page);
  await page
    .getByRole('button', { name: sample.longBody })
    .or(page.getByRole('button', { name: sample.title }))
    .click();
  await capture('message-finished', t('history.batch.done'));
  await pressButton(page, t('common.back'));
  await pressButton(page, t('history.filters.scheduled', { count: 0 }));
  await capture('history-day-no-results', t('history.day.noResults.scheduled'));
});

test('history detail with long names', async ({ page, request, t, sample, capture }) => {
  const academy = await createAcademy(request, describeLongNameAcademy(sample));
  await createBatch(request, academy, { body: sample.longBody });
  await signIn(page, academy);
  await openTab(page, 'History');
  await openDay(page, t, getAcademyDate());
  await capture('history-day-long-names', page.getByTestId('recipient-row'));
});

test('empty history', async ({ page, request, t, capture }) => {
  await signIn(page, await createAcademy(request, {}));
  await openTab(page, 'History');
  await capture('history-empty', t('history.empty.title'));
  await openDay(page, t, getAcademyDate());
  await capture('history-day-empty', t('history.day.emptyTitle'));
});

for (const tab of ['Schedule', 'History'] as const) {
  test(`${tab} without data`, async ({ page, context, request, t, capture }) => {
    const name = tab.toLowerCase();
    await stallRequests(page, '/batches?*');
    await signIn(page, await createAcademy(request, {}));
    await openTab(page, tab);
    await capture(`${name}-loading`, getSkeleton(page, t));
    await failRequests(page, '/batches?*');
    await page.reload();
    await openTab(page, tab);
    await capture(`${name}-error`, t('common.loadError.title'));
    await context.setOffline(true);
    await capture(`${name}-offline-without-data`, t('common.loadError.offlineTitle'));
  });
}
