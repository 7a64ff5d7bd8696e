// Finds the rendition that each photo of a report prints from, making or downloading it where needed.
import pLimit from 'p-limit';
import { getErrorCode, isConnectionError } from '../errors.js';
import { isImageComplete } from '../files/isImageComplete.js';
import { throwIfCancelled } from './cancellation.js';

/** The size up to which a PDF is taken to fit in an e-mail. */
export const EMAIL_LIMIT_BYTES = 10_000_000;

// Measured allowances for the embedded fonts, and for the text and lines that a photo adds.
const BASE_PDF_BYTES = 60_000;
const PDF_BYTES_PER_PHOTO = 3000;

const DOWNLOAD_CONCURRENCY = 4;
const FALLBACK_SIZES = { large: 'small', small: 'large' };

/**
 * @param {'auto'|'large'|'small'} quality 'auto' means large while the PDF stays under EMAIL_LIMIT_BYTES.
 * @returns `{ logoUri, urisByPhotoId, unavailablePhotoIds, estimatedPdfBytes }`
 */
export async function resolveReportImages(
  { files, photoFiles },
  { photos, logoUri, quality, canDownload, signal, onProgress },
) {
  const logoBytes = logoUri ? await files.getByteCount(logoUri) : 0;
  let isServerReachable = canDownload;
  // Shared by both passes of 'auto', so that the progress never runs backwards.
  let completedCount = 0;

  function getRenditionUri(photo, size) {
    return isServerReachable ? photoFiles.getImageUri(photo, size) : photoFiles.getLocalImageUri(photo.id, size);
  }

  async function findUri(photo, size) {
    try {
      const uri = await getRenditionUri(photo, size);
      if (!uri || (await isImageComplete(files, uri, 'jpeg'))) return uri;
      // A power failure can leave a rendition empty or truncated, and the PDF embeds its bytes without decoding them.
      await photoFiles.removeImage(photo.id, size);
      return await getRenditionUri(photo, size);
    } catch (error) {
      if (getErrorCode(error) === 'disk_full') throw error;
      // After one connection failure, the remaining photos must not each wait for their own timeout.
      if (isConnectionError(error)) isServerReachable = false;
      return null;
    }
  }

  // Returns null once the estimate exceeds `maxBytes`, without resolving the remaining photos.
  async function resolveSize(size, maxBytes) {
    const urisByPhotoId = new Map();
    const unavailablePhotoIds = [];
    let estimatedPdfBytes = BASE_PDF_BYTES + logoBytes + photos.length * PDF_BYTES_PER_PHOTO;

    await pLimit(DOWNLOAD_CONCURRENCY).map(photos, async (photo) => {
      throwIfCancelled(signal);
      if (estimatedPdfBytes > maxBytes) return;
      const uri = (await findUri(photo, size)) ?? (await findUri(photo, FALLBACK_SIZES[size]));
      if (uri) {
        const byteCount = await files.getByteCount(uri);
        estimatedPdfBytes += byteCount;
        urisByPhotoId.set(photo.id, uri);
      } else {
        unavailablePhotoIds.push(photo.id);
      }
      completedCount = Math.max(completedCount, urisByPhotoId.size + unavailablePhotoIds.length);
      onProgress?.({ step: 'preparing', completedCount, totalCount: photos.length });
    });
    return estimatedPdfBytes > maxBytes ? null : { logoUri, urisByPhotoId, unavailablePhotoIds, estimatedPdfBytes };
  }

  if (quality !== 'auto') return resolveSize(quality, Infinity);
  return (await resolveSize('large', EMAIL_LIMIT_BYTES)) ?? resolveSize('small', Infinity);
}
