import { mergeFields } from '../mergeFields.js';
import { canEditWorkspace } from '../permissions.js';
import { requirePermission, requireRecord } from './preconditions.js';

export async function updateWorkspace(mutation, { records, actor }) {
  requirePermission(canEditWorkspace(actor), mutation, actor);
  const workspace = await requireRecord(records, 'workspace', mutation.recordId);
  return [{ type: 'workspace', record: mergeFields(workspace, mutation) }];
}
