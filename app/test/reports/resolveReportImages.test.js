import { describe, expect, it, vi } from 'vitest';
import { AppError } from '../../src/services/errors.js';
import { resolveReportImages } from '../../src/services/reports/resolveReportImages.js';

// The URI of a fake rendition is its size.
const BYTE_COUNTS_BY_URI = { large: 150_000, small: 50_000 };
const MINIMAL_JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

function resolveImages({ photoCount = 1, photoFiles, ...request }) {
  const dependencies = {
    files: { getByteCount: async (uri) => BYTE_COUNTS_BY_URI[uri], readBytes: async () => MINIMAL_JPEG_BYTES },
    photoFiles: {
      getImageUri: async (_photo, size) => size,
      getLocalImageUri: async () => null,
      ...photoFiles,
    },
  };
  const photos = Array.from({ length: photoCount }, (_, index) => ({ id: `photo-${index}` }));
  return resolveReportImages(dependencies, { photos, logoUri: null, quality: 'auto', canDownload: true, ...request });
}

describe('resolveReportImages', () => {
  it.each([
    ['auto', 60, 'large'],
    ['auto', 70, 'small'],
    ['large', 70, 'large'],
    ['small', 1, 'small'],
  ])('with quality %s and %i photos, uses %s renditions', async (quality, photoCount, expectedUri) => {
    const { urisByPhotoId } = await resolveImages({ quality, photoCount });

    expect([...urisByPhotoId.values()]).toEqual(Array(photoCount).fill(expectedUri));
  });

  it('stops downloading large renditions once they exceed the e-mail limit', async () => {
    const getImageUri = vi.fn(async (_photo, size) => size);

    await resolveImages({ photoCount: 200, photoFiles: { getImageUri } });

    expect(getImageUri.mock.calls.filter(([, size]) => size === 'large').length).toBeLessThan(75);
  });

  it('falls back to the small rendition when the large one is not on an offline device', async () => {
    const getLocalImageUri = async (_photoId, size) => (size === 'small' ? size : null);

    const { urisByPhotoId } = await resolveImages({ canDownload: false, photoFiles: { getLocalImageUri } });

    expect([...urisByPhotoId.values()]).toEqual(['small']);
  });

  it('starts no further download after a timeout', async () => {
    const getImageUri = vi.fn().mockRejectedValue(new AppError('timeout', 'no progress for 30000 ms'));

    const { unavailablePhotoIds } = await resolveImages({ photoCount: 20, photoFiles: { getImageUri } });

    expect(unavailablePhotoIds).toHaveLength(20);
    expect(getImageUri.mock.calls.length).toBeLessThanOrEqual(4);
  });

  it('rejects when the disk is full, instead of printing placeholders', async () => {
    const getImageUri = vi.fn().mockRejectedValue(new Error('ENOSPC: no space left on device'));

    await expect(resolveImages({ photoFiles: { getImageUri } })).rejects.toThrow('ENOSPC');
  });

  it('never reports less progress than before', async () => {
    const completedCounts = [];

    await resolveImages({ photoCount: 100, onProgress: ({ completedCount }) => completedCounts.push(completedCount) });

    expect(completedCounts).toEqual([...completedCounts].sort((count, otherCount) => count - otherCount));
  });
});
