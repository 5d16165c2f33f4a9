import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './scripts/chromiumPath';

const PORT = 8093;
const PHONE_VIEWPORT = { width: 390, height: 844 };

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/flows' },
    { name: 'screenshots-light-en', testDir: 'e2e/screenshots' },
    {
      name: 'screenshots-dark-fr',
      testDir: 'e2e/screenshots',
      use: { locale: 'fr-FR', colorScheme: 'dark' },
    },
    {
      name: 'screenshots-small-fr',
      testDir: 'e2e/screenshots',
      grep: /@main/,
      use: { locale: 'fr-FR', viewport: { width: 320, height: 568 } },
    },
    {
      name: 'screenshots-tablet-fr',
      testDir: 'e2e/screenshots',
      grep: /@main/,
      use: { locale: 'fr-FR', viewport: { width: 820, height: 1180 } },
    },
  ],
  webServer: {
    command: `npm run dev -- --localhost --port ${PORT}`,
    url: `http://localhost:${PORT}`,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
    },
  },
});
