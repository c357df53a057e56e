import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromium } from './e2e/support/chromium';
import { STANDARD_PHONE } from './e2e/support/phones';

// Workers load this file again and inherit the id. Simultaneous runs get separate directories.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  preserveOutput: 'failures-only',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  globalSetup: './e2e/support/servePreview.ts',
  webServer: {
    name: 'API',
    command: 'poetry -P server run python -m dev.backend.e2e_server',
    // Playwright stores the named group in the environment, as E2E_API_URL.
    wait: { stdout: /API listening on (?<e2e_api_url>\S+)/ },
    gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
  },
  use: {
    viewport: STANDARD_PHONE.viewport,
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    colorScheme: 'dark',
    // Chromium treats a page that was loaded while offline as public, and the API is on loopback.
    permissions: ['local-network-access', 'clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: ['e2e/screenshots/**', 'e2e/benchmark/**'] },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'benchmark', testDir: 'e2e/benchmark', workers: 1, timeout: 600_000 },
  ],
});
