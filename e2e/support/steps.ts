// A user's actions in the preview, by role and accessible name.

import type { Locator, Page } from '@playwright/test';

export type Step = (page: Page) => Promise<void>;

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

export async function runSteps(page: Page, steps: Step[]): Promise<void> {
  for (const step of steps) {
    await step(page);
  }
}

/** Returns the first match outside the panel. A string matches the whole name. */
export function getControl(
  page: Page,
  name: Name,
  role: Role = 'button'
): Locator {
  return page.getByRole('main').getByRole(role, { name, exact: true }).first();
}

/** Returns the first match on the screen that is showing. */
export function getText(page: Page, text: Name): Locator {
  // Inactive tabs stay in the document, behind the active one.
  const shownElements = page.locator('main :not([aria-hidden="true"] *)');
  return page
    .getByText(text, { exact: true })
    .and(shownElements)
    .filter({ visible: true })
    .first();
}

export function press(name: Name, role?: Role): Step {
  return page => getControl(page, name, role).click();
}

export function openTab(name: string): Step {
  return press(name, 'tab');
}

export function typeText(label: Name, text: string): Step {
  return page =>
    getControl(page, label, 'textbox')
      .or(getControl(page, label, 'searchbox'))
      .fill(text);
}

/** Works at phone width too, where the panel is hidden. */
export function pressInPanel(name: Name): Step {
  return page =>
    page
      .locator('aside')
      .getByRole('button', { name, exact: true, includeHidden: true })
      .dispatchEvent('click');
}

export function selectInPanel(label: string, value: string): Step {
  return async page => {
    const select = page.locator('aside').getByLabel(label);
    await select.selectOption(value, { force: true });
  };
}
