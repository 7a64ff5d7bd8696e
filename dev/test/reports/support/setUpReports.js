import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll } from 'vitest';
import { setUpDevices } from '../../support/setUpDevices.js';

export const SIGNATURE_STROKES = [
  [
    [100, 400],
    [300, 100],
    [500, 400],
    [900, 100],
  ],
];

/** `setUpDevices`, with a project to report on and temporary image files. */
export function setUpReports() {
  const devices = setUpDevices();
  let imageDirectory;
  beforeAll(async () => {
    imageDirectory = await mkdtemp(path.join(tmpdir(), 'workmark-images-'));
  });
  afterAll(() => rm(imageDirectory, { recursive: true }));

  /** Each of `photos` holds the options of `capturePhoto`. Resolves to `{ device, projectId, photoIds }`. */
  async function createProjectWithPhotos({ branding, project, photos = [{}] } = {}) {
    const device = await devices.createOwner({ model: 'Pixel 8' });
    await device.getSession().updateProfile({ name: 'Sam Taylor' });
    if (branding) await device.getServices().logos.saveBranding(branding);
    const projectId = await device.createProject(project);
    const photoIds = [];
    for (const photo of photos) photoIds.push(await device.capturePhoto(projectId, photo));
    return { device, projectId, photoIds };
  }

  /** Writes a sharp pipeline as a JPEG file, and resolves to its path. */
  async function writeJpeg(image) {
    const imagePath = path.join(imageDirectory, `${randomUUID()}.jpg`);
    await image.toFile(imagePath);
    return imagePath;
  }

  return { ...devices, createProjectWithPhotos, writeJpeg };
}
