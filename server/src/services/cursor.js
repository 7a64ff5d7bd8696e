import { ApiError } from '../errors.js';

const CURSOR_PATTERN = /^(?<databaseEpoch>[0-9a-f-]{36}):(?<revision>\d{1,15})$/;

export function encodeCursor({ databaseEpoch, revision }) {
  return Buffer.from(`${databaseEpoch}:${revision}`).toString('base64url');
}

export function decodeCursor(cursor) {
  const match = CURSOR_PATTERN.exec(Buffer.from(cursor, 'base64url').toString());
  if (!match) throw new ApiError('invalid_cursor', 'since is not a cursor returned by GET /sync');
  return { databaseEpoch: match.groups.databaseEpoch, revision: Number(match.groups.revision) };
}
