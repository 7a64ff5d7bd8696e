import {
  importPhotos,
  pickImportImages,
  takeInterruptedImport,
} from '@workmark/app/src/services/photos/importPhotos.js';
import { LIMITS } from '@workmark/domain';
import { computeSha256 } from '@workmark/server/src/computeSha256.js';
import sharp from 'sharp';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { setUpDevices, waitUntil } from '../support/setUpDevices.js';

const { createOwner } = setUpDevices();

const createImage = (size) => sharp({ create: { width: 80, height: 60, channels: 3, background: 'teal', ...size } });
const jpegBytes = await createImage().jpeg().toBuffer();
const pngBytes = await createImage().png().toBuffer();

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
    ['a file over the byte limit', 'too_large', () => Buffer.concat([jpegBytes], LIMITS.photoBytes + 1)],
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
