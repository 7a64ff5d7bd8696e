import { rm } from 'node:fs/promises';
import path from 'node:path';
import { PREVIEW_DIRECTORY } from '../../dev/src/paths.js';
import { exportPreview } from '../../dev/src/runner/expoCli.js';
import { getCameraDirectory } from '../../dev/src/scenes/renderScenes.js';

/** Draws the camera's scenes and exports the preview once per run. Workers read the results from the environment. */
export default async function prepareRun() {
  process.env.DEV_CAMERA_DIRECTORY = await getCameraDirectory();
  if (process.env.PREVIEW_BUNDLER_URL) return undefined;

  const exportDirectory = path.join(PREVIEW_DIRECTORY, 'dist', process.env.TEST_RUN_ID);
  await exportPreview(exportDirectory);
  process.env.PREVIEW_EXPORT_DIRECTORY = exportDirectory;
  return () => rm(exportDirectory, { recursive: true });
}
