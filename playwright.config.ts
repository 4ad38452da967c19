import { defineConfig } from '@playwright/test';
import which from 'which';

// Not the ports of `npm run dev`, so that both can run at once.
const API_PORT = process.env.E2E_API_PORT ?? '8100';
const APP_PORT = process.env.E2E_APP_PORT ?? '8181';
const sharedServerOptions = {
  env: { API_PORT, APP_PORT, API_HOST: '127.0.0.1' },
  reuseExistingServer: !process.env.CI,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  timeout: 600_000,
} as const;

export default defineConfig({
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.screens.ts', timeout: 300_000 },
  ],
  webServer: [
    {
      ...sharedServerOptions,
      command: 'npm run dev:server -- --temporary-database',
      url: `http://127.0.0.1:${API_PORT}/health`,
    },
    {
      ...sharedServerOptions,
      command: 'npm run dev:app',
      // Waiting for the bundle keeps Metro's first build out of the first test's timeout.
      url: `http://localhost:${APP_PORT}/index.ts.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
    },
  ],
});
