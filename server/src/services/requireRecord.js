import { createNotFoundError } from '../errors.js';

export async function requireRecord(database, workspaceId, type, id) {
  const record = await database.records.findRecord(workspaceId, type, id);
  if (!record) throw createNotFoundError(type, id);
  return record;
}
