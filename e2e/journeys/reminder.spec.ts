// A pickup reminder, from its switch to the tap on the notification.

import { expect } from '@playwright/test';
import { openPreview } from '../support/previewPage';
import {
  getControl,
  openTab,
  press,
  pressInPanel,
  runSteps,
} from '../support/steps';
import { test } from '../support/test';

// Wide enough to show the panel, which lists the reminders.
test.use({ viewport: { width: 1000, height: 900 } });

test('a reminder arrives the night before pickup and opens Collection', async ({
  page,
}) => {
  // Monday evening; the resident's pickup is on Wednesday.
  await openPreview(page, 'now=2027-01-11T19:30:00-05:00');
  await runSteps(page, [
    openTab('Collection'),
    press('The night before', 'switch'),
  ]);
  await expect(page.getByRole('complementary')).toContainText(
    'Tue, Jan 12 · 19:00: Garbage and recycling tomorrow'
  );

  await runSteps(page, [
    openTab('Today'),
    pressInPanel('+1 day'),
    pressInPanel(/^Delivered: /),
  ]);

  await expect(getControl(page, 'Collection', 'tab')).toHaveAttribute(
    'aria-selected',
    'true'
  );
  await expect(page.getByLabel(/^Next pickup: Tomorrow/)).toBeVisible();
});
