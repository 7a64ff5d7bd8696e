// A user's actions on the app's real services, for tests, benchmarks and the seed.
import { getAppServices } from '@workmark/app/src/services/getAppServices.js';
import { findPhoto, getNextReference, listProjectPhotos } from '@workmark/app/src/services/store/selectors.js';

const SITE_POSITION = { lat: 53.99212, lng: -1.54181, accuracyM: 6, isMocked: false };

/**
 * @param {object} options `platform` and `controls` are a result of `createNodePlatform`.
 * @param {{ getSignInCode: (email: string) => string | Promise<string> }} options.server
 */
export async function createDeviceDriver({ platform: initialPlatform, controls, server }) {
  let platform = initialPlatform;
  const getSession = () => getAppServices(platform).session;
  const getServices = () => getSession().state.getState().workspaceServices;
  const getState = () => getServices().store.state.getState();

  /** Syncs, waits for the uploads that can start, and pulls their confirmation. Resolves to whether that finished. */
  async function syncAll() {
    const { sync, uploads } = getServices();
    await sync.syncNow();
    await uploads.waitUntilIdle();
    return sync.syncNow();
  }

  async function signIn(email) {
    await getSession().requestCode(email);
    await getSession().verifyCode(email, await server.getSignInCode(email));
    await getServices()?.sync.syncNow();
  }

  async function createWorkspace(name = 'Acme Electrical') {
    await getSession().createWorkspace(name);
    await getServices().sync.syncNow();
  }

  /** Commits one mutation, and resolves to its `recordId`. */
  async function commit(type, recordId, fields) {
    await getServices().store.commit([{ type, recordId, fields }]);
    return recordId;
  }

  function createCustomer(fields) {
    return commit('customer.create', platform.crypto.createUuid(), { name: 'J. Sample', ...fields });
  }

  /** Creates a customer too, unless `fields.customerId` is given. Resolves to the project's id. */
  async function createProject(fields = {}) {
    const customerId = fields.customerId ?? (await createCustomer());
    const defaults = { title: 'Kitchen rewire', reference: getNextReference(getState()), customerId };
    return commit('project.create', platform.crypto.createUuid(), { ...defaults, ...fields });
  }

  /** Without `imagePath` the picture is a small unique JPEG. Resolves to the photo's id. */
  async function capturePhoto(projectId, { imagePath, capturedAtMs = platform.clock.now(), ...options } = {}) {
    const { source, location, ...annotation } = options;
    const siteLocation = { status: 'ok', fix: { ...SITE_POSITION, timestampMs: capturedAtMs } };
    return getServices().captures.saveCapture({
      projectId,
      picture: await controls.takePicture(imagePath),
      capturedAtMs,
      source,
      location: source === 'import' ? undefined : (location ?? siteLocation),
      annotation: { stage: 'before', ...annotation },
    });
  }

  async function listPhotos(projectId) {
    await getServices().store.loadProjectPhotos(projectId);
    return listProjectPhotos(getState(), projectId);
  }

  /** Kills the app and launches it again on the same storage and files. */
  async function restart() {
    platform = await controls.restart();
    await getSession().start();
  }

  await getSession().start();
  return {
    controls,
    getPlatform: () => platform,
    getSession,
    getServices,
    getState,
    getPhoto: (photoId) => findPhoto(getState(), photoId),
    signIn,
    createWorkspace,
    commit,
    createCustomer,
    createProject,
    capturePhoto,
    listPhotos,
    syncAll,
    restart,
    close: () => controls.close(),
  };
}
