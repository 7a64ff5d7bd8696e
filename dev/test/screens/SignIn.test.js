import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createEmail } from '@workmark/server/test/support/testClient.js';
import { createOwnerDevice, createTestDevice, getSignInCode, renderApp } from './support/renderApp.js';
import { fillFields, pressButton } from './support/userActions.js';

async function requestCode(device) {
  const email = createEmail();
  await renderApp(device);
  await fillFields({ 'E-mail': email });
  await pressButton('Send code');
  await screen.findByRole('heading', { name: 'Check your e-mail' });
  return getSignInCode(email);
}

function pasteCode(text) {
  fireEvent.changeText(screen.getAllByLabelText('Six-digit code')[0], text);
}

async function renderWorkspaceSetup() {
  const device = await createTestDevice();
  await device.signIn(createEmail());
  await renderApp(device);
  return device;
}

describe('code entry', () => {
  it('signs in with a code pasted with the rest of the e-mail subject', async () => {
    const code = await requestCode(await createTestDevice());

    pasteCode(`${code} is your Workmark sign-in code`);

    expect(await screen.findByRole('heading', { name: 'Set up your company' })).toBeOnTheScreen();
  });

  it('shows an error for a wrong code', async () => {
    const code = await requestCode(await createTestDevice());

    pasteCode(code.replace(/\d/, (digit) => (Number(digit) + 1) % 10));

    expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
  });

  it('keeps the code for another try when the server is unreachable', async () => {
    const device = await createTestDevice();
    const code = await requestCode(device);
    device.controls.setAirplaneMode(true);
    pasteCode(code);
    await screen.findByText("Can't reach the server, try again");
    device.controls.setAirplaneMode(false);

    await pressButton('Sign in');

    expect(await screen.findByRole('heading', { name: 'Set up your company' })).toBeOnTheScreen();
  });
});

describe('Workspace Setup', () => {
  it.each([
    ['Use at least 2 characters', '   '],
    ['Use 80 characters or fewer', 'A'.repeat(81)],
  ])('shows "%s" and keeps the typed name', async (expectedMessage, name) => {
    await renderWorkspaceSetup();

    await fillFields({ 'Company name': name });
    fireEvent.press(screen.getByRole('button', { name: 'Create company' }));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Company name')).toHaveProp('value', name);
  });

  it('creates one workspace when the button is pressed twice', async () => {
    const device = await renderWorkspaceSetup();
    await fillFields({ 'Company name': 'Acme Electrical' });

    fireEvent.press(screen.getByRole('button', { name: 'Create company' }));
    fireEvent.press(screen.getByRole('button', { name: 'Create company' }));
    await screen.findByRole('button', { name: 'Skip' });
    await device.getSession().refreshAccount();

    expect(device.getSession().state.getState().memberships).toHaveLength(1);
  });
});

describe('launch', () => {
  it('offers Try again when the stored token cannot be read', async () => {
    const device = await createOwnerDevice();
    const platform = await device.controls.restart();
    jest.spyOn(platform.secureStore, 'getItem').mockRejectedValueOnce(new Error('keychain is locked'));
    await renderApp({ getPlatform: () => platform });

    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
  });
});

describe('the welcome sheet', () => {
  async function renderWelcomeSheet() {
    const email = createEmail();
    const owner = await createOwnerDevice();
    await owner.getServices().team.inviteMember({ email, role: 'engineer' });
    const device = await createTestDevice();
    await device.signIn(email);
    await renderApp(device);
    return device;
  }

  it("saves the new member's name", async () => {
    const device = await renderWelcomeSheet();

    await fillFields({ 'Your name (optional)': 'Tom Okafor' });
    await pressButton('Get started');

    await waitFor(() => expect(device.getSession().state.getState().user.name).toBe('Tom Okafor'));
  });

  it('keeps the typed name when the server is unreachable', async () => {
    const device = await renderWelcomeSheet();
    await fillFields({ 'Your name (optional)': 'Tom Okafor' });
    device.controls.setAirplaneMode(true);

    await pressButton('Get started');

    expect(await screen.findByText("Can't reach the server, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name (optional)')).toHaveDisplayValue('Tom Okafor');
  });
});
