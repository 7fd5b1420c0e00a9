// From first launch to the briefing, and the briefing when feeds are unreachable.

import { expect } from '@playwright/test';
import { openPreview, reloadPreview } from '../support/previewPage';
import {
  getControl,
  getText,
  press,
  pressInPanel,
  runSteps,
  typeText,
} from '../support/steps';
import { test } from '../support/test';

test('a first launch leads to Today, with the parking ban of the chosen home', async ({
  page,
}) => {
  await openPreview(page, 'profile=new');
  await runSteps(page, [
    press('Get started'),
    press('Driving', 'radio'),
    press('Continue'),
    press('Use my location'),
    press('Find my address'),
    typeText('Home address', '204 langside'),
    press(/^204 Langside St,/),
    press('Continue'),
    press('Remind me'),
  ]);

  await expect(
    getControl(page, /^City Signal: Caution\. Zone G parking ban/)
  ).toBeVisible();
  await expect(getControl(page, /Wednesday, January 13/)).toBeVisible();
});

test('a failing closures feed prevents Clear, and the weather still loads', async ({
  page,
}) => {
  await openPreview(page, 'scenario=clear&fail=city-closures');

  await expect(getControl(page, /^City Signal: Can't confirm/)).toBeVisible();
  await expect(getControl(page, /^Weather: \d+ degrees/)).toBeVisible();
});

test('Refresh restores Clear once the feed recovers', async ({ page }) => {
  await openPreview(page, 'scenario=clear&fail=city-closures');
  await expect(getControl(page, /^City Signal: Can't confirm/)).toBeVisible();

  await runSteps(page, [pressInPanel('Fail none'), press('Refresh')]);

  await expect(getControl(page, /^City Signal: Clear/)).toBeVisible();
});

test('an offline launch shows the cached briefing and its age', async ({
  page,
}) => {
  await openPreview(page);
  await expect(getControl(page, /^Langside St,/)).toBeVisible();

  await reloadPreview(page, 'network=offline');

  await expect(
    getText(page, /^You're offline · showing updates from 07:1\d/)
  ).toBeVisible();
  await expect(getControl(page, /^Langside St,/)).toBeVisible();
});
