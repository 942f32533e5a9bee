import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { chromiumLaunchOptions } from './scripts/chromium.mjs';
import { addressOf } from './scripts/web-server.mjs';

const port = Number(process.env.TEST_PORT ?? 24818);
const { executablePath, args } = chromiumLaunchOptions();

export default defineConfig({
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: Math.max(2, Math.min(4, availableParallelism() - 1)),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  webServer: { command: `node scripts/serve-for-tests.mjs ${port}`, port },
  use: {
    baseURL: addressOf(port),
    // An emulated GPU costs a tenth of the run.
    launchOptions: { executablePath, args: [...args, '--disable-gpu'] },
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    locale: 'en-AU',
    // Each new context would otherwise copy the whole app into its cache.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'phone', testDir: 'e2e', testIgnore: ['**/e2e/samples/**', '**/e2e/exports/**'] },
    { name: 'samples', testDir: 'e2e/samples' },
    { name: 'exports', testDir: 'e2e/exports' },
  ],
});
