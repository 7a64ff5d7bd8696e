import { createHash } from 'node:crypto';

/** The hexadecimal digest of a string or of bytes. */
export function computeSha256(content) {
  return createHash('sha256').update(content).digest('hex');
}
