// Captures one state in each variant, over the screen's whole scroll length.

import path from 'node:path';
import type { ElementHandle, Page } from '@playwright/test';
import { openState, type ScreenState } from '../states/screenState';
import { waitUntilIdle } from '../support/previewPage';
import type { Variant } from './variants';

/** A longer screen gets a second picture, `<state>.end`, of its last part. */
const MAX_HEIGHT = 6000;

export interface Screenshot {
  stateName: string;
  variantName: string;
  filePath: string;
  width: number;
  height: number;
}

/** Returns the frontmost vertical scroll view, or else the document's root. */
function findScrollView(page: Page): Promise<ElementHandle<Element>> {
  return page.evaluateHandle(() => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight * 0.7);
    while (element && getComputedStyle(element).overflowY !== 'auto') {
      element = element.parentElement;
    }
    return element ?? document.documentElement;
  });
}

async function measureOverflow(page: Page): Promise<number> {
  const scrollView = await findScrollView(page);
  return scrollView.evaluate(view => view.scrollHeight - view.clientHeight);
}

async function scrollTo(page: Page, offset: number): Promise<void> {
  const scrollView = await findScrollView(page);
  await scrollView.evaluate((view, top) => (view.scrollTop = top), offset);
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

    const capturePicture = async (stateName: string): Promise<void> => {
      await waitUntilIdle(page);
      const filePath = path.join(outputDirectory, name, `${stateName}.png`);
      await page.screenshot({ path: filePath });
      screenshots.push({
        stateName,
        variantName: name,
        filePath,
        width,
        height,
      });
    };
    await capturePicture(state.name);
    if (height === MAX_HEIGHT) {
      await scrollTo(page, await measureOverflow(page));
      await capturePicture(`${state.name}.end`);
      await scrollTo(page, 0);
    }
  }
  return screenshots;
}
