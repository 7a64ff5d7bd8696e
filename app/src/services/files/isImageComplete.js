// JPEG's EOI marker, and the type and checksum of PNG's IEND chunk.
const END_MARKERS = { jpeg: [0xff, 0xd9], png: [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82] };

/** Whether the file ends with the end marker of `format`. Only for an encoder's output: a camera may append data. */
export async function isImageComplete(files, uri, format) {
  const bytes = await files.readBytes(uri);
  const endMarker = END_MARKERS[format];
  return endMarker.every((byte, index) => bytes[bytes.length - endMarker.length + index] === byte);
}
