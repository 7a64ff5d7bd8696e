// Renders the real App on the real services and the Node platform. Importing this module starts a server for the
// test file, and closes every device after each test.
import { act, configure, render, screen } from '@testing-library/react-native';
import App from '@workmark/app/App.js';
import { createEmail } from '@workmark/server/test/support/testClient.js';
import { Dimensions, Modal, View } from 'react-native';
import { createDeviceDriver } from '../../../src/testing/createDeviceDriver.js';
import { createFakeViews } from './createFakeViews.js';

const { createNodePlatform, startServerProcess } = globalThis.nodeHost;

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const TABLET_WINDOW = { width: 1180, height: 820, scale: 2, fontScale: 1 };

const openDevices = [];
let server;

// With an empty Jest cache, React Native compiles each component during the wait that first renders it.
configure({ asyncUtilTimeout: 30_000 });

// Jest has no layout engine, so each mocked View reports the window's size to its onLayout handler.
View.prototype.componentDidMount = function reportLayout() {
  const { width, height } = Dimensions.get('window');
  this.props.onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, width, height } } });
};

// iOS calls onDismiss once a modal has left the screen, and React Native's mock does not.
Modal.prototype.componentDidUpdate = function reportDismissal(previousProps) {
  if (previousProps.visible && !this.props.visible) this.props.onDismiss();
};

beforeAll(async () => {
  // The services update the screens from I/O callbacks, which no act() call can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  server = await startServerProcess();
});

afterEach(() => Promise.all(openDevices.splice(0).map((device) => device.close())));

afterAll(() => server.close());

export function getSignInCode(email) {
  return server.getSignInCode(email);
}

/** A signed-out device with the methods of createDeviceDriver. */
export async function createTestDevice() {
  const { platform, controls } = await createNodePlatform({ apiUrl: server.url });
  const views = createFakeViews({ platform, controls });
  const device = await createDeviceDriver({ platform: { ...platform, ...views }, controls, server });
  openDevices.push(device);
  return device;
}

/** A device signed in as the owner of an existing workspace, so that App opens on Projects and not on onboarding. */
export async function createOwnerDevice({ email = createEmail(), workspaceName } = {}) {
  const firstDevice = await createTestDevice();
  await firstDevice.signIn(email);
  await firstDevice.createWorkspace(workspaceName);
  await firstDevice.controls.kill();

  const device = await createTestDevice();
  await device.signIn(email);
  return device;
}

/** A device signed in as a new member of the workspace of `ownerDevice`, past the welcome sheet. */
export async function createMemberDevice(ownerDevice, { email = createEmail(), role = 'engineer' } = {}) {
  await ownerDevice.getServices().team.inviteMember({ email, role });
  const device = await createTestDevice();
  await device.signIn(email);
  await device.getSession().dismissWelcome();
  return device;
}

/** Opens a route directly, as a control that leads to it would. */
export async function navigate(routeName, params) {
  const [sceneNode] = screen.UNSAFE_root.findAll(({ props }) => Boolean(props?.route && props.navigation));
  await act(async () => sceneNode.props.navigation.navigate(routeName, params));
}

/** Resolves once App has hidden its splash screen and opened `route`, if one is given. */
export async function renderApp(device, { route, params, isTablet = false } = {}) {
  const size = isTablet ? TABLET_WINDOW : PHONE_WINDOW;
  Dimensions.set({ window: size, screen: size });

  const platform = device.getPlatform();
  await new Promise((resolve) => {
    jest.spyOn(platform.splashScreen, 'hide').mockImplementation(async () => resolve());
    render(<App platform={platform} />);
  });
  if (route) await navigate(route, params);
}
