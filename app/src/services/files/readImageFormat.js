const SIGNATURES = { jpeg: [0xff, 0xd8, 0xff], png: [0x89, 0x50, 0x4e, 0x47] };

/** Resolves to 'jpeg' or 'png' by the file's signature, and to null for any other content. */
export async function readImageFormat(files, uri) {
  const bytes = await files.readBytes(uri);
  const hasSignature = (format) => SIGNATURES[format].every((byte, index) => bytes[index] === byte);
  return Object.keys(SIGNATURES).find(hasSignature) ?? null;
}
