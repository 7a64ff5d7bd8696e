// What a user does in the app's screens.
import { expect } from '@playwright/test';
import { getButton, getTextbox } from './controls.js';

export function createAppActions({ page, mailbox }) {
  return {
    /** Starts on Sign In, and enters the code that arrives in the mailbox. */
    async signIn(email) {
      const codeField = getTextbox(page, 'Six-digit code').first();
      await getTextbox(page, 'E-mail').fill(email);
      await getButton(page, 'Send code').click();
      await expect(codeField).toBeVisible();
      await codeField.fill(mailbox.getSignInCode(email));
      await expect(codeField).toBeHidden();
    },

    /** Starts on Projects and ends on Project Detail. */
    async createProject({ title, customerName }) {
      await getButton(page, 'New project').first().click();
      await getTextbox(page, 'Job title').fill(title);
      await getTextbox(page, 'Customer').fill(customerName);
      await getButton(page, 'Create project').click();
      await expect(getButton(page, 'Capture')).toBeVisible();
    },

    /** Starts on Projects and ends on Project Detail. */
    async openProject(title) {
      await page.getByRole('button', { name: `${title}, ` }).click();
      await expect(getButton(page, 'Project actions')).toBeVisible();
    },

    /** Starts and ends on Project Detail. `stage` is a label, such as 'Before'. */
    async takePhotos(photoCount, { stage } = {}) {
      await getButton(page, 'Capture').click();
      if (stage) await page.getByRole('radio', { name: stage, exact: true }).click();
      for (let savedCount = 1; savedCount <= photoCount; savedCount += 1) {
        await getButton(page, 'Take photo').click();
        await expect(page.getByText(`${savedCount} saved`, { exact: true })).toBeVisible();
      }
      await getButton(page, 'Done').click();
      await expect(getButton(page, 'Capture')).toBeVisible();
    },
  };
}
