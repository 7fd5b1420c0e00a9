// One state of a screen, how to reach it, and the states that all feeds share.

import type { Page } from '@playwright/test';
import { openPreview, waitUntilIdle } from '../support/previewPage';
import {
  getControl,
  pressInPanel,
  runSteps,
  selectInPanel,
  type Step,
} from '../support/steps';

export interface ScreenState {
  /** `<screen>` for its ordinary content, otherwise `<screen>.<state>`. */
  name: string;
  /** Preview settings. The default is the resident on a winter morning. */
  query?: string;
  steps: Step[];
}

/** No request completes, so the skeletons stay. */
export const LOADING = 'latency=600000';

/** Data counts as current for a whole hour, so one step would not outdate it. */
const ADVANCE_TWO_HOURS = [pressInPanel('+1 hour'), pressInPanel('+1 hour')];

async function waitUntilLoaded(page: Page): Promise<void> {
  await waitUntilIdle(page);
  const busyElements = page
    .getByRole('progressbar', { name: /^(Loading|Planning)/ })
    .or(page.locator('main [aria-busy="true"]'));
  await busyElements.first().waitFor({ state: 'detached' });
}

async function refreshIfOffered(page: Page): Promise<void> {
  const button = getControl(page, /^Refresh/);
  if (await button.isVisible()) {
    await button.click();
  }
}

/** Returns a screen's content, loading, failed and offline states. */
export function buildFeedStates(
  name: string,
  steps: Step[],
  query = ''
): ScreenState[] {
  return [
    { name, query, steps },
    { name: `${name}.loading`, query: `${query}&${LOADING}`, steps },
    { name: `${name}.failed`, query: `${query}&fail=all`, steps },
    {
      name: `${name}.failed-cached`,
      query,
      steps: [
        ...steps,
        waitUntilLoaded,
        pressInPanel('Fail all'),
        ...ADVANCE_TWO_HOURS,
        refreshIfOffered,
      ],
    },
    { name: `${name}.offline`, query: `${query}&network=offline`, steps },
    {
      name: `${name}.offline-cached`,
      query,
      steps: [
        ...steps,
        waitUntilLoaded,
        selectInPanel('Network', 'offline'),
        ...ADVANCE_TWO_HOURS,
      ],
    },
  ];
}

export async function openState(
  page: Page,
  { query = '', steps }: ScreenState,
  extraQuery = ''
): Promise<void> {
  await openPreview(page, `${query}&${extraQuery}`);
  await runSteps(page, steps);
  if (!query.includes(LOADING)) {
    await waitUntilLoaded(page);
  }
  await waitUntilIdle(page);
}
