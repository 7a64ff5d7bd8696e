import { createDatabaseIfMissing } from '@workmark/server/test/support/databases.js';
import { listJpegPaths } from '../device/createCameraSource.js';
import { findChromium } from '../device/findChromium.js';

const DATABASE_ADVICE =
  'Start PostgreSQL, or set DATABASE_URL (in the environment or in .env) to postgres://USER:PASSWORD@HOST:PORT/DATABASE. ' +
  '"npm run dev:memory" needs no database.';

async function checkDatabase(databaseUrl) {
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new Error(`DATABASE_URL is not a PostgreSQL URL. ${DATABASE_ADVICE}`);
  }
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const { host, pathname } = new URL(databaseUrl);
    const reason = error.message || error.code;
    throw new Error(`PostgreSQL at ${host}${pathname} is not usable (${reason}). ${DATABASE_ADVICE}`, { cause: error });
  }
}

async function checkCameraDirectory(directory) {
  try {
    await listJpegPaths(directory);
  } catch (error) {
    throw new Error(`DEV_CAMERA_DIRECTORY must be a directory of JPEG files (${error.message}).`, { cause: error });
  }
}

/**
 * Creates the database if it is missing, and throws one error that names every missing prerequisite.
 * @param {{ databaseUrl: string|null, cameraDirectory?: string }} options `databaseUrl` is null for the in-memory server
 */
export async function checkPrerequisites({ databaseUrl, cameraDirectory }) {
  const outcomes = await Promise.allSettled([
    databaseUrl && checkDatabase(databaseUrl),
    Promise.resolve().then(findChromium),
    cameraDirectory && checkCameraDirectory(cameraDirectory),
  ]);
  const messages = outcomes.filter(({ status }) => status === 'rejected').map(({ reason }) => reason.message);
  if (messages.length > 0) throw new Error(messages.join('\n'));
}
