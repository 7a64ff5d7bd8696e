// Runs the domain's mutation rules on the device's records.
import { applyMutation, MutationRejectedError } from '@workmark/domain';
import { createRecordDraft } from './recordDraft.js';

/**
 * Applies new mutations, each stamped later than the record that it changes. Throws if a rule refuses one.
 * A `photo.create` is never refused: its project may have gone from this device while the camera was open.
 *
 * @returns {Promise<{ records: object, mutations: object[] }>} The new records and the stamped mutations.
 */
export async function applyNewMutations(records, mutations, actor) {
  const draft = createRecordDraft(records);
  const author = { workspaceId: records.workspace.id, actor };
  const stampedMutations = [];
  for (const mutation of mutations) {
    const updatedAtMs = Math.max(Date.parse(mutation.updatedAt), getLastUpdateMs(draft.reader, mutation) + 1);
    const stampedMutation = { ...mutation, updatedAt: new Date(updatedAtMs).toISOString() };
    if (mutation.type === 'photo.create') await applyUnlessRefused(draft, stampedMutation, author);
    else await applyToDraft(draft, stampedMutation, author);
    stampedMutations.push(stampedMutation);
  }
  return { records: draft.toRecords(), mutations: stampedMutations };
}

/** Applies queued mutations to confirmed records. One that no longer applies is skipped: the server decides on it. */
export async function replayMutations(records, mutations, actor) {
  const draft = createRecordDraft(records);
  const author = { workspaceId: records.workspace.id, actor };
  for (const mutation of mutations) await applyUnlessRefused(draft, mutation, author);
  return draft.toRecords();
}

async function applyUnlessRefused(draft, mutation, author) {
  try {
    await applyToDraft(draft, mutation, author);
  } catch (error) {
    if (!(error instanceof MutationRejectedError)) throw error;
  }
}

async function applyToDraft(draft, mutation, { workspaceId, actor }) {
  const context = { records: draft.reader, workspaceId, actor, receivedAt: mutation.updatedAt };
  draft.putChanges(await applyMutation(mutation, context));
}

function getLastUpdateMs(reader, { type, recordId }) {
  const [recordType] = type.split('.');
  const isAnnotation = recordType === 'photo' || recordType === 'annotation';
  const record = isAnnotation
    ? reader.getRecord('photo', recordId)?.annotation
    : reader.getRecord(recordType, recordId);
  return record?.updatedAt ? Date.parse(record.updatedAt) : 0;
}
