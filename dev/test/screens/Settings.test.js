import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { LIMITS } from '@workmark/domain';
import { markUploadFailed } from './support/markUploadFailed.js';
import { createMemberDevice, createOwnerDevice, renderApp } from './support/renderApp.js';
import { fillFields, findButton, pressButton } from './support/userActions.js';

describe('Settings', () => {
  it('hides Branding and Team from an engineer', async () => {
    const device = await createMemberDevice(await createOwnerDevice());

    await renderApp(device, { route: 'Settings' });

    expect(await screen.findByRole('button', { name: /^Storage/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Branding|Team)/ })).not.toBeOnTheScreen();
  });

  it("saves the user's name", async () => {
    await renderApp(await createOwnerDevice(), { route: 'Settings' });

    await pressButton(/^Add your name/);
    await fillFields({ 'Your name': 'Sam Carter' });
    await pressButton('Save');

    expect(await findButton(/^Sam Carter/)).toBeOnTheScreen();
  });

  it('renames the company', async () => {
    await renderApp(await createOwnerDevice(), { route: 'Settings' });

    await pressButton(/^Company name/);
    await fillFields({ 'Company name': 'Acme & Sons' });
    await pressButton('Save');

    expect(await findButton('Company name, Acme & Sons')).toBeOnTheScreen();
  });

  it('opens Workspace Setup after leaving the only company', async () => {
    await renderApp(await createMemberDevice(await createOwnerDevice()), { route: 'Settings' });

    await pressButton(/^Leave company/);
    await pressButton('Leave');

    expect(await screen.findByRole('heading', { name: 'Set up your company' })).toBeOnTheScreen();
  });

  it('says before a sign-out that an overlong caption has not uploaded', async () => {
    const device = await createOwnerDevice();
    const overlongText = 'x'.repeat(LIMITS.captionLength + 1);
    await device.getServices().store.setPreference('overlongCaptions', { [randomUUID()]: overlongText });
    await renderApp(device, { route: 'Settings' });

    await pressButton(/^Sign out/);

    expect(await screen.findByText(/^1 caption is too long to upload/)).toBeOnTheScreen();
  });

  it('declines an invite to a second company', async () => {
    const device = await createOwnerDevice();
    const otherOwner = await createOwnerDevice({ workspaceName: 'Northgate Heating' });
    const { email } = device.getSession().state.getState().user;
    await otherOwner.getServices().team.inviteMember({ email, role: 'engineer' });
    await renderApp(device, { route: 'Settings' });

    await pressButton('Decline Northgate Heating');
    await pressButton('Decline invite');

    await waitFor(() => expect(device.getSession().state.getState().memberships).toMatchObject([{ role: 'owner' }]));
  });

  it('applies the dark appearance', async () => {
    await renderApp(await createOwnerDevice(), { route: 'Settings' });

    await pressButton(/^Appearance/);
    await pressButton('Dark');

    await waitFor(() => expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#FFFFFF' }));
  });
});

describe('pending work of a former company', () => {
  const BANNER_TITLE = 'Not uploaded to Northgate Heating';

  /** Resolves to a device that left Northgate Heating with one pending photo, once Settings has dismissed its banner. */
  async function dismissBanner() {
    const formerOwnerDevice = await createOwnerDevice({ workspaceName: 'Northgate Heating' });
    const projectId = await formerOwnerDevice.createProject();
    await formerOwnerDevice.syncAll();
    const device = await createMemberDevice(formerOwnerDevice);
    device.controls.setAirplaneMode(true);
    const photoId = await device.capturePhoto(projectId);
    await markUploadFailed(device, photoId);
    device.controls.setAirplaneMode(false);
    await device.getSession().leaveWorkspace();
    await device.createWorkspace();
    await device.restart();
    await renderApp(device, { route: 'Settings' });
    await screen.findByText(BANNER_TITLE);
    await pressButton('Dismiss');
    await screen.findByText(/^Still here/);
    return device;
  }

  it('keeps a dismissed banner hidden after a restart', async () => {
    const device = await dismissBanner();
    screen.unmount();

    await device.restart();
    await renderApp(device, { route: 'Settings' });

    await findButton(/^Northgate Heating/);
    expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen();
  });

  it('saves the photos from the row that remains after a dismissal', async () => {
    const device = await dismissBanner();

    await pressButton(/^Northgate Heating/);
    await pressButton('Save photos');

    await screen.findByText('Photos saved');
    expect(device.controls.savedFiles).toMatchObject([{ fileName: 'Northgate Heating 1.jpg' }]);
  });
});
