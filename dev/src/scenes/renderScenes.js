// Drawn site scenes for the stand-in camera, the demo company and screenshots, rendered to JPEG on first use.
import path from 'node:path';
import { computeSha256 } from '@workmark/server/src/computeSha256.js';
import { launchChromium } from '../device/launchChromium.js';
import { getCachedFile } from './getCachedFile.js';
import { drawBoilerAfter, drawBoilerBefore } from './subjects/boiler.js';
import { drawConsumerUnitAfter, drawConsumerUnitBefore } from './subjects/consumerUnit.js';
import { drawCrackedWallAfter, drawCrackedWallBefore } from './subjects/crackedWall.js';
import { drawKitchenSocketAfter, drawKitchenSocketBefore } from './subjects/kitchenSocket.js';
import { drawRoofTilesAfter, drawRoofTilesBefore } from './subjects/roofTiles.js';
import { drawSinkTrapAfter, drawSinkTrapBefore } from './subjects/sinkTrap.js';

const SVG_BY_SCENE = {
  'consumer-unit-before': drawConsumerUnitBefore(),
  'consumer-unit-after': drawConsumerUnitAfter(),
  'kitchen-socket-before': drawKitchenSocketBefore(),
  'kitchen-socket-after': drawKitchenSocketAfter(),
  'boiler-before': drawBoilerBefore(),
  'boiler-after': drawBoilerAfter(),
  'sink-trap-before': drawSinkTrapBefore(),
  'sink-trap-after': drawSinkTrapAfter(),
  'cracked-wall-before': drawCrackedWallBefore(),
  'cracked-wall-after': drawCrackedWallAfter(),
  'roof-tiles-before': drawRoofTilesBefore(),
  'roof-tiles-after': drawRoofTilesAfter(),
};

const SCENE_NAMES = Object.keys(SVG_BY_SCENE);

// The directory is named after the drawings, so a change to one never shows a stale image.
const SCENE_DIRECTORY = `scenes/${computeSha256(JSON.stringify(SVG_BY_SCENE)).slice(0, 12)}`;

// The prefix orders the scenes, because the camera shows a directory in name order.
function getFileName(name) {
  return `${String(SCENE_NAMES.indexOf(name) + 1).padStart(2, '0')}-${name}.jpg`;
}

// Chromium evaluates the texture filters several times faster than sharp's SVG renderer.
async function renderJpeg(browser, svg) {
  const page = await browser.newPage({ viewport: { width: 1, height: 1 } });
  await page.setContent(`<body style="margin: 0; display: grid">${svg}</body>`, { timeout: 0 });
  const bytes = await page.screenshot({ type: 'jpeg', quality: 88, fullPage: true, timeout: 0 });
  await page.close();
  return bytes;
}

async function renderMissingScenes() {
  let browser;
  let scenePath;
  try {
    for (const name of SCENE_NAMES) {
      scenePath = await getCachedFile(`${SCENE_DIRECTORY}/${getFileName(name)}`, async () => {
        browser ??= await launchChromium();
        return renderJpeg(browser, SVG_BY_SCENE[name]);
      });
    }
    return path.dirname(scenePath);
  } finally {
    await browser?.close();
  }
}

let sceneDirectoryPromise;

/** Returns the directory that holds every scene. Concurrent callers share one rendering. */
export function getSceneDirectory() {
  sceneDirectoryPromise ??= renderMissingScenes();
  return sceneDirectoryPromise;
}

export async function getScenePath(name) {
  if (!SCENE_NAMES.includes(name)) throw new Error(`unknown scene ${name}; expected one of ${SCENE_NAMES.join(', ')}`);
  return path.join(await getSceneDirectory(), getFileName(name));
}

/** Returns the directory of JPEG files that the stand-in camera shows: DEV_CAMERA_DIRECTORY, else the scenes. */
export async function getCameraDirectory() {
  const { DEV_CAMERA_DIRECTORY } = process.env;
  return DEV_CAMERA_DIRECTORY ? path.resolve(DEV_CAMERA_DIRECTORY) : getSceneDirectory();
}
