// An axe scan of every screen and sheet, and of the states with other controls.

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { STATES_BY_AREA } from './states/allStates';
import { openState, type ScreenState } from './states/screenState';
import { waitUntilIdle } from './support/previewPage';
import { test } from './support/test';

/** The omitted states repeat the components of these. */
const SCANNED_NAME_PATTERNS = [
  /^[^.]+$/,
  /^today\./,
  /\.(denied|empty|errors)$/,
  /^(closures|commute|map|trip-planner|weather)\.(loading|failed|blizzard)$/,
];

const STATE_TIMEOUT_MS = 60_000;

test.use({
  baseURL: process.env.PREVIEW_BUILD_URL,
  contextOptions: { reducedMotion: 'reduce' },
});

async function listSeriousFindings(builder: AxeBuilder): Promise<string[]> {
  const { violations } = await builder.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ failureSummary, html }) => `${id}: ${html}\n${failureSummary}`
      )
    );
}

function createScanner(page: Page): AxeBuilder {
  return (
    new AxeBuilder({ page })
      .options({ resultTypes: ['violations'] })
      // Skips a second page per scan, which only iframes need.
      .setLegacyMode()
      // react-native-web renders ScrollView as a div without a tab stop. A
      // phone's scroll view needs none to be scrolled by assistive technology.
      .disableRules('scrollable-region-focusable')
      // The preview's drawing of the system status bar is no part of the app.
      .exclude('.status-bar')
  );
}

/** Applies every rule in the light theme, and the contrast rule in the dark. */
async function scanState(page: Page, state: ScreenState): Promise<string[]> {
  await page.emulateMedia({ colorScheme: 'light' });
  await openState(page, state);
  const lightFindings = await listSeriousFindings(createScanner(page));

  await page.emulateMedia({ colorScheme: 'dark' });
  await waitUntilIdle(page);
  const darkFindings = await listSeriousFindings(
    createScanner(page).withRules('color-contrast')
  );
  return [...lightFindings, ...darkFindings];
}

// An area's states share one page, whose cache shortens each load.
for (const [area, states] of Object.entries(STATES_BY_AREA)) {
  test(`the ${area} screens have no serious axe finding`, async ({ page }) => {
    const scannedStates = states.filter(({ name }) =>
      SCANNED_NAME_PATTERNS.some(pattern => pattern.test(name))
    );
    test.setTimeout(scannedStates.length * STATE_TIMEOUT_MS);
    for (const state of scannedStates) {
      await test.step(state.name, async () => {
        expect.soft(await scanState(page, state), state.name).toEqual([]);
      });
    }
  });
}
