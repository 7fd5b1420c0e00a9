// Runs the end-to-end tests against the preview that `npm run dev` serves.

import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './chromium';

const port = process.env.E2E_PORT ?? '5199';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  // The first page load also bundles the dependencies.
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    command: `npm run dev -- --port ${port} --strictPort`,
    cwd: '..',
    url: baseURL,
  },
});
