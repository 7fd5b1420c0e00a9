// `npm run screenshots -- [--only <regex>] [--variant <name>]... [--list]`
// captures the states of e2e/states into build/screenshots.

import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { type Browser, chromium } from '@playwright/test';
import times from 'lodash-es/times';
import { getLaunchOptions } from '../chromium';
import { ALL_STATES } from '../states/allStates';
import type { ScreenState } from '../states/screenState';
import { servePreviewBuild } from '../support/servePreviewBuild';
import { captureState, type Screenshot } from './captureState';
import { type Variant, VARIANTS } from './variants';
import { writeContactSheets } from './writeContactSheets';

const OUTPUT_DIRECTORY = 'build/screenshots';
const PAGE_COUNT = Math.min(os.availableParallelism(), 3);
const STEP_TIMEOUT_MS = 60_000;

/** Reports a state that cannot be reached, and continues with the others. */
async function captureStates(
  browser: Browser,
  baseURL: string,
  states: ScreenState[],
  variants: Variant[]
): Promise<Screenshot[]> {
  const queue = [...states];
  const screenshotsByState = new Map<ScreenState, Screenshot[]>();

  async function drainQueue(): Promise<void> {
    const page = await browser.newPage({ baseURL, reducedMotion: 'reduce' });
    page.setDefaultTimeout(STEP_TIMEOUT_MS);
    for (let state = queue.shift(); state; state = queue.shift()) {
      try {
        screenshotsByState.set(
          state,
          await captureState(page, state, variants, OUTPUT_DIRECTORY)
        );
        console.log(state.name);
      } catch (error) {
        console.error(`${state.name} failed: ${(error as Error).message}`);
        process.exitCode = 1;
      }
    }
    await page.close();
  }

  await Promise.all(times(PAGE_COUNT, drainQueue));
  return states.flatMap(state => screenshotsByState.get(state) ?? []);
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      only: { type: 'string', default: '' },
      variant: { type: 'string', multiple: true },
      list: { type: 'boolean' },
    },
  });
  const states = ALL_STATES.filter(({ name }) =>
    new RegExp(values.only).test(name)
  );
  const variants = VARIANTS.filter(
    ({ name }) => values.variant?.includes(name) ?? true
  );
  if (states.length === 0) {
    throw new Error(`--only ${values.only} matches no state; see --list`);
  }
  if (variants.length < (values.variant?.length ?? 0)) {
    throw new Error(
      `--variant must be one of ${VARIANTS.map(({ name }) => name).join(', ')}`
    );
  }
  if (values.list) {
    console.log(states.map(({ name }) => name).join('\n'));
    return;
  }

  const browser = await chromium.launch(getLaunchOptions());
  const server = await servePreviewBuild();
  const screenshots = await captureStates(
    browser,
    server.baseURL,
    states,
    variants
  );
  const sheetDirectory = path.join(OUTPUT_DIRECTORY, 'sheets');
  const sheetCount = await writeContactSheets(
    await browser.newPage(),
    screenshots,
    sheetDirectory
  );
  await Promise.all([browser.close(), server.close()]);
  console.log(
    `Wrote ${screenshots.length} screenshots to ${OUTPUT_DIRECTORY} and ${sheetCount} contact sheets to ${sheetDirectory}`
  );
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
