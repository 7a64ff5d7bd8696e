import { screen } from '@testing-library/react-native';
import { createEmail } from '@workmark/server/test/support/testClient.js';
import { createMemberDevice, createOwnerDevice, renderApp } from './support/renderApp.js';
import { fillFields, pressButton } from './support/userActions.js';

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
