// Captures one state in each variant, over the screen's whole scroll length.

import path from 'node:path';
import type { Page } from '@playwright/test';
import { openState, type ScreenState } from '../states/screenState';
import { waitUntilIdle } from '../support/previewPage';
import type { Variant } from './variants';

/** Cuts off lists of hundreds of rows. */
const MAX_HEIGHT = 6000;

export interface Screenshot {
  stateName: string;
  variantName: string;
  filePath: string;
  width: number;
  height: number;
}

/** Returns the hidden height of the frontmost vertical scroll view. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight * 0.7);
    while (element && getComputedStyle(element).overflowY !== 'auto') {
      element = element.parentElement;
    }
    return element ? element.scrollHeight - element.clientHeight : 0;
  });
}

export async function captureState(
  page: Page,
  state: ScreenState,
  variants: Variant[],
  outputDirectory: string
): Promise<Screenshot[]> {
  const screenshots: Screenshot[] = [];
  let openLayoutKey = '';
  let height = 0;
  for (const { name, colorScheme, textScale, viewport } of variants) {
    const { width } = viewport;
    await page.emulateMedia({ colorScheme });
    // Maps and sheets measure themselves once, so only a colour change reuses the page.
    const layoutKey = [width, textScale].join();
    if (layoutKey !== openLayoutKey) {
      await page.setViewportSize(viewport);
      await openState(page, state, `textScale=${textScale}`);
      height = Math.min(
        viewport.height + (await measureOverflow(page)),
        MAX_HEIGHT
      );
      await page.setViewportSize({ width, height });
      await page.mouse.move(0, 0);
      openLayoutKey = layoutKey;
    }
    await waitUntilIdle(page);
    const filePath = path.join(outputDirectory, name, `${state.name}.png`);
    await page.screenshot({ path: filePath });
    screenshots.push({
      stateName: state.name,
      variantName: name,
      filePath,
      width,
      height,
    });
  }
  return screenshots;
}
