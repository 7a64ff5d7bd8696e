// Files for the image picker, in the form that Playwright's `setFiles` takes.
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { HEIC_FIXTURE_PATH } from '../../dev/src/paths.js';
import { getScenePath } from '../../dev/src/scenes/renderScenes.js';

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="0 0 48 48">
  <rect width="48" height="48" rx="10" fill="#14508C"/><path d="M27 9 14 27h9l-2 12 13-18h-9z" fill="#fff"/></svg>`;

export const INVALID_IMAGE_FILE = { name: 'logo.png', mimeType: 'image/png', buffer: Buffer.from('Not an image') };

export async function createLogoFile() {
  return { name: 'logo.png', mimeType: 'image/png', buffer: await sharp(Buffer.from(LOGO_SVG)).png().toBuffer() };
}

export async function createPhotoFile() {
  return { name: 'leak.jpg', mimeType: 'image/jpeg', buffer: await readFile(await getScenePath('sink-trap-before')) };
}

export async function readHeicFile() {
  return { name: 'IMG_0001.HEIC', mimeType: 'image/heic', buffer: await readFile(HEIC_FIXTURE_PATH) };
}
