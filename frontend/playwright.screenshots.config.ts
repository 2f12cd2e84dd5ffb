import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

// Saves every screen and state of the app and of the console to screenshots/<language>/<size>/.
export default defineConfig({
  ...baseConfig,
  testMatch: '*.capture.ts',
  timeout: 180_000,
  use: { ...baseConfig.use, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'en', use: { locale: 'en-US' } },
    { name: 'ko', use: { locale: 'ko-KR' } },
  ],
});
