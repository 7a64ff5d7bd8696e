// Writes pixels as a temporary PNG for the native image library. UPNG's encoder always compresses, which takes several
// times as long on an engine without a JIT compiler.
import CRC32 from 'crc-32';
import pako from 'pako';

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const BIT_DEPTH = 8;
const RGBA_COLOUR_TYPE = 6;
// The compression, filter and interlace methods.
const DEFAULT_METHODS = [0, 0, 0];

/** `pixels` is 8-bit RGBA. Returns the file's bytes. */
export function encodeUncompressedPng({ pixels, widthPx, heightPx }) {
  const header = [...encodeUint32(widthPx), ...encodeUint32(heightPx), BIT_DEPTH, RGBA_COLOUR_TYPE, ...DEFAULT_METHODS];
  return concatenateBytes([
    SIGNATURE,
    encodeChunk('IHDR', header),
    encodeChunk('IDAT', pako.deflate(buildScanlines(pixels, heightPx), { level: 0 })),
    encodeChunk('IEND', []),
  ]);
}

// Each scanline starts with its filter type, which stays 0 for none.
function buildScanlines(pixels, rowCount) {
  const rowByteCount = pixels.length / rowCount;
  const scanlines = new Uint8Array(pixels.length + rowCount);
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    const row = pixels.subarray(rowIndex * rowByteCount, (rowIndex + 1) * rowByteCount);
    scanlines.set(row, rowIndex * (rowByteCount + 1) + 1);
  }
  return scanlines;
}

function encodeChunk(type, data) {
  const typeAndData = concatenateBytes([[...type].map((character) => character.charCodeAt(0)), data]);
  return concatenateBytes([encodeUint32(data.length), typeAndData, encodeUint32(CRC32.buf(typeAndData))]);
}

function encodeUint32(value) {
  const bytes = new Uint8Array(Uint32Array.BYTES_PER_ELEMENT);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
}

function concatenateBytes(parts) {
  const bytes = new Uint8Array(parts.reduce((byteCount, part) => byteCount + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
