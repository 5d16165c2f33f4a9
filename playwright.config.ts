import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './scripts/chromiumPath';

const PHONE_VIEWPORT = { width: 390, height: 844 };

export function buildWebServer(command: string, port: number) {
  return {
    command: `${command} --port ${port}`,
    url: `http://localhost:${port}`,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
    },
  };
}

const webServer = buildWebServer('npm run dev -- --localhost', 8093);

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  // The first test of a run also waits for Metro to build the bundle.
  timeout: 420_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: webServer.url,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    screenshot: 'only-on-failure',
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
  webServer,
});
