import { DAY_MS } from '@workmark/domain';
import { getWrongCode, inviteToSecondCompany, requestCode } from '../../support/accountSteps.js';
import { getButton, getTextbox } from '../../support/controls.js';
import { removeEngineerWithPendingPhotos, startSync } from '../../support/syncSteps.js';
import { ALL_VARIANTS } from '../variants.js';

const EMAIL = 'sam@acme.example';

export const scenarios = [
  {
    name: 'sign-in-email',
    variants: ALL_VARIANTS,
    async run({ device, page }) {
      await device.open();
      await getTextbox(page, 'E-mail').fill(EMAIL);
      await getTextbox(page, 'E-mail').blur();
    },
  },
  {
    name: 'sign-in-offline',
    async run({ device, page }) {
      await device.open();
      await device.setSwitches({ isAirplaneMode: true });
      await getTextbox(page, 'E-mail').fill(EMAIL);
      await getButton(page, 'Send code').click();
      await page.getByText("Can't reach the server").waitFor();
    },
  },
  {
    name: 'sign-in-expired',
    async run({ backend, device, page }) {
      await device.startSignedIn();
      backend.server.clock.advance(91 * DAY_MS);
      await startSync(page);
      await page.getByText('Please sign in again').waitFor();
    },
  },
  {
    name: 'sign-in-code',
    variants: ALL_VARIANTS,
    async run({ device, page }) {
      await requestCode(device, EMAIL);
      await page.keyboard.type('482');
    },
  },
  {
    name: 'sign-in-code-resent',
    async run({ device, page }) {
      await requestCode(device, EMAIL);
      await getButton(page, 'Send a new code').click();
      await page.getByText('New code sent').waitFor();
    },
  },
  {
    name: 'sign-in-wrong-code',
    async run({ backend, device, page }) {
      await requestCode(device, EMAIL);
      await page.keyboard.type(getWrongCode(backend.mailbox.getSignInCode(EMAIL)));
      await page.getByText('That code isn’t right').waitFor();
    },
  },
  {
    name: 'workspace-setup-form',
    variants: ALL_VARIANTS,
    async run({ device, page }) {
      await device.openSignedIn(EMAIL);
      await getTextbox(page, 'Company name').fill('Acme Electrical');
    },
  },
  {
    name: 'workspace-setup-invited',
    async run({ backend, device, page }) {
      await device.openSignedIn(EMAIL);
      await inviteToSecondCompany(backend, EMAIL);
      await getButton(page, 'Check for invites').click();
      await getButton(page, 'Join Northgate Heating').waitFor();
    },
  },
  {
    name: 'session-welcome',
    variants: ['phone', 'tablet'],
    async run({ backend, device, page }) {
      await inviteToSecondCompany(backend, EMAIL);
      await device.openSignedIn(EMAIL);
      await getButton(page, 'Get started').waitFor();
    },
  },
  {
    name: 'session-removed',
    variants: ALL_VARIANTS,
    async run({ device, page }) {
      await removeEngineerWithPendingPhotos(device, 2);
      await getButton(page, 'Save photos').waitFor();
    },
  },
  {
    name: 'session-failed-start',
    async run({ device, page }) {
      await device.open();
      await getButton(page, 'Send code').waitFor();
      await page.evaluate(() => window.preview.services.session.state.setState({ status: 'failed' }));
      await getButton(page, 'Try again').waitFor();
    },
  },
  {
    name: 'session-render-error',
    async run({ device, page }) {
      device.allowConsoleError(/workspaceId/);
      await device.open();
      await getButton(page, 'Send code').waitFor();
      // A ready session without a workspace makes the navigator throw.
      await page.evaluate(() => window.preview.services.session.state.setState({ status: 'ready' }));
      await getButton(page, 'Back to Workmark').waitFor();
    },
  },
];
