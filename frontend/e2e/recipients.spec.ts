import type { Page } from '@playwright/test';

import { createAcademy, listReceivedTexts } from './support/academy';
import { pressButton } from './support/buttons';
import { openReview, writeToClass } from './support/compose';
import { expect, openTab, signIn, test } from './support/fixtures';

const SIBLINGS = {
  classes: [{ name: 'Math A' }],
  students: [
    { name: 'Minji', classes: ['Math A'], guardians: [{ name: 'Mom', phone: '+821023456789' }] },
    { name: 'Minjun', classes: ['Math A'], guardians: [{ name: 'Mom', phone: '+821023456789' }] },
  ],
};

async function toggleStudent(page: Page, name: string, confirmLabel: string) {
  await pressButton(page, 'Guardians');
  await page.getByRole('checkbox', { name: new RegExp(`^${name},`) }).click();
  await pressButton(page, confirmLabel);
}

test('acceptance check 10: a contacts denial is explained, and guardian and manual entry still work', async ({
  page,
  request,
}) => {
  await signIn(page, await createAcademy(request, SIBLINGS));
  await openTab(page, 'Compose');
  await page.evaluate(() => window.fakes.contacts.setPromptAnswer('denied'));

  await pressButton(page, 'Contacts');
  await expect(page.getByText('Contacts access is off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();

  await toggleStudent(page, 'Minji', 'Add 1 guardian');
  await pressButton(page, 'Number');
  await page.getByLabel('Mobile number').fill('010-5550-0142');
  await pressButton(page, 'Add');

  await expect(page.getByRole('button', { name: 'Remove Minji’s Mom' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove 010-5550-0142' })).toBeVisible();
});

test.describe('siblings with one number', () => {
  test('get one text that names both', async ({ page, request }) => {
    const academy = await createAcademy(request, SIBLINGS);
    await signIn(page, academy);
    await writeToClass(page, 'Math A', 'Hello [Student] parent');

    const confirmButton = await openReview(page);
    await confirmButton.click();

    await expect
      .poll(() => listReceivedTexts(request, academy))
      .toMatchObject([{ body: 'Hello Minji, Minjun parent' }]);
  });

  test('get a text that names only the one who stays selected', async ({ page, request }) => {
    const academy = await createAcademy(request, SIBLINGS);
    await signIn(page, academy);
    await writeToClass(page, 'Math A', 'Hello [Student] parent');

    await toggleStudent(page, 'Minji', 'Update recipients');
    const confirmButton = await openReview(page);
    await confirmButton.click();

    await expect
      .poll(() => listReceivedTexts(request, academy))
      .toMatchObject([{ body: 'Hello Minjun parent' }]);
  });
});
