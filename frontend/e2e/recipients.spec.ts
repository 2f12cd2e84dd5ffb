import type { Page } from '@playwright/test';

import { createAcademy, listReceivedTexts } from './support/academy';
import { expect, openTab, signIn, test } from './support/fixtures';

const SIBLINGS = {
  classes: [{ name: 'Math A' }],
  students: [
    { name: 'Minji', classes: ['Math A'], guardians: [{ name: 'Mom', phone: '+821023456789' }] },
    { name: 'Minjun', classes: ['Math A'], guardians: [{ name: 'Mom', phone: '+821023456789' }] },
  ],
};

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

async function selectGuardians(page: Page, checkboxName: RegExp, confirmLabel: string) {
  await getButton(page, 'Guardians').click();
  await page.getByRole('checkbox', { name: checkboxName }).click();
  await getButton(page, confirmLabel).click();
}

async function sendGreeting(page: Page) {
  await page.getByRole('textbox', { name: 'Message', exact: true }).fill('Hello [Student] parent');
  await getButton(page, 'Send now').click();
  await getButton(page, 'Send to 1 recipient').click();
}

test('acceptance check 10: a contacts denial is explained, and guardian and manual entry still work', async ({
  page,
  request,
}) => {
  await signIn(page, await createAcademy(request, SIBLINGS));
  await openTab(page, 'Compose');
  await page.evaluate(() => window.fakes.contacts.setPromptAnswer('denied'));

  await getButton(page, 'Contacts').click();
  await expect(page.getByText('Contacts access is off')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();

  await selectGuardians(page, /^Minji,/, 'Add 1 guardian');
  await getButton(page, 'Number').click();
  await page.getByLabel('Mobile number').fill('010-5550-0142');
  await getButton(page, 'Add').click();

  await expect(getButton(page, 'Remove Minji’s Mom')).toBeVisible();
  await expect(getButton(page, 'Remove 010-5550-0142')).toBeVisible();
});

test.describe('siblings with one number', () => {
  test('get one text that names both', async ({ page, request }) => {
    const academy = await createAcademy(request, SIBLINGS);
    await signIn(page, academy);
    await openTab(page, 'Compose');

    await selectGuardians(page, /^Math A,/, 'Add 1 guardian');
    await sendGreeting(page);

    await expect
      .poll(() => listReceivedTexts(request, academy))
      .toMatchObject([{ body: 'Hello Minji, Minjun parent' }]);
  });

  test('get a text that names only the one who stays selected', async ({ page, request }) => {
    const academy = await createAcademy(request, SIBLINGS);
    await signIn(page, academy);
    await openTab(page, 'Compose');
    await selectGuardians(page, /^Math A,/, 'Add 1 guardian');

    await selectGuardians(page, /^Minji,/, 'Update recipients');
    await sendGreeting(page);

    await expect
      .poll(() => listReceivedTexts(request, academy))
      .toMatchObject([{ body: 'Hello Minjun parent' }]);
  });
});
