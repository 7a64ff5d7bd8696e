// Converts an image of any format to a JPEG. JPEG has no alpha channel and the native image library cannot fill a
// background, so a transparent image is composited on white here, in JavaScript.
import UPNG from '@pdf-lib/upng';
import { rethrowDecodeError } from '../errors.js';
import { encodeUncompressedPng } from './encodeUncompressedPng.js';

const JPEG_QUALITY = 0.9;
const PROBE_EDGE_PX = 256;
// Bounds the time for which compositing blocks the JavaScript thread, and exceeds the size that reports print.
const MAX_COMPOSITE_EDGE_PX = 1600;

const RGBA_BYTE_COUNT = 4;
const ALPHA_OFFSET = 3;
const MAX_CHANNEL_VALUE = 255;
// Allows for rounding in the native resampler.
const MIN_OPAQUE_ALPHA = 250;

/** Resolves to `{ uri, widthPx, heightPx }` of a new file in the cache. An opaque image keeps its size. */
export async function convertToJpeg(platform, uri) {
  const probe = await readPixels(platform, uri, PROBE_EDGE_PX);
  if (!hasTransparency(probe)) return writeJpeg(platform, uri);

  const { crypto, files } = platform;
  const image = await readPixels(platform, uri, MAX_COMPOSITE_EDGE_PX);
  compositeOnWhite(image.pixels);
  const compositeUri = files.getCacheUri(`${crypto.createUuid()}.png`);
  await files.writeBytes(compositeUri, encodeUncompressedPng(image));
  try {
    return await writeJpeg(platform, compositeUri);
  } finally {
    await files.remove(compositeUri);
  }
}

function writeJpeg({ images }, uri) {
  return images.resize({ uri, format: 'jpeg', quality: JPEG_QUALITY }).catch(rethrowDecodeError);
}

/** Resolves to `{ pixels, widthPx, heightPx }`, where `pixels` is 8-bit RGBA. */
async function readPixels({ files, images }, uri, maxEdgePx) {
  const pngFile = await images.resize({ uri, maxEdgePx, format: 'png' }).catch(rethrowDecodeError);
  const bytes = await files.readBytes(pngFile.uri);
  await files.remove(pngFile.uri);
  const png = UPNG.decode(bytes);
  const [frameBuffer] = UPNG.toRGBA8(png);
  return { pixels: new Uint8Array(frameBuffer), widthPx: png.width, heightPx: png.height };
}

function hasTransparency({ pixels, widthPx, heightPx }) {
  // iOS rounds a fractional size up, which leaves the last row or column of a resized opaque image translucent.
  const marginPx = Math.max(widthPx, heightPx) >= PROBE_EDGE_PX ? 1 : 0;
  for (let y = 0; y < heightPx - marginPx; y += 1) {
    for (let x = 0; x < widthPx - marginPx; x += 1) {
      if (pixels[(y * widthPx + x) * RGBA_BYTE_COUNT + ALPHA_OFFSET] < MIN_OPAQUE_ALPHA) return true;
    }
  }
  return false;
}

/** Modifies `pixels` in place. */
function compositeOnWhite(pixels) {
  for (let pixelOffset = 0; pixelOffset < pixels.length; pixelOffset += RGBA_BYTE_COUNT) {
    const alphaIndex = pixelOffset + ALPHA_OFFSET;
    if (pixels[alphaIndex] === MAX_CHANNEL_VALUE) continue;
    const opacity = pixels[alphaIndex] / MAX_CHANNEL_VALUE;
    for (let index = pixelOffset; index < alphaIndex; index += 1) {
      pixels[index] = MAX_CHANNEL_VALUE - (MAX_CHANNEL_VALUE - pixels[index]) * opacity;
    }
    pixels[alphaIndex] = MAX_CHANNEL_VALUE;
  }
}
