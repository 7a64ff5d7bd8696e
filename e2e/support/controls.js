// Finds and operates controls by role and label, on any screen.
import { expect } from '@playwright/test';

export const LONG_PRESS = { delay: 800 };

/** `scope` is a page or a locator. A string `name` must match exactly. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getTextbox(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function pressSheetButton(page, name) {
  return getButton(page.getByRole('dialog'), name).click();
}

export async function chooseMenuAction(page, menuName, actionName) {
  await getButton(page, menuName).click();
  await pressSheetButton(page, actionName);
}

/** `textByLabel` maps the label of each field to its text. */
export async function fillFields(page, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await getTextbox(page, label).fill(text);
}

export function waitForText(page, text) {
  return expect(page.getByText(text).filter({ visible: true })).toBeVisible();
}
