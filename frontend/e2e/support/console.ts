import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';

import type { Page } from '@playwright/test';

import type { TestAcademy } from './academy';
import { API_URL, SERVER_ENVIRONMENT } from './environment';
import { expect, submitSignInForm } from './fixtures';

type RegisteredAcademy = Pick<TestAcademy, 'code' | 'senderNumber' | 'password'>;
type Account = { name: string; username: string; password: string };

const ADMIN_USERNAME = 'admin';
const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
// The command requires these settings, and creating an academy uses none of them.
const UNUSED_SETTINGS = {
  REDIS_URL: 'redis://localhost:6379/0',
  SECRET_KEY: 'unused-secret-key-of-the-end-to-end-tests',
  DELIVERY_REPORT_SECRET: 'unused-report-secret-of-the-end-to-end-tests',
};

/** Runs `kkachi create-academy` on the test server's database. The academy can send at any time. */
export async function createAcademyByCommand(): Promise<RegisteredAcademy> {
  const suffix = randomInt(1000, 10_000);
  const academy = { code: `new${suffix}`, senderNumber: `02-5559-${suffix}`, password: 'director password' };
  const commandLine =
    `-C ../backend run kkachi create-academy ${academy.code} --name 새봄학원 ` +
    `--sender-number ${academy.senderNumber} --admin-username ${ADMIN_USERNAME} --admin-name 김원장 ` +
    '--window-start 00:00 --window-end 23:59 --weekend-sending';
  const command = spawn('poetry', commandLine.split(' '), {
    env: { ...UNUSED_SETTINGS, ...process.env, ...SERVER_ENVIRONMENT },
    // Detached from the terminal, the password prompt reads standard input.
    detached: true,
  });
  let errorOutput = '';
  command.stderr.on('data', (chunk) => (errorOutput += chunk));
  command.stdin.end(`${academy.password}\n${academy.password}\n`);

  const [exitCode] = await once(command, 'close');
  expect(exitCode, errorOutput).toBe(0);
  return academy;
}

export async function signInToConsole(page: Page, academy: RegisteredAcademy): Promise<void> {
  await page.goto(`${API_URL}/admin/sign-in`);
  await submitSignInForm(page, academy, ADMIN_USERNAME);
  await page.waitForURL(`${API_URL}/admin/`);
}

async function openSection(page: Page, name: string): Promise<void> {
  await page.getByRole('navigation', { name: 'Sections' }).getByRole('link', { name }).click();
}

export async function importRoster(page: Page, csv: string): Promise<void> {
  await openSection(page, 'Import roster');
  await page
    .getByLabel('Student list')
    .setInputFiles({ name: 'roster.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await page.getByRole('button', { name: 'Upload' }).click();
  await page.getByRole('button', { name: 'Review changes' }).click();
  await page.getByRole('button', { name: /^Import \d+ student/ }).click();
  await expect(page.getByRole('heading', { name: 'The roster is imported' })).toBeVisible();
}

export async function setDailyTimetable(page: Page, className: string, startTime: string): Promise<void> {
  await openSection(page, 'Classes');
  await page.getByRole('link', { name: className }).click();
  await page.getByRole('link', { name: 'Edit class' }).click();
  for (const label of WEEKDAY_LABELS) {
    await page.getByLabel(label, { exact: true }).fill(startTime);
  }
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('link', { name: 'Edit class' })).toBeVisible();
}

export async function issueAccount(page: Page, account: Account): Promise<void> {
  await openSection(page, 'Staff accounts');
  await page.getByRole('link', { name: 'Issue account' }).click();
  await page.getByLabel('Name', { exact: true }).fill(account.name);
  await page.getByLabel('Username').fill(account.username);
  await page.getByLabel('Password').fill(account.password);
  await page.getByRole('button', { name: 'Issue account' }).click();
  await expect(page.getByRole('link', { name: account.name })).toBeVisible();
}

export async function disableAccount(page: Page, name: string): Promise<void> {
  await openSection(page, 'Staff accounts');
  await page.getByRole('link', { name }).click();
  await page.getByRole('button', { name: 'Disable account' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Disable account' }).click();
}
