// Lays screenshots out side by side, with long screens cut into columns.

import fs from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import chunk from 'lodash-es/chunk';
import range from 'lodash-es/range';
import type { Screenshot } from './captureState';

const COLUMN_HEIGHT = 940;
const COLUMNS_PER_SHEET = 10;
const SHEET_WIDTH = 2010;

const STYLE = `<style>
  body { display: flex; flex-wrap: wrap; gap: 10px; margin: 10px; background: #777; }
  figure { margin: 0; width: 390px; color: white; font: bold 15px/22px sans-serif; }
  img { display: block; object-fit: cover; }
</style>`;

function buildColumns(screenshot: Screenshot): string[] {
  const { filePath, height, stateName, variantName, width } = screenshot;
  const source = `data:image/png;base64,${fs.readFileSync(filePath, 'base64')}`;
  const offsets = range(0, height, COLUMN_HEIGHT);
  return offsets.map(
    (offset, index) => `<figure>
      ${stateName} · ${variantName} · ${index + 1}/${offsets.length}
      <img src="${source}" width="${width}" height="${Math.min(COLUMN_HEIGHT, height - offset)}"
        style="object-position: 0 -${offset}px">
    </figure>`
  );
}

/** Replaces the sheets in `directory`, and returns how many it wrote. */
export async function writeContactSheets(
  page: Page,
  screenshots: Screenshot[],
  directory: string
): Promise<number> {
  fs.rmSync(directory, { recursive: true, force: true });
  const sheets = chunk(screenshots.flatMap(buildColumns), COLUMNS_PER_SHEET);
  await page.setViewportSize({ width: SHEET_WIDTH, height: 600 });
  for (const [index, columns] of sheets.entries()) {
    await page.setContent(STYLE + columns.join(''));
    const fileName = `${String(index + 1).padStart(3, '0')}.png`;
    await page.screenshot({
      path: path.join(directory, fileName),
      fullPage: true,
    });
  }
  return sheets.length;
}
