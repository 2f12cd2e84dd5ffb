import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n, type Language } from '../../../src/i18n';
import { test as base, expect } from '../../support/fixtures';
import { SAMPLES, type Sample } from './samples';

export { expect };

const APP_VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
// The next page loads at the last size, and on a phone the navigation scrolls to its current link on load.
const CONSOLE_VIEWPORTS = [
  { width: 1280, height: 800 },
  { width: 390, height: 844 },
];

/** Retakes the screenshot until two in a row are equal, which shows that the layout has settled. */
async function saveStableScreenshot(page: Page, path: string, fullPage: boolean) {
  let previousImage: Buffer | undefined;
  await expect
    .poll(async () => {
      const image = await page.screenshot({ path, fullPage, animations: 'disabled' });
      const isStable = previousImage?.equals(image);
      previousImage = image;
      return isStable;
    })
    .toBe(true);
}

type Fixtures = {
  language: Language;
  t: TFunction;
  sample: Sample;
  /** Waits for `subject`, an element or its text, and saves the app at both phone sizes. */
  capture: (name: string, subject: Locator | string) => Promise<void>;
  /** Saves the whole console page at phone and desktop width. */
  captureConsole: (name: string) => Promise<void>;
};

export const test = base.extend<Fixtures>({
  page: ({ page, pageErrors }, use) => {
    page.on('console', (message) => message.type() === 'warning' && pageErrors.push(message.text()));
    return use(page);
  },
  language: ({}, use, testInfo) => use(testInfo.project.name as Language),
  t: ({ language }, use) => use(i18n.getFixedT(language)),
  sample: ({ language }, use) => use(SAMPLES[language]),
  capture: ({ page, language }, use) =>
    use(async (name, subject) => {
      const matches = typeof subject === 'string' ? page.getByText(subject) : subject;
      const element = matches.filter({ visible: true }).first();
      await expect(element).toBeVisible();
      for (const { width, height } of APP_VIEWPORTS) {
        await page.setViewportSize({ width, height });
        // Unlike `scrollIntoViewIfNeeded`, this does not wait for a toast that has just hidden.
        await element.evaluateAll(([node]) => node?.scrollIntoView({ block: 'nearest' }));
        await saveStableScreenshot(page, `screenshots/${language}/app-${width}/${name}.png`, false);
      }
      await page.setViewportSize(APP_VIEWPORTS[0]);
    }),
  captureConsole: ({ page, language }, use) =>
    use(async (name) => {
      await page.waitForLoadState();
      for (const { width, height } of CONSOLE_VIEWPORTS) {
        await page.setViewportSize({ width, height });
        await saveStableScreenshot(page, `screenshots/${language}/console-${width}/${name}.png`, true);
      }
    }),
});
