import type { APIRequestContext, Page } from '@playwright/test';

import { createAcademy, listReceivedTexts, ONE_STUDENT, revokeSessions } from './support/academy';
import { pressButton } from './support/buttons';
import { getBodyField, openReview, waitUntilSent, writeToClass } from './support/compose';
import { API_URL } from './support/environment';
import { expect, openTab, signIn, submitSignInForm, test } from './support/fixtures';

const BODY = 'Hello [Student] parent';
const ONE_TEXT = [{ body: 'Hello Minji parent' }];
// Longer than the app's request timeout of 15 s.
const TIMEOUT_NOTICE_TIMEOUT_MS = 25_000;

async function reviewOneText(page: Page, request: APIRequestContext) {
  const academy = await createAcademy(request, ONE_STUDENT);
  await signIn(page, academy);
  await writeToClass(page, 'Math A', BODY);
  return { academy, confirmButton: await openReview(page) };
}

/** Confirms the send. The server creates the batch, but its response never reaches the app. */
async function sendWithDelayedResponse(page: Page) {
  await page.route(`${API_URL}/batches`, (route) => void route.fetch(), { times: 1 });
  await page.getByTestId('confirm-send').click();
  await expect(page.getByText(/safe to try again/)).toBeVisible({ timeout: TIMEOUT_NOTICE_TIMEOUT_MS });
}

test('a double tap sends one text', async ({ page, request }) => {
  const { academy, confirmButton } = await reviewOneText(page, request);

  await confirmButton.evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await waitUntilSent(page);
  expect(await listReceivedTexts(request, academy)).toMatchObject(ONE_TEXT);
});

test('a retry after a response delayed past the timeout sends no second text', async ({ page, request }) => {
  const { academy, confirmButton } = await reviewOneText(page, request);
  await sendWithDelayedResponse(page);
  expect(await listReceivedTexts(request, academy)).toMatchObject(ONE_TEXT);

  await confirmButton.click();

  await waitUntilSent(page);
  expect(await listReceivedTexts(request, academy)).toMatchObject(ONE_TEXT);
});

test('an edit after a timed-out send that succeeded shows that send and keeps the edit', async ({
  page,
  request,
}) => {
  const { academy } = await reviewOneText(page, request);
  await sendWithDelayedResponse(page);
  await pressButton(page, 'Back');
  await getBodyField(page).fill('Edited');

  await pressButton(page, 'Send now');

  await expect(page.getByRole('heading', { name: 'Nothing new was sent' })).toBeVisible();
  await pressButton(page, 'Done');
  await expect(getBodyField(page)).toHaveValue('Edited');
  expect(await listReceivedTexts(request, academy)).toMatchObject(ONE_TEXT);
});

test('a parent who already got the same text that day is left out', async ({ page, request }) => {
  const { confirmButton } = await reviewOneText(page, request);
  await confirmButton.click();
  await waitUntilSent(page);
  await pressButton(page, 'Done');

  await writeToClass(page, 'Math A', BODY);
  await openReview(page);

  await expect(page.getByText(/1 recipient already gets this same text/)).toBeVisible();
  await expect(confirmButton).toBeDisabled();
});

test('the draft survives a session that expires at the confirmation', async ({ page, request }) => {
  const { academy, confirmButton } = await reviewOneText(page, request);
  await page.route(
    `${API_URL}/batches`,
    async (route) => {
      await revokeSessions(request, academy.staffIds.staff);
      await route.continue();
    },
    { times: 1 },
  );

  await confirmButton.click();
  await submitSignInForm(page, academy, 'staff');
  await openTab(page, 'Compose');

  await expect(getBodyField(page)).toHaveValue(BODY);
  await expect(page.getByText('To · 1 recipient')).toBeVisible();
});
