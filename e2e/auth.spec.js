import { DAY_MS } from '@workmark/domain';
import { getWrongCode, inviteToSecondCompany, openSettings, requestCode } from './support/accountSteps.js';
import { getButton, getTextbox, pressSheetButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { startSync } from './support/syncSteps.js';

const EMAIL = 'sam@acme.example';

async function submitWrongCodes(page, code, attemptCount) {
  const firstCell = getTextbox(page, 'Six-digit code').first();
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await Promise.all([page.waitForResponse('**/auth/verify'), firstCell.fill(getWrongCode(code))]);
    await expect(firstCell).toHaveValue(/^\s*$/);
  }
}

test('acceptance 1: a new workspace opens on empty Projects with the user as Owner', async ({ device, page }) => {
  await device.open();
  await device.signIn(EMAIL);

  await getTextbox(page, 'Company name').fill('Acme Electrical');
  await getTextbox(page, 'Your name (optional)').fill('Sam Taylor');
  await getButton(page, 'Create company').click();
  await getButton(page, 'Skip').click();

  await expect(page.getByText('No projects yet – create your first job.')).toBeVisible();
  await openSettings(page);
  await expect(getButton(page, 'Sam Taylor, Acme Electrical, Owner')).toBeVisible();
});

test('signs in with a code that is typed digit by digit and corrected', async ({ backend, device, page }) => {
  await requestCode(device, ' Sam@Acme.example ');

  await getTextbox(page, 'Six-digit code').last().click();
  await page.keyboard.press('Backspace');
  await page.keyboard.type('7');
  await page.keyboard.press('Backspace');
  await page.keyboard.type(backend.mailbox.getSignInCode(EMAIL));

  await expect(page.getByRole('heading', { name: 'Set up your company' })).toBeVisible();
});

test('says that a code has expired', async ({ backend, device, page }) => {
  await requestCode(device, EMAIL);
  backend.server.clock.advance(11 * 60_000);

  await getTextbox(page, 'Six-digit code').first().fill(backend.mailbox.getSignInCode(EMAIL));

  await expect(page.getByText('That code has expired. Ask for a new one.')).toBeVisible();
});

test('needs a new code after five wrong tries', async ({ backend, device, page }) => {
  await requestCode(device, EMAIL);
  const firstCell = getTextbox(page, 'Six-digit code').first();
  await submitWrongCodes(page, backend.mailbox.getSignInCode(EMAIL), 5);

  await firstCell.fill(backend.mailbox.getSignInCode(EMAIL));
  await expect(page.getByText('Too many wrong tries. Ask for a new code.')).toBeVisible();
  await getButton(page, 'Send a new code').click();
  await expect(page.getByText('New code sent')).toBeVisible();
  await firstCell.fill(backend.mailbox.getSignInCode(EMAIL));

  await expect(page.getByRole('heading', { name: 'Set up your company' })).toBeVisible();
});

test('keeps the typed e-mail when the server is unreachable', async ({ device, page }) => {
  await device.open();
  device.setFaults({ isOffline: true });

  await getTextbox(page, 'E-mail').fill(EMAIL);
  await getButton(page, 'Send code').click();

  await expect(page.getByText("Can't reach the server, try again")).toBeVisible();
  await expect(getTextbox(page, 'E-mail')).toHaveValue(EMAIL);
});

test('returns to Sign In with the e-mail filled in when the session expires', async ({ backend, device, page }) => {
  await device.startSignedIn();

  backend.server.clock.advance(91 * DAY_MS);
  await startSync(page);

  await expect(page.getByText('Please sign in again')).toBeVisible();
  await expect(getTextbox(page, 'E-mail')).toHaveValue(EMAIL);
});

test('leaves a company that was joined by mistake from the welcome sheet', async ({ backend, device, page }) => {
  await inviteToSecondCompany(backend, EMAIL);
  await device.openSignedIn(EMAIL);

  await pressSheetButton(page, "This isn't my company");

  await expect(page.getByRole('heading', { name: 'Set up your company' })).toBeVisible();
});
