// From a closure to the map, and the map's clusters.

import { expect } from '@playwright/test';
import { openPreview, waitUntilIdle } from '../support/previewPage';
import { getControl, openTab, press, runSteps } from '../support/steps';
import { test } from '../support/test';

test('a closure opens its details, then the map with it selected', async ({
  page,
}) => {
  await openPreview(page);
  await runSteps(page, [
    openTab('Closures'),
    press(/^Langside St,/),
    press('Show on map'),
  ]);

  await expect(getControl(page, 'Map', 'tab')).toHaveAttribute(
    'aria-selected',
    'true'
  );
  await expect(getControl(page, /^Langside St/, 'dialog')).toBeVisible();
});

test('pressing a cluster zooms in until it splits', async ({ page }) => {
  await openPreview(page);
  await runSteps(page, [openTab('Map'), waitUntilIdle]);
  await expect(getControl(page, /^Carlton St,/)).toBeHidden();

  await getControl(page, 'Group of 4 pins').click();

  await expect(getControl(page, 'Group of 4 pins')).toBeHidden();
  await expect(getControl(page, /^Carlton St,/)).toBeVisible();
});
