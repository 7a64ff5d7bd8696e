// Bearer secrets. Only the hash is stored, so a copy of the database grants no access.
import { randomBytes } from 'node:crypto';
import { computeSha256 } from '../computeSha256.js';

const TOKEN_BYTES = 32;

export function createToken() {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

export function hashToken(token) {
  return computeSha256(token);
}
