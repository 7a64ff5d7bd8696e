import { createSettings } from './createSettings.js';
import { createSession } from './session/createSession.js';

const servicesByPlatform = new WeakMap();

/** The screens and the background task share one instance, so each database has one writer. */
export function getAppServices(platform) {
  if (!servicesByPlatform.has(platform)) servicesByPlatform.set(platform, createAppServices(platform));
  return servicesByPlatform.get(platform);
}

function createAppServices(platform) {
  const session = createSession(platform);

  async function runBackgroundSync() {
    await session.start();
    for (const { sync, uploads } of session.listWorkspaceServices()) {
      await sync.syncNow();
      await uploads.waitUntilIdle();
    }
  }

  return { session, settings: createSettings(platform), runBackgroundSync };
}
