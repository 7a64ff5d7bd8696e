import { readFile } from 'node:fs/promises';
import {
  importPhotos,
  pickImportImages,
  takeInterruptedImport,
} from '@workmark/app/src/services/photos/importPhotos.js';
import { LIMITS } from '@workmark/domain';
import { computeSha256 } from '@workmark/server/src/computeSha256.js';
import sharp from 'sharp';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { HEIC_FIXTURE_PATH } from '../../src/paths.js';
import { getPendingWork } from '../support/deviceState.js';
import { setUpDevices, waitUntil } from '../support/setUpDevices.js';

const { createOwner } = setUpDevices();

const createImage = (size) => sharp({ create: { width: 80, height: 60, channels: 3, background: 'teal', ...size } });
const jpegBytes = await createImage().jpeg().toBuffer();
const pngBytes = await createImage().png().toBuffer();
const heicBytes = await readFile(HEIC_FIXTURE_PATH);

let device;
let projectId;

beforeEach(async () => {
  device = await createOwner();
  projectId = await device.createProject();
});

function getDependencies() {
  return { platform: device.getPlatform(), ...device.getServices() };
}

async function writePickedImage([fileName, bytes]) {
  const { files } = device.getPlatform();
  const uri = files.getCacheUri(fileName);
  await files.writeBytes(uri, bytes);
  return { uri, fileName };
}

async function importFiles(bytesByFileName, onProgress = vi.fn()) {
  const images = await Promise.all(Object.entries(bytesByFileName).map(writePickedImage));
  const { photoIds, failures } = await importPhotos(getDependencies(), { projectId, images, onProgress });
  return { photos: photoIds.map(device.getPhoto), failures };
}

async function readOriginal(photo) {
  const uri = await device.getServices().photoFiles.getLocalImageUri(photo.id, 'original');
  return Buffer.from(await device.getPlatform().files.readBytes(uri));
}

describe('importPhotos', () => {
  it.each(['tenant.jpg', 'misnamed.png'])('keeps the bytes of the JPEG %s', async (fileName) => {
    const { photos } = await importFiles({ [fileName]: jpegBytes });

    expect(await readOriginal(photos[0])).toEqual(jpegBytes);
  });

  it.each(['png', 'webp', 'avif', 'tiff'])('converts %s content to JPEG despite a .jpg name', async (format) => {
    const { photos } = await importFiles({ 'tenant.jpg': await createImage().toFormat(format).toBuffer() });

    expect(await sharp(await readOriginal(photos[0])).metadata()).toMatchObject({
      format: 'jpeg',
      width: 80,
      height: 60,
    });
  });

  it('hashes the converted file', async () => {
    const { photos } = await importFiles({ 'tenant.png': pngBytes });

    expect(photos[0].capture.sha256).toBe(computeSha256(await readOriginal(photos[0])));
  });

  it('records the upright size of a JPEG with an EXIF orientation', async () => {
    const { photos } = await importFiles({
      'rotated.jpg': await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    });

    expect(photos[0].capture).toMatchObject({ widthPx: 60, heightPx: 80 });
  });

  it('records the import time and no location, ignoring EXIF', async () => {
    const exif = {
      IFD2: { DateTimeOriginal: '2020:05:01 09:00:00' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '53/1 59/1 0/1' },
    };
    const importedAt = '2027-03-01T12:00:00.000Z';
    vi.spyOn(device.getPlatform().clock, 'now').mockReturnValue(Date.parse(importedAt));

    const { photos } = await importFiles({ 'tenant.jpg': await createImage().withExif(exif).jpeg().toBuffer() });

    expect(photos[0].capture).toMatchObject({ source: 'import', capturedAt: importedAt, lat: null, lng: null });
  });

  it.each([
    ['a text file', 'invalid_image', () => Buffer.from('Dear landlord')],
    ['an empty file', 'invalid_image', () => Buffer.alloc(0)],
    ['a JPEG without its image data', 'invalid_image', () => jpegBytes.subarray(0, -20)],
    ['a HEIC that cannot be decoded', 'invalid_image', () => heicBytes.subarray(0, 1000)],
    ['a file over the byte limit', 'too_large', () => Buffer.concat([jpegBytes], LIMITS.photoBytes + 1)],
    [
      'a PNG over the pixel limit',
      'too_many_pixels',
      () => createImage({ width: 11_000, height: 10_001 }).png().toBuffer(),
    ],
    [
      'an image over the pixel limit',
      'too_many_pixels',
      () => createImage({ width: 11_000, height: 10_001 }).jpeg({ optimiseCoding: false }).toBuffer(),
    ],
  ])('reports %s as %s and imports the next file', async (_description, code, createBytes) => {
    const result = await importFiles({ 'invalid.jpg': await createBytes(), 'valid.jpg': jpegBytes });

    expect(result).toMatchObject({
      failures: [{ index: 0, fileName: 'invalid.jpg', code }],
      photos: [{ capture: { sha256: computeSha256(jpegBytes) } }],
    });
  });

  it('reports a full disk during conversion as disk_full', async () => {
    const images = [await writePickedImage(['tenant.png', pngBytes])];
    device.controls.setDiskFull(true);

    const { failures } = await importPhotos(getDependencies(), { projectId, images, onProgress: vi.fn() });

    expect(failures).toMatchObject([{ code: 'disk_full' }]);
  });

  it('reports progress after each file, including a failed one', async () => {
    const onProgress = vi.fn();

    await importFiles({ 'invalid.jpg': Buffer.alloc(0), 'valid.jpg': jpegBytes }, onProgress);

    expect(onProgress.mock.calls).toEqual([[1], [2]]);
  });
});

