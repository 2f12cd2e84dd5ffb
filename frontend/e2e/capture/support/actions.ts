import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { pressButton } from '../../support/buttons';
import { openTab } from '../../support/fixtures';
import { drawImage } from '../../support/images';

export function getSkeleton(page: Page, t: TFunction) {
  return page.getByRole('progressbar', { name: t('common.loading') });
}

export async function closeSheet(page: Page) {
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function fillBody(page: Page, t: TFunction, body: string) {
  await page.getByRole('textbox', { name: t('compose.bodyLabel'), exact: true }).fill(body);
}

/** Opens Compose, and writes `body` to every guardian of the academy. */
export async function writeToAllGuardians(page: Page, t: TFunction, body: string) {
  await openTab(page, 'Compose');
  await pressButton(page, t('recipients.guardianPicker.title'));
  await pressButton(page, t('common.selectAll'));
  await page.getByRole('button').last().click();
  await fillBody(page, t, body);
}

export async function enterNumbers(page: Page, t: TFunction, numbers: string) {
  await pressButton(page, t('recipients.number.button'));
  await page.getByLabel(t('recipients.number.label')).fill(numbers);
  await pressButton(page, t('recipients.number.add'));
}

export async function attachPhoto(page: Page, t: TFunction) {
  const photo = await drawImage(page, { width: 800, height: 400, format: 'jpeg', content: 'noise' });
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, t('compose.photos.attach'));
  await (await fileChooser).setFiles(photo);
}
