// Bearer secrets. Only the hash is stored, so a copy of the database grants no access.
import { createHash, randomBytes } from 'node:crypto';

const TOKEN_BYTES = 32;

export function createToken() {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

export function hashToken(token) {
  return createHash('sha256').update(token).digest('hex');
}
