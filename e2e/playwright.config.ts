// The journeys run against `npm run dev`, where React reports its warnings. The
// axe scan loads many more pages, so it uses the faster production build.

import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './chromium';

const port = process.env.E2E_PORT ?? '5199';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  // The first page load also bundles the dependencies.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 60_000,
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    command: `npm run dev -- --port ${port} --strictPort`,
    cwd: '..',
    url: baseURL,
    timeout: 180_000,
  },
});
