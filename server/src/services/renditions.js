// Makes a rendition on its first request and keeps it in the blob store.
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { LIMITS, RENDITION_EDGE_PX, RENDITION_JPEG_QUALITY } from '@workmark/domain';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError } from '../errors.js';
import { getContentType, getRenditionKey } from '../storage/blobKeys.js';

// Each job holds an original in memory and one of libuv's four threads, which uploads need for file writes.
const RENDER_CONCURRENCY = 2;

// No input is decoded twice, so libvips' operation cache would only hold memory.
sharp.cache(false);

export function createRenditionService({ blobs, logger }) {
  const limitRendering = pLimit(RENDER_CONCURRENCY);
  const pendingRenditions = new Map();

  async function openRendition(workspaceId, photo, size) {
    const key = getRenditionKey(workspaceId, photo.id, size);
    const storedRendition = await blobs.findBlob(key);
    if (storedRendition) return storedRendition;

    if (!pendingRenditions.has(key)) {
      const pendingRendition = createRendition(key, photo, size).finally(() => pendingRenditions.delete(key));
      pendingRenditions.set(key, pendingRendition);
    }
    const bytes = await pendingRenditions.get(key);
    return { stream: Readable.from(bytes), byteCount: bytes.length, contentType: getContentType(key) };
  }

  async function createRendition(key, photo, size) {
    const { remoteKey } = photo.remoteFile;
    // Keeps formats that no camera produces, such as SVG, away from the decoder.
    if (!getContentType(remoteKey).startsWith('image/')) throw createInvalidImageError(photo);

    const bytes = await limitRendering(async () => {
      const { stream } = await blobs.openBlob(remoteKey);
      return resizeImage(await buffer(stream), RENDITION_EDGE_PX[size]).catch((error) => {
        throw createInvalidImageError(photo, error);
      });
    });
    // A full store must not stop colleagues from viewing photos.
    await storeBytes(key, bytes).catch((error) => logger.warn({ err: error, key }, 'rendition was not stored'));
    return bytes;
  }

  async function storeBytes(key, bytes) {
    const file = await blobs.stageFile(Readable.from(bytes));
    await blobs.storeFile(key, file).finally(() => blobs.discardFile(file));
  }

  return { openRendition };
}

async function resizeImage(bytes, maxEdgePx) {
  return sharp(bytes, { autoOrient: true, failOn: 'none', limitInputPixels: LIMITS.photoPixels })
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: Math.round(RENDITION_JPEG_QUALITY * 100) })
    .toBuffer();
}

function createInvalidImageError(photo, cause) {
  return new ApiError('invalid_image', `the original of photo ${photo.id} cannot be decoded`, { cause });
}
