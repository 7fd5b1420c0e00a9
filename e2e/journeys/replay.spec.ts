// The preview replaying a directory of captured feed bodies.

import fs from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { buildClosureRow } from '../../dev/fixtures/closureRow';
import { openPreview } from '../support/previewPage';
import { servePreviewBuild } from '../support/servePreviewBuild';
import { getControl, getText } from '../support/steps';
import { test } from '../support/test';

const CAPTURED_AT = '2026-10-06T09:30:00-05:00';

const CLOSURE_ROW = buildClosureRow(Date.parse(CAPTURED_AT), {
  id: 1,
  street: 'Captured St',
  line: [
    [-97.155, 49.886],
    [-97.154, 49.886],
  ],
});

function writeCapture(directory: string): void {
  const files = {
    'capture.json': { capturedAt: CAPTURED_AT },
    'city-closures.json': [CLOSURE_ROW],
  };
  fs.mkdirSync(directory, { recursive: true });
  for (const [fileName, body] of Object.entries(files)) {
    fs.writeFileSync(path.join(directory, fileName), JSON.stringify(body));
  }
}

const replayTest = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a pattern.
  async baseURL({}, runTest, testInfo) {
    const directory = testInfo.outputPath('capture');
    writeCapture(directory);
    process.env.FEED_CAPTURE_DIRECTORY = directory;
    const server = await servePreviewBuild();
    delete process.env.FEED_CAPTURE_DIRECTORY;
    await runTest(server.baseURL);
    await server.close();
  },
});

replayTest(
  'a capture replays its closures on its own date',
  async ({ page }) => {
    await openPreview(page);

    await expect(getText(page, /^Tuesday, October 6/)).toBeVisible();
    await expect(getControl(page, /^Captured St,/)).toBeVisible();
  }
);
