import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

const FILE_TYPE_BOX_SEARCH_BYTES = 64;
const HEVC_BRAND_PATTERN = /^.{4}ftyp.*hei[cx]/s;

// Phones decode HEIC, and sharp's prebuilt binaries have no HEVC decoder.
async function openHeic(bytes) {
  // Loading the decoder compiles WebAssembly, which only a process that opens a HEIC should pay for.
  const { default: decodeHeic } = await import('heic-decode');
  const { data, width, height } = await decodeHeic({ buffer: bytes });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

export function createImages(disk) {
  async function openImage(uri) {
    // sharp caches by path, so it gets the bytes: a file may have been replaced since it was last opened.
    const bytes = await readFile(disk.getPath(uri));
    const isHeic = HEVC_BRAND_PATTERN.test(bytes.toString('latin1', 0, FILE_TYPE_BOX_SEARCH_BYTES));
    return isHeic ? openHeic(bytes) : sharp(bytes, { failOn: 'error' });
  }

  return {
    async getSize(uri) {
      const { autoOrient } = await (await openImage(uri)).metadata();
      return { widthPx: autoOrient.width, heightPx: autoOrient.height };
    },

    async resize({ uri, maxEdgePx, format, quality = 1 }) {
      const image = (await openImage(uri)).autoOrient();
      if (maxEdgePx) image.resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true });
      if (format === 'png') image.png();
      else image.jpeg({ quality: Math.round(quality * 100) });

      const outputUri = disk.createCacheUri(format === 'png' ? '.png' : '.jpg');
      const { width, height } = await image.toFile(await disk.prepareWrite(outputUri));
      return { uri: outputUri, widthPx: width, heightPx: height };
    },
  };
}
