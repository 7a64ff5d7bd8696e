import { createEmail } from '@workmark/server/test/support/testClient.js';
import { createNodePlatform } from '../device/createNodePlatform.js';
import { createDeviceDriver } from './createDeviceDriver.js';

/**
 * A signed-out device that runs the app's real services in Node.
 *
 * @param {{ url: string, getSignInCode: Function }} server
 * @param {{ apiUrl?: string, clock?: object, model?: string }} [platformOptions]
 */
export async function createTestDevice(server, platformOptions) {
  const { platform, controls } = await createNodePlatform({ apiUrl: server.url, ...platformOptions });
  return createDeviceDriver({ platform, controls, server });
}

/** A device signed in as the owner of a new workspace. */
export async function createOwnerDevice(server, { email = createEmail(), workspaceName, ...platformOptions } = {}) {
  const device = await createTestDevice(server, platformOptions);
  await device.signIn(email);
  await device.createWorkspace(workspaceName);
  return device;
}

/** A device signed in as a new member of the workspace of `ownerDevice`. */
export async function createMemberDevice(server, ownerDevice, options = {}) {
  const { email = createEmail(), role = 'engineer', ...platformOptions } = options;
  await ownerDevice.getServices().team.inviteMember({ email, role });
  const device = await createTestDevice(server, platformOptions);
  await device.signIn(email);
  return device;
}
