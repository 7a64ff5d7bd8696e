import { addReferenceSuffix, formatReference, getReferenceKey, parseReferenceNumber } from '../references.js';

/**
 * Gives `project` a reference that no other project has, and advances the workspace's `nextRef` past it.
 * A duplicate is replaced and stays searchable as `previousReference`.
 *
 * @returns {Promise<{ project: object, workspaceChanges: object[] }>}
 */
export async function assignReference(project, { records, workspaceId }) {
  const workspace = await records.getRecord('workspace', workspaceId);
  const reference = await findFreeReference(project, workspace.nextRef, records);
  const isReplaced = project.reference !== null && reference !== project.reference;
  const previousReference = isReplaced ? project.reference : project.previousReference;

  const nextRef = (parseReferenceNumber(reference) ?? 0) + 1;
  const workspaceChanges =
    nextRef > workspace.nextRef ? [{ type: 'workspace', record: { ...workspace, nextRef } }] : [];
  return { project: { ...project, reference, previousReference }, workspaceChanges };
}

async function findFreeReference(project, nextRef, records) {
  const requestedReference = project.reference ?? formatReference(nextRef);
  const isSequential = parseReferenceNumber(requestedReference) !== null;

  let candidate = requestedReference;
  for (let attemptIndex = 0; ; attemptIndex += 1) {
    const existingProject = await records.findProjectByReferenceKey(getReferenceKey(candidate));
    if (!existingProject || existingProject.id === project.id) return candidate;
    candidate = isSequential
      ? formatReference(nextRef + attemptIndex)
      : addReferenceSuffix(requestedReference, attemptIndex + 2);
  }
}
