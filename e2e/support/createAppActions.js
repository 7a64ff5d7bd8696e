// What a user does in the app's screens.
import { expect } from '@playwright/test';

export function createAppActions({ page, mailbox }) {
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  const getTextbox = (name) => page.getByRole('textbox', { name, exact: true });

  return {
    /** Starts on Sign In, and enters the code that arrives in the mailbox. */
    async signIn(email) {
      const codeField = getTextbox('Six-digit code').first();
      await getTextbox('E-mail').fill(email);
      await getButton('Send code').click();
      await expect(codeField).toBeVisible();
      await codeField.fill(mailbox.getSignInCode(email));
      await expect(codeField).toBeHidden();
    },

    /** Starts on Projects and ends on Project Detail. */
    async createProject({ title, customerName }) {
      await getButton('New project').first().click();
      await getTextbox('Job title').fill(title);
      await getTextbox('Customer').fill(customerName);
      await getButton('Create project').click();
      await expect(getButton('Capture')).toBeVisible();
    },

    /** Starts on Projects and ends on Project Detail. */
    async openProject(title) {
      await page.getByRole('button', { name: `${title}, ` }).click();
      await expect(getButton('Project actions')).toBeVisible();
    },

    /** Starts and ends on Project Detail. `stage` is a label, such as 'Before'. */
    async takePhotos(photoCount, { stage } = {}) {
      await getButton('Capture').click();
      if (stage) await page.getByRole('radio', { name: stage, exact: true }).click();
      for (let savedCount = 1; savedCount <= photoCount; savedCount += 1) {
        await getButton('Take photo').click();
        await expect(page.getByText(`${savedCount} saved`, { exact: true })).toBeVisible();
      }
      await getButton('Done').click();
      await expect(getButton('Capture')).toBeVisible();
    },
  };
}