describe('importing a HEIC', () => {
  // Android's picker gives its copy of a HEIC the extension .jpeg.
  it.each(['IMG_0001.HEIC', 'copy.jpeg'])('converts %s to a JPEG of the same size', async (fileName) => {
    const { photos } = await importFiles({ [fileName]: heicBytes });

    const metadata = await sharp(await readOriginal(photos[0])).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width: 240, height: 320 });
  });

  it('leaves its EXIF time and location out of the JPEG', async () => {
    const { photos } = await importFiles({ 'IMG_0001.HEIC': heicBytes });

    expect(await sharp(await readOriginal(photos[0])).metadata()).not.toHaveProperty('exif');
  });
});

describe('importing an image with an alpha channel', () => {
  const createRedImage = (alpha, size) =>
    createImage({ channels: 4, background: { r: 255, g: 0, b: 0, alpha }, ...size });

  async function readFirstPixel(photo) {
    const pixels = await sharp(await readOriginal(photo))
      .raw()
      .toBuffer();
    return [...pixels.subarray(0, 3)];
  }

  // JPEG compression moves a channel by less than 5.
  const matchColour = (channels) => channels.map((value) => expect.closeTo(value, -1));

  it.each(['png', 'webp', 'gif', 'avif'])('makes the transparent pixels of a %s white', async (format) => {
    const { photos } = await importFiles({ plan: await createRedImage(0).toFormat(format).toBuffer() });

    expect(await readFirstPixel(photos[0])).toEqual(matchColour([255, 255, 255]));
  });

  it('blends a translucent pixel with white', async () => {
    const { photos } = await importFiles({ 'plan.png': await createRedImage(0.5).png().toBuffer() });

    expect(await readFirstPixel(photos[0])).toEqual(matchColour([255, 127, 127]));
  });

  it('reduces a transparent image to 1,600 px', async () => {
    const bytes = await createRedImage(0, { width: 4000, height: 400 }).png().toBuffer();

    const { photos } = await importFiles({ 'plan.png': bytes });

    expect(photos[0].capture).toMatchObject({ widthPx: 1600, heightPx: 160 });
  });

  it('keeps the size of an image whose pixels are all opaque', async () => {
    const bytes = await createRedImage(1, { width: 4000, height: 400 }).png().toBuffer();

    const { photos } = await importFiles({ 'screenshot.png': bytes });

    expect(photos[0].capture).toMatchObject({ widthPx: 4000, heightPx: 400 });
  });

  it('keeps the size of an opaque image when resizing leaves a translucent last row, as on iOS', async () => {
    const { images } = device.getPlatform();
    const probe = createRedImage(1, { width: 256, height: 25 }).extend({ bottom: 1, background: '#ff000099' });
    const { uri } = await writePickedImage(['probe.png', await probe.png().toBuffer()]);
    vi.spyOn(images, 'resize').mockResolvedValueOnce({ uri, widthPx: 256, heightPx: 26 });
    const bytes = await createRedImage(1, { width: 4000, height: 400 }).png().toBuffer();

    const { photos } = await importFiles({ 'screenshot.png': bytes });

    expect(photos[0].capture.widthPx).toBe(4000);
  });
});

