import { randomBytes } from 'node:crypto';
import { encodeUncompressedPng } from '@workmark/app/src/services/photos/encodeUncompressedPng.js';
import sharp from 'sharp';
import { expect, it } from 'vitest';

it.each([
  [1, 1],
  [301, 200],
])('encodes %i x %i pixels that a strict decoder reads back unchanged', async (widthPx, heightPx) => {
  const pixels = randomBytes(widthPx * heightPx * 4);

  const bytes = encodeUncompressedPng({ pixels, widthPx, heightPx });

  const decodedPixels = await sharp(bytes, { failOn: 'warning' }).raw().toBuffer();
  expect(decodedPixels.equals(pixels)).toBe(true);
});
