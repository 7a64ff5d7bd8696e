// pdf-lib embeds a JPEG as DeviceRGB, which dulls an iPhone's Display P3 colours. This also embeds its ICC profile.
import { arrayAsString, PDFName } from 'pdf-lib';

const MARKER_BYTES = 2;
const SEGMENT_HEADER_BYTES = 4;
const START_OF_SCAN_MARKER = 0xffda;
// The identifier of an APP2 segment that is chunk 1 of 1. A camera's profile always fits in one.
const PROFILE_PREFIX = 'ICC_PROFILE\0\x01\x01';
const RGB_COMPONENT_COUNT = 3;

function findIccProfile(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let offset = MARKER_BYTES;
  while (view.getUint16(offset) !== START_OF_SCAN_MARKER) {
    const endOffset = offset + MARKER_BYTES + view.getUint16(offset + MARKER_BYTES);
    const payload = bytes.subarray(offset + SEGMENT_HEADER_BYTES, endOffset);
    const prefix = arrayAsString(payload.subarray(0, PROFILE_PREFIX.length));
    if (prefix === PROFILE_PREFIX) return payload.subarray(PROFILE_PREFIX.length);
    offset = endOffset;
  }
  return null;
}

/** Embeds `bytes` in `pdf` without re-encoding them, and resolves to the PDFImage. */
export async function embedJpeg(pdf, bytes) {
  const { context } = pdf;
  const image = await pdf.embedJpg(bytes);
  await image.embed();

  const { dict } = context.lookup(image.ref);
  const profile = findIccProfile(bytes);
  if (profile && dict.get(PDFName.of('ColorSpace')) === PDFName.of('DeviceRGB')) {
    const profileRef = context.register(context.stream(profile, { N: RGB_COMPONENT_COUNT }));
    dict.set(PDFName.of('ColorSpace'), context.obj(['ICCBased', profileRef]));
  }
  return image;
}
