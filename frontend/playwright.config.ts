import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { API_URL, APP_PORT, APP_URL, SERVER_ENVIRONMENT } from './e2e/support/environment';

const SERVER_START_TIMEOUT_MS = 300_000;

function findChromium(): string {
  return execSync(
    'command -v chromium || command -v chromium-browser || command -v google-chrome || ' +
      '{ echo "No Chromium on PATH. Set CHROMIUM_PATH to its executable." >&2; exit 1; }',
    { encoding: 'utf8' },
  ).trim();
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  webServer: [
    {
      name: 'server',
      command: 'poetry -C ../backend run python -m dev --reset',
      env: SERVER_ENVIRONMENT,
      url: `${API_URL}/health`,
      timeout: SERVER_START_TIMEOUT_MS,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
    },
    {
      name: 'app',
      command: `npx expo export --platform web --no-minify && npx expo serve --port ${APP_PORT}`,
      cwd: 'dev',
      env: { EXPO_OFFLINE: '1' },
      url: APP_URL,
      timeout: SERVER_START_TIMEOUT_MS,
    },
  ],
});
