import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { buildPhoto } from '@workmark/domain/test/factories.js';
import { describe, expect, it, vi } from 'vitest';
import { createRenditionService } from '../src/services/renditions.js';

const buildStoredPhoto = () => buildPhoto({ remoteFile: { remoteKey: 'photos/1.jpg' } });

/** Requests a rendition of each photo from a store that never answers, and counts the originals that are opened. */
async function countOpenedOriginals(photos) {
  const blobs = { findBlob: async () => null, openBlob: vi.fn().mockReturnValue(new Promise(() => {})) };
  const { openRendition } = createRenditionService({ blobs });
  for (const photo of photos) openRendition('workspace-1', photo, 'small');
  await yieldToEventLoop();
  return blobs.openBlob.mock.calls.length;
}

describe('concurrent rendition requests', () => {
  it('decode two photos at a time', async () => {
    expect(await countOpenedOriginals(Array.from({ length: 10 }, buildStoredPhoto))).toBe(2);
  });

  it('decode one photo once', async () => {
    expect(await countOpenedOriginals(Array(10).fill(buildStoredPhoto()))).toBe(1);
  });
});
