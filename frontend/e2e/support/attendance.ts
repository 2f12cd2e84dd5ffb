import type { Page } from '@playwright/test';

import { getButton } from './buttons';
import { expect } from './fixtures';

export async function selectStatus(page: Page, cardLabel: string, statusLabel: string) {
  await getButton(page, cardLabel).click();
  const sheet = page.getByTestId('status-sheet');
  await sheet.getByRole('button', { name: statusLabel }).click();
  await expect(sheet).toBeHidden();
}

export async function saveStatus(page: Page, cardLabel: string, statusLabel: string) {
  const response = page.waitForResponse((candidate) => candidate.request().method() === 'PUT');
  await selectStatus(page, cardLabel, statusLabel);
  expect((await response).status()).toBe(200);
}
