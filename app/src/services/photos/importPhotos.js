// Imports gallery images as photos. A JPEG keeps its bytes; any other format is converted once, before hashing.
import { LIMITS } from '@workmark/domain';
import { AppError, getErrorCode, rethrowDecodeError } from '../errors.js';
import { readImageFormat } from '../files/readImageFormat.js';
import { convertToJpeg } from './convertToJpeg.js';

const DECODE_CHECK_EDGE_PX = 256;
const PICKER_PROJECT_PREFERENCE = 'pickerProjectId';

/** Opens the system picker. `projectId` is stored meanwhile, because Android may terminate the app behind it. */
export async function pickImportImages({ platform, store }, projectId) {
  await store.setPreference(PICKER_PROJECT_PREFERENCE, projectId);
  try {
    return await platform.imagePicker.pickImages({ allowsMultiple: true });
  } finally {
    await store.setPreference(PICKER_PROJECT_PREFERENCE, null);
  }
}

/** Returns `{ projectId, images }` of a pick that the app's termination interrupted, or null. */
export async function takeInterruptedImport({ platform, store }) {
  const projectId = store.state.getState().preferences[PICKER_PROJECT_PREFERENCE];
  if (!projectId) return null;
  const images = await platform.imagePicker.getPendingImages();
  await store.setPreference(PICKER_PROJECT_PREFERENCE, null);
  return images.length > 0 ? { projectId, images } : null;
}

/**
 * Imports `images` sequentially, to bound decoder memory. A failed image does not stop the others and is not
 * retried, so the user can pick it again. A session that ends meanwhile waits for the import.
 *
 * @param {{ projectId: string, images: object[], onProgress: (processedCount: number) => void }} request
 * @returns {Promise<{ photoIds: string[], failures: { index: number, fileName: string | null, code: string }[] }>}
 */
export function importPhotos(services, request) {
  return services.captures.runImport(importImages, services, request);
}

async function importImages({ platform, captures }, { projectId, images, onProgress }) {
  const photoIds = [];
  const failures = [];
  for (const [index, { uri, fileName }] of images.entries()) {
    try {
      const picture = await preparePicture(platform, uri);
      const photoId = await captures.saveCaptureOrDiscard({
        projectId,
        picture,
        capturedAtMs: platform.clock.now(),
        source: 'import',
        annotation: { stage: 'unassigned' },
      });
      photoIds.push(photoId);
    } catch (error) {
      failures.push({ index, fileName, code: getErrorCode(error) });
    }
    onProgress(index + 1);
  }
  return { photoIds, failures };
}

async function preparePicture(platform, uri) {
  const { files, images } = platform;
  await requireByteCountWithinLimit(files, uri);
  if ((await readImageFormat(files, uri)) === 'jpeg') {
    const size = await images.getSize(uri).catch(rethrowDecodeError);
    requirePixelCountWithinLimit(size);
    await requireDecodable(platform, uri);
    return { uri, ...size };
  }

  // A phone decodes the whole image to measure it, so the limits are checked on the result.
  const picture = await convertToJpeg(platform, uri);
  requirePixelCountWithinLimit(picture);
  await requireByteCountWithinLimit(files, picture.uri);
  return picture;
}

function requirePixelCountWithinLimit({ widthPx, heightPx }) {
  if (widthPx * heightPx > LIMITS.photoPixels) {
    throw new AppError('too_many_pixels', `${widthPx} x ${heightPx} exceeds ${LIMITS.photoPixels} pixels`);
  }
}

// A truncated download has a valid header and size, but no rendition could ever be made of it.
async function requireDecodable({ files, images }, uri) {
  const thumbnail = await images
    .resize({ uri, maxEdgePx: DECODE_CHECK_EDGE_PX, format: 'jpeg' })
    .catch(rethrowDecodeError);
  await files.remove(thumbnail.uri);
}

async function requireByteCountWithinLimit(files, uri) {
  const byteCount = await files.getByteCount(uri);
  if (byteCount > LIMITS.photoBytes) {
    throw new AppError('too_large', `byteCount ${byteCount} of ${uri} exceeds ${LIMITS.photoBytes}`);
  }
}
