// Opens the preview in a page, and waits for the app to finish rendering.

import type { Page } from '@playwright/test';

const DEFAULT_QUERY = 'profile=resident&city=demo&latency=0';
const IDLE_DURATION_MS = 200;
const IDLE_FRAME_COUNT = 5;
const IDLE_TIMEOUT_MS = 30_000;

/** The settings of docs/preview.md in `query` override DEFAULT_QUERY. */
export async function openPreview(page: Page, query = ''): Promise<void> {
  const settings = Object.fromEntries(
    new URLSearchParams(`${DEFAULT_QUERY}&${query}`)
  );
  await page.goto(`/?${new URLSearchParams(settings)}`);
  await page.getByRole('main').getByRole('button').first().waitFor();
}

/** Loads the page again with its stored data, and `query` added to its settings. */
export async function reloadPreview(page: Page, query = ''): Promise<void> {
  await waitUntilIdle(page);
  // IndexedDB runs a read after the pending writes, which unloading would abort.
  await page.evaluate(
    () =>
      new Promise(resolve => {
        const request = indexedDB.open('keyval-store');
        request.onsuccess = () => {
          const transaction = request.result.transaction('keyval');
          transaction.objectStore('keyval').count().onsuccess = resolve;
        };
      })
  );
  await page.goto(`${page.url()}&${query}`);
  await page.getByRole('main').getByRole('button').first().waitFor();
}

/** Resolves once fonts and images have loaded and the DOM stops changing. */
export async function waitUntilIdle(page: Page): Promise<void> {
  await page.evaluate(
    async ([idleDurationMs, idleFrameCount, timeoutMs]) => {
      const startTime = performance.now();
      let changeTime = startTime;
      let frameCount = 0;
      const observer = new MutationObserver(() => {
        changeTime = performance.now();
        frameCount = 0;
      });
      observer.observe(document.querySelector('main') as HTMLElement, {
        attributes: true,
        characterData: true,
        childList: true,
        subtree: true,
      });
      while (
        frameCount < idleFrameCount ||
        performance.now() - changeTime < idleDurationMs ||
        document.fonts.status === 'loading' ||
        [...document.images].some(image => !image.complete)
      ) {
        if (performance.now() - startTime > timeoutMs) {
          throw new Error(`The DOM is still changing after ${timeoutMs} ms`);
        }
        await new Promise(requestAnimationFrame);
        frameCount += 1;
      }
      observer.disconnect();
    },
    [IDLE_DURATION_MS, IDLE_FRAME_COUNT, IDLE_TIMEOUT_MS] as const
  );
}
