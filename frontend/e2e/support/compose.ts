import type { Page } from '@playwright/test';

import { pressButton } from './buttons';
import { expect, openTab } from './fixtures';

export function getBodyField(page: Page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

/** Opens Compose, and writes `body` to the guardians of every student in `className`. */
export async function writeToClass(page: Page, className: string, body: string) {
  await openTab(page, 'Compose');
  await pressButton(page, 'Guardians');
  await page.getByRole('checkbox', { name: new RegExp(`^${className},`) }).click();
  await pressButton(page, /^Add \d+ guardian/);
  await getBodyField(page).fill(body);
}

export async function waitUntilSent(page: Page) {
  await expect(page.getByRole('heading', { name: 'Message sent' })).toBeVisible();
}

/** Presses "Send now" and waits for the review. Returns its confirm button. */
export async function openReview(page: Page) {
  await pressButton(page, 'Send now');
  const confirmButton = page.getByTestId('confirm-send');
  await expect(confirmButton).toBeVisible();
  return confirmButton;
}
