import { type BrowserContext, test as base, expect, type Page } from '@playwright/test';

import type { TestAcademy, Username } from './academy';
import { API_URL } from './environment';

export { expect };

const TAB_NAMES = ['Home', 'Compose', 'Schedule', 'History', 'Settings'] as const;

// Chromium itself logs every failed request, including those that a test provokes.
const NETWORK_LOG_PATTERN = /^Failed to load resource|^WebSocket connection to/;

async function prepareContext(context: BrowserContext, errors: string[]) {
  await context.addInitScript((apiUrl) => Object.assign(window, { apiUrl }), API_URL);
  context.on('weberror', (error) => errors.push(String(error.error().stack)));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
      errors.push(message.text());
    }
  });
}

type Fixtures = {
  /** Uncaught exceptions and console errors, any of which fails the test. */
  pageErrors: string[];
  /** A second phone, with its own storage. */
  secondPage: Page;
};

export const test = base.extend<Fixtures>({
  pageErrors: async ({}, use) => {
    const errors: string[] = [];
    await use(errors);
    expect(errors).toEqual([]);
  },
  context: async ({ context, pageErrors }, use) => {
    await prepareContext(context, pageErrors);
    await use(context);
  },
  secondPage: async ({ browser, pageErrors }, use) => {
    const context = await browser.newContext();
    await prepareContext(context, pageErrors);
    await use(await context.newPage());
    await context.close();
  },
});

/** Fills in and submits the Sign-in screen, in either language. */
export async function submitSignInForm(
  page: Page,
  academy: Pick<TestAcademy, 'code' | 'password'>,
  username: string,
) {
  await page.getByLabel(/^(Academy code|학원 코드)$/).fill(academy.code);
  await page.getByLabel(/^(Username|아이디)$/).fill(username);
  await page.getByLabel(/^(Password|비밀번호)$/).fill(academy.password);
  await page.getByRole('button', { name: /^(Sign in|로그인)$/ }).click();
}

/** Finds a tab by its position, so that it works in either language. */
export function getTab(page: Page, name: (typeof TAB_NAMES)[number]) {
  return page.getByRole('tablist').last().getByRole('tab').nth(TAB_NAMES.indexOf(name));
}

export async function openTab(page: Page, name: (typeof TAB_NAMES)[number]) {
  await getTab(page, name).click();
}

/** Launches the app and signs in, which opens Home. */
export async function signIn(
  page: Page,
  academy: Pick<TestAcademy, 'code' | 'password'>,
  username: Username = 'staff',
) {
  await page.goto('/');
  await submitSignInForm(page, academy, username);
  await expect(getTab(page, 'Home')).toBeVisible();
}
