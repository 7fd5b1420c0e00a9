// What survives a relaunch, and what "Delete all" removes.

import { expect } from '@playwright/test';
import { openPreview, reloadPreview } from '../support/previewPage';
import { getControl, press, runSteps, typeText } from '../support/steps';
import { test } from '../support/test';

test('a new place survives a reload', async ({ page }) => {
  await openPreview(page);
  await runSteps(page, [
    press('Places'),
    press('Search to add a place'),
    typeText('Search for a place', 'the forks'),
    press(/^The Forks/),
    typeText('Name', 'Market'),
    press('Save'),
  ]);
  await expect(getControl(page, /^Market,/)).toBeVisible();

  await reloadPreview(page);
  await getControl(page, 'Places').click();

  await expect(getControl(page, /^Market,/)).toBeVisible();
});

test('after Delete all, a reload starts at Onboarding with no places', async ({
  page,
}) => {
  await openPreview(page);
  await runSteps(page, [press('Settings'), press('Delete all my data')]);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete all' })
    .click();
  await expect(getControl(page, 'Get started')).toBeVisible();

  await reloadPreview(page);
  await runSteps(page, [
    press('Get started'),
    press('Continue'),
    press('Not now'),
    press('Not now'),
    press('Not now'),
    press('Places'),
  ]);

  await expect(getControl(page, /^Set your home/)).toBeVisible();
  await expect(getControl(page, /^Campus,/)).toBeHidden();
});
