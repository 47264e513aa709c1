import { defineConfig } from '@playwright/test';

import baseConfig, { PREVIEW_SERVER } from './playwright.config';

/** These tests start and stop the server's processes themselves. */
export default defineConfig({
  ...baseConfig,
  outputDir: 'test-results/faults',
  projects: [{ name: 'faults', testDir: 'e2e/faults', use: { locale: 'en' } }],
  webServer: PREVIEW_SERVER,
});
