import type { Page } from '@playwright/test';

import { createAcademy, revokeSessions } from '../support/academy';
import { getAcademyDate } from '../support/batches';
import { signInToConsole } from '../support/console';
import { API_URL } from '../support/environment';
import { submitSignInForm } from '../support/fixtures';
import { test } from './support/fixtures';
import { describeLongNameAcademy } from './support/samples';

// Each row is a name, a path below /admin/, and the elements to click there, in order.
type ConsolePage = [name: string, path: string, ...selectors: string[]];

const FIRST_ROW = '.row-link';
const SUBMIT_BUTTON = 'main button.primary';

const LIST_PAGES: ConsolePage[] = [
  ['overview', ''],
  ['register', 'register'],
  ['students', 'students'],
  ['classes', 'classes'],
];
const OTHER_PAGES: ConsolePage[] = [
  ['register-day', 'register', 'a.day-cell[title]'],
  ['students-no-results', 'students?q=xyz'],
  ['student-new-invalid', 'students/new', SUBMIT_BUTTON],
  ['student', 'students', FIRST_ROW],
  ['student-deactivate-dialog', 'students', FIRST_ROW, 'button.danger'],
  ['class-new', 'classes/new'],
  ['class', 'classes', FIRST_ROW],
  ['class-edit', 'classes', FIRST_ROW, 'a[href$="/edit"]'],
  ['class-add-students', 'classes', FIRST_ROW, 'main a[href$="/students"]'],
  ['class-makeup', 'classes', FIRST_ROW, 'a[href$="/makeup"]'],
  ['closures-empty', 'closures'],
  ['staff', 'staff'],
  ['staff-new', 'staff/new'],
  ['staff-account', 'staff', FIRST_ROW],
  ['settings', 'settings'],
  ['not-found', 'students/missing'],
];

// Invented. The rows give a new student, a question about a known name and a skipped row.
const ROSTER_CSV =
  '이름,반,어머니 번호\n서하람,수학 C,010-5550-7201\n김민지,수학 A,010-5550-7202\n,수학 A,010-5550-7203\n';

async function openPage(page: Page, path: string, selectors: string[] = []) {
  await page.goto(`${API_URL}/admin/${path}`);
  for (const selector of selectors) await page.locator(selector).first().click();
}

test('sign-in', async ({ page, request, captureConsole }) => {
  await openPage(page, 'sign-in');
  await captureConsole('sign-in');
  await submitSignInForm(page, await createAcademy(request, {}), 'staff');
  await captureConsole('sign-in-refused');
});

test('the demo academy', async ({ page, request, captureConsole }) => {
  await signInToConsole(page, await createAcademy(request));
  for (const [name, path, ...selectors] of [...LIST_PAGES, ...OTHER_PAGES]) {
    await openPage(page, path, selectors);
    await captureConsole(name);
  }
  await openPage(page, 'closures');
  await page.locator('#first_date').fill(getAcademyDate(7));
  await page.locator(SUBMIT_BUTTON).click();
  await captureConsole('closures');
});

test('a form submitted after the session ended', async ({ page, request, captureConsole }) => {
  const academy = await createAcademy(request, {});
  await signInToConsole(page, academy);
  await openPage(page, 'settings');
  await revokeSessions(request, academy.staffIds.admin);
  await page.locator(SUBMIT_BUTTON).click();
  await captureConsole('sign-in-session-ended');
  await submitSignInForm(page, academy, 'admin');
  await captureConsole('pending-form');
});

test('an empty academy', async ({ page, request, captureConsole }) => {
  await signInToConsole(page, await createAcademy(request, {}));
  for (const [name, path] of LIST_PAGES) {
    await openPage(page, path);
    await captureConsole(`${name}-empty`);
  }
});

test('long names', async ({ page, request, sample, captureConsole }) => {
  await signInToConsole(page, await createAcademy(request, describeLongNameAcademy(sample)));
  for (const [name, path] of LIST_PAGES) {
    await openPage(page, path);
    await captureConsole(`${name}-long-names`);
  }
});

test('roster import', async ({ page, request, captureConsole }) => {
  const submitButton = page.locator(SUBMIT_BUTTON).last();
  await signInToConsole(page, await createAcademy(request, { students: [{ name: '김민지' }] }));
  await openPage(page, 'import');
  await captureConsole('import-upload');
  await submitButton.click();
  await captureConsole('import-upload-refused');
  await page
    .locator('#file')
    .setInputFiles({ name: 'roster.csv', mimeType: 'text/csv', buffer: Buffer.from(ROSTER_CSV) });
  await submitButton.click();
  await captureConsole('import-columns');
  await submitButton.click();
  await captureConsole('import-questions');
  await page.getByRole('radio').first().check();
  await submitButton.click();
  await captureConsole('import-preview');
  await submitButton.click();
  await captureConsole('import-result');
});
