import { defineConfig } from '@playwright/test';

import baseConfig, { buildWebServer } from './playwright.config';

// The dev entry is exported, because React's development mode is several times slower.
const webServer = buildWebServer(
  'npx expo export dev --platform web && npx expo serve dev/dist',
  8094,
);

export default defineConfig({
  ...baseConfig,
  use: { ...baseConfig.use, baseURL: webServer.url },
  projects: [{ name: 'benchmarks', testDir: 'e2e/benchmarks' }],
  webServer,
});