describe.each(['storage.setMany', 'crypto.hashFile'])('an import whose disk fills at %s', (callName) => {
  async function importWhileDiskFills() {
    await device.syncAll();
    await device.controls.waitUntilIdle();
    const unsubscribe = device.controls.subscribeToCalls(({ name }) => {
      if (name === callName) device.controls.setDiskFull(true);
    });
    const result = await importFiles({ 'tenant.jpg': jpegBytes });
    unsubscribe();
    return result;
  }

  it('names the file', async () => {
    const { failures } = await importWhileDiskFills();

    expect(failures).toEqual([{ index: 0, fileName: 'tenant.jpg', code: 'disk_full' }]);
  });

  it('leaves no pending photo', async () => {
    await importWhileDiskFills();

    expect(getPendingWork(device).photoCount).toBe(0);
  });

  it('ends with one photo when the file is picked again', async () => {
    await importWhileDiskFills();
    device.controls.setDiskFull(false);

    await importFiles({ 'picked-again.jpg': jpegBytes });
    await device.getServices().captures.resumeCaptures();

    expect(await device.listPhotos(projectId)).toHaveLength(1);
  });

  it('does not add the photo after a restart', async () => {
    await importWhileDiskFills();
    device.controls.setDiskFull(false);

    await device.restart();
    await device.getServices().captures.resumeCaptures();

    expect(await device.listPhotos(projectId)).toEqual([]);
  });
});

describe('a conversion on a full disk', () => {
  it('is reported as disk_full', async () => {
    vi.spyOn(device.getPlatform().images, 'resize').mockRejectedValue(new Error('ENOSPC: truncated output'));

    const { failures } = await importFiles({ 'IMG_0001.HEIC': heicBytes });

    expect(failures).toMatchObject([{ code: 'disk_full' }]);
  });
});

describe('takeInterruptedImport', () => {
  const pendingImages = [{ uri: 'file:///cache/tenant.jpg', fileName: 'tenant.jpg' }];

  async function openPickerWithoutResult() {
    const pickImages = vi.spyOn(device.getPlatform().imagePicker, 'pickImages').mockReturnValue(new Promise(() => {}));
    pickImportImages(getDependencies(), projectId);
    await waitUntil(() => pickImages.mock.calls.length > 0);
  }

  async function restartWithPendingImages() {
    await device.restart();
    vi.spyOn(device.getPlatform().imagePicker, 'getPendingImages').mockResolvedValue(pendingImages);
  }

  it('returns the project and the images of a pick that a restart interrupted', async () => {
    await openPickerWithoutResult();
    await restartWithPendingImages();

    expect(await takeInterruptedImport(getDependencies())).toEqual({ projectId, images: pendingImages });
  });

  it('returns null on the second call', async () => {
    await openPickerWithoutResult();
    await restartWithPendingImages();
    await takeInterruptedImport(getDependencies());

    expect(await takeInterruptedImport(getDependencies())).toBeNull();
  });

  it('ignores the pending images of another picker after a completed pick', async () => {
    await pickImportImages(getDependencies(), projectId);
    await restartWithPendingImages();

    expect(await takeInterruptedImport(getDependencies())).toBeNull();
  });
});
