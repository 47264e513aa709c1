import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';
import { STACK_ENVIRONMENT, STACK_URLS } from './e2e/support/stack';
import { LANGUAGES } from './src/domain/language';

const VITE_OPTIONS = '--config dev/preview/vite.config.mts --logLevel error';
const SERVER_OPTIONS = {
  reuseExistingServer: !process.env.CI,
  timeout: 600_000,
  gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
} as const;

export const PREVIEW_SERVER = {
  command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS}`,
  env: STACK_ENVIRONMENT,
  url: STACK_URLS.preview,
  ...SERVER_OPTIONS,
};

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Flows share one fake model, whose faults and received requests are global.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: STACK_URLS.preview,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Paris',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows', use: { locale: 'en' } },
    { name: 'benchmark', testDir: 'benchmarks/app', use: { locale: 'en' } },
    ...LANGUAGES.map(language => ({
      name: `screenshots-${language}`,
      testDir: 'e2e/screenshots',
      timeout: 600_000,
      use: { locale: language, contextOptions: { reducedMotion: 'reduce' as const } },
    })),
  ],
  webServer: [
    { command: 'npm run -s start:test-stack', url: `${STACK_URLS.api}/ready`, ...SERVER_OPTIONS },
    PREVIEW_SERVER,
  ],
});
