import { randomUUID } from 'node:crypto';
import { screen, waitFor, within } from '@testing-library/react-native';
import { LIMITS } from '@workmark/domain';
import { createEmail } from '@workmark/server/test/support/testClient.js';
import { createMemberDevice, createOwnerDevice, navigate, renderApp } from './support/renderApp.js';
import { fillFields, findButton, pressButton } from './support/userActions.js';

const UPLOAD_FAILURE = { uploadState: 'failed', uploadAttempts: 10, errorCode: 'storage_unavailable' };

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
    await device.getServices().store.updateUploadTasks([photoId], UPLOAD_FAILURE);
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

describe('Branding', () => {
  it('shows a typed address in the sample header', async () => {
    await renderApp(await createOwnerDevice(), { route: 'Branding' });

    await fillFields({ 'Company address': 'Unit 4, Canal Road' });

    expect(
      await within(screen.getByLabelText('Sample report header')).findByText('Unit 4, Canal Road'),
    ).toBeOnTheScreen();
  });

  it('keeps the typed text when the disk is full', async () => {
    const device = await createOwnerDevice();
    await renderApp(device, { route: 'Branding' });
    await fillFields({ 'Footer text': 'Guaranteed for 12 months' });
    device.controls.setDiskFull(true);

    await pressButton('Save');

    expect(await screen.findByText(/This device is out of space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Footer text')).toHaveDisplayValue('Guaranteed for 12 months');
  });

  it('asks before discarding typed text', async () => {
    await renderApp(await createOwnerDevice(), { route: 'Branding' });
    await fillFields({ Phone: '0113 496 0123' });

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });

  it('restores typed text after the app was killed with the image picker open', async () => {
    const device = await createOwnerDevice();
    const pickImages = jest
      .spyOn(device.getPlatform().imagePicker, 'pickImages')
      .mockReturnValue(new Promise(() => {}));
    await renderApp(device, { route: 'Branding' });
    await fillFields({ Phone: '0113 496 0123' });
    await pressButton('Add logo');
    await waitFor(() => expect(pickImages).toHaveBeenCalled());
    screen.unmount();

    await device.restart();
    await renderApp(device, { route: 'Branding' });

    expect(await screen.findByDisplayValue('0113 496 0123')).toBeOnTheScreen();
  });
});

describe('Team', () => {
  async function openInviteMenu() {
    const device = await createOwnerDevice();
    const email = createEmail();
    await device.getServices().team.inviteMember({ email, role: 'engineer' });
    await renderApp(device, { route: 'Team' });
    await pressButton(/Invite ends/);
    return email;
  }

  it('resends an invite', async () => {
    const email = await openInviteMenu();

    await pressButton('Resend invite');

    expect(await screen.findByText(`Invite sent to ${email}`)).toBeOnTheScreen();
  });

  it('shows a team of one again after its only invite is revoked', async () => {
    await openInviteMenu();

    await pressButton('Revoke invite');
    await pressButton('Revoke');

    expect(await screen.findByText('Bring your team in')).toBeOnTheScreen();
  });

  it('offers an admin only the roles that an admin may invite', async () => {
    const device = await createMemberDevice(await createOwnerDevice(), { role: 'admin' });

    await renderApp(device, { route: 'Invite' });

    expect(await screen.findAllByRole('radio', { name: /^(Engineer|Office),/ })).toHaveLength(2);
    expect(screen.queryByRole('radio', { name: /^(Admin|Owner),/ })).not.toBeOnTheScreen();
  });

  it('says that an invited address is already a member', async () => {
    const device = await createOwnerDevice();
    await renderApp(device, { route: 'Invite' });

    await fillFields({ 'E-mail': device.getSession().state.getState().user.email });
    await pressButton('Send invite');

    expect(await screen.findByText('That person is already in your team.')).toBeOnTheScreen();
  });
});

describe('Uploads', () => {
  it('saves a photo that has not uploaded under its project title', async () => {
    const device = await createOwnerDevice();
    device.controls.setAirplaneMode(true);
    await device.capturePhoto(await device.createProject({ title: 'Kitchen rewire' }));
    await renderApp(device, { route: 'Uploads' });

    await pressButton('More actions');
    await pressButton('Save photos to this device');

    await screen.findByText('Photos saved');
    expect(device.controls.savedFiles).toMatchObject([{ fileName: '1 Kitchen rewire.jpg' }]);
  });

  it('shows the error of a failed Sync now when the server is reachable', async () => {
    const device = await createOwnerDevice();
    await renderApp(device, { route: 'Uploads' });
    jest.spyOn(device.getServices().store, 'storePulledPage').mockRejectedValue(new Error('SQLITE_IOERR'));

    await pressButton('Sync now');

    expect(await screen.findByText('That didn’t work. Please try again.')).toBeOnTheScreen();
  });

  it('uploads a failed photo on Retry', async () => {
    const device = await createOwnerDevice();
    device.controls.setAirplaneMode(true);
    const photoId = await device.capturePhoto(await device.createProject({ title: 'Kitchen rewire' }));
    await device.getServices().store.updateUploadTasks([photoId], UPLOAD_FAILURE);
    device.controls.setAirplaneMode(false);
    await renderApp(device, { route: 'Uploads' });

    await pressButton('Retry Kitchen rewire');

    expect(await screen.findByRole('heading', { name: 'Everything is uploaded' })).toBeOnTheScreen();
  });

  it('discards a rejected change after confirmation', async () => {
    const device = await createOwnerDevice();
    const customerId = await device.createCustomer();
    await device.syncAll();
    const colleagueDevice = await createMemberDevice(device);
    device.controls.setAirplaneMode(true);
    await device.commit('customer.delete', customerId);
    await colleagueDevice.createProject({ customerId });
    await colleagueDevice.syncAll();
    device.controls.setAirplaneMode(false);
    await renderApp(device, { route: 'Uploads' });

    await pressButton('J. Sample, Customer deletion not accepted');
    await pressButton('Discard');
    await screen.findByRole('heading', { name: 'Discard this change?' });
    await pressButton('Discard');

    expect(await screen.findByRole('heading', { name: 'Everything is uploaded' })).toBeOnTheScreen();
  });
});

describe('Storage', () => {
  it('offers to free a photo that has uploaded since the last sync', async () => {
    const device = await createOwnerDevice();
    await renderApp(device);
    const { sync, uploads } = device.getServices();
    await device.capturePhoto(await device.createProject());
    await sync.syncNow();
    await uploads.waitUntilIdle();

    await navigate('Storage');

    expect(await findButton('Free up space')).toBeOnTheScreen();
  });

  it('frees uploaded files and keeps pending ones', async () => {
    const device = await createOwnerDevice();
    const projectId = await device.createProject();
    await device.capturePhoto(projectId);
    await device.syncAll();
    device.controls.setAirplaneMode(true);
    const pendingPhotoId = await device.capturePhoto(projectId);
    await renderApp(device, { route: 'Storage' });

    await pressButton('Free up space');
    await pressButton('Free up');

    await screen.findByText(/KB freed/);
    expect(await device.getServices().paths.listStoredFiles('photo')).toMatchObject([{ id: pendingPhotoId }]);
  });
});
