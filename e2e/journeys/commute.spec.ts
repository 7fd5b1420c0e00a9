// From a new place to a scanned commute, and the Trip Planner.

import { expect } from '@playwright/test';
import { openPreview } from '../support/previewPage';
import {
  getControl,
  getText,
  openTab,
  press,
  runSteps,
  type Step,
  typeText,
} from '../support/steps';
import { test } from '../support/test';

function addPlace(address: string, label: string): Step[] {
  return [
    press('Add a place'),
    typeText('Search for a place', address),
    press(new RegExp(`^${address},`)),
    typeText('Name', label),
    press('Save'),
  ];
}

test('a commute between two new places reports the closure on its route', async ({
  page,
}) => {
  await openPreview(page, 'profile=onboarded');
  await runSteps(page, [
    openTab('Commute'),
    press('Add a commute'),
    press(/^From: /),
    ...addPlace('204 Langside St', 'Flat'),
    press(/^To: /),
    ...addPlace('698 Langside St', 'Studio'),
    press('Cycling', 'radio'),
    typeText('Name', 'Rehearsal'),
    press('Save commute'),
  ]);

  await expect(
    getControl(page, /^Rehearsal, Cycling · Flat to Studio/)
  ).toBeVisible();
  await expect(getControl(page, /^Langside St, On route/)).toBeVisible();
});

test('the Trip Planner lists the steps to a saved place', async ({ page }) => {
  await openPreview(page, 'mode=transit');
  await runSteps(page, [
    press('Plan a trip'),
    press('Where to?'),
    press(/^Campus/),
  ]);

  await expect(getControl(page, 'To: Campus')).toBeVisible();
  await expect(getText(page, /^Ride \w+ to /)).toBeVisible();
});
