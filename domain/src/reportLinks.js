/** @returns {'active' | 'expired' | 'revoked'} */
export function getLinkStatus({ revokedAt, expiresAt }, nowMs) {
  if (revokedAt) return 'revoked';
  return nowMs < Date.parse(expiresAt) ? 'active' : 'expired';
}
