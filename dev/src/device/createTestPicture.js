import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

const RAW_FORMAT = { width: 32, height: 24, channels: 3 };

/** Writes a small JPEG of random pixels to the cache and returns it as `takePicture()` does. */
export async function createTestPicture(disk) {
  const { width, height, channels } = RAW_FORMAT;
  const uri = disk.createCacheUri('.jpg');
  await sharp(randomBytes(width * height * channels), { raw: RAW_FORMAT }).toFile(await disk.prepareWrite(uri));
  return { uri, widthPx: width, heightPx: height };
}
