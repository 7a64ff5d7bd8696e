import { describe, expect, it, vi } from 'vitest';
import { generatePdf } from './support/pdf.js';
import { setUpReports } from './support/setUpReports.js';

const { createProjectWithPhotos, createMember } = setUpReports();

const DAMAGE_CASES = [
  ['empty', () => new Uint8Array(0)],
  ['zero-filled', (bytes) => new Uint8Array(bytes.length)],
  ['truncated in its header', (bytes) => bytes.subarray(0, 30)],
  ['truncated in its image data', (bytes) => bytes.subarray(0, -20)],
];

/** Overwrites the large rendition with `damage(bytes)`, and resolves to its intact bytes. */
async function damageRendition(device, photoId, damage) {
  const { files } = device.getPlatform();
  const { photoFiles } = device.getServices();
  await photoFiles.waitUntilIdle();
  const uri = await photoFiles.getImageUri(device.getPhoto(photoId), 'large');
  const bytes = await files.readBytes(uri);
  await files.writeBytes(uri, damage(bytes));
  return Buffer.from(bytes);
}

/** Resolves like `createProjectWithPhotos`, but `device` is a colleague's, which has no original. */
async function createProjectOnSecondDevice() {
  const { device: ownerDevice, projectId, photoIds } = await createProjectWithPhotos();
  await ownerDevice.syncAll();
  const device = await createMember(ownerDevice, { role: 'office' });
  await device.listPhotos(projectId);
  return { device, projectId, photoIds };
}

describe.each(DAMAGE_CASES)('a rendition that is %s', (_description, damage) => {
  it('is made again from the original', async () => {
    const { device, projectId, photoIds } = await createProjectWithPhotos();
    const intactBytes = await damageRendition(device, photoIds[0], damage);
    device.controls.setAirplaneMode(true);

    const pdf = await generatePdf(device, projectId);

    expect(Buffer.from(pdf.bytes).includes(intactBytes)).toBe(true);
  });
});

describe('an empty rendition on a device without the original', () => {
  const truncateToEmpty = () => new Uint8Array(0);

  it('is downloaded again', async () => {
    const { device, projectId, photoIds } = await createProjectOnSecondDevice();
    const intactBytes = await damageRendition(device, photoIds[0], truncateToEmpty);

    const pdf = await generatePdf(device, projectId);

    expect(Buffer.from(pdf.bytes).includes(intactBytes)).toBe(true);
  });

  it('prints as "image unavailable" offline', async () => {
    const { device, projectId, photoIds } = await createProjectOnSecondDevice();
    await damageRendition(device, photoIds[0], truncateToEmpty);
    device.controls.setAirplaneMode(true);

    const pdf = await generatePdf(device, projectId);

    expect(pdf.pages[1]).toMatchObject({ images: [], text: expect.stringContaining('image unavailable') });
  });
});

describe('renditions that cannot be read', () => {
  it('print as "image unavailable"', async () => {
    const { device, projectId, photoIds } = await createProjectWithPhotos();
    const { files } = device.getPlatform();
    const { readBytes } = files;
    vi.spyOn(files, 'readBytes').mockImplementation((uri) =>
      uri.includes(photoIds[0]) ? Promise.reject(new Error('EIO')) : readBytes(uri),
    );

    const pdf = await generatePdf(device, projectId);

    expect(pdf.pages[1]).toMatchObject({ images: [], text: expect.stringContaining('image unavailable') });
  });
});
