import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

export function createImages(disk) {
  // sharp caches by path, so it gets the bytes: a file may have been replaced since it was last opened.
  const openImage = async (uri) => sharp(await readFile(disk.getPath(uri)), { failOn: 'error' });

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
