// File systems allow 255 bytes. The rest is left for an extension and a collision suffix.
const MAX_BASE_NAME_BYTES = 200;
// eslint-disable-next-line no-control-regex
const RESERVED_CHARACTER_PATTERN = /[\\/:*?"<>|\0-\x1F]/g;

/** Turns user text into one path segment, without an extension, that is valid on every common file system. */
export function sanitiseBaseName(text) {
  const characters = [...text.replace(RESERVED_CHARACTER_PATTERN, ' ').replace(/\s+/g, ' ')];
  const encoder = new TextEncoder();
  while (encoder.encode(characters.join('')).length > MAX_BASE_NAME_BYTES) characters.pop();
  return characters.join('').replace(/^[. ]+|[. ]+$/g, '') || 'Untitled';
}
