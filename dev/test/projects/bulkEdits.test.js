import { randomUUID } from 'node:crypto';
import { buildAnnotationEdit, buildDeletion, buildMove } from '@workmark/app/src/services/photos/bulkEdits.js';
import { buildCapture } from '@workmark/domain/test/factories.js';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { setUpDevices } from '../support/setUpDevices.js';

const { createOwner, createMember } = setUpDevices();

let owner;
let projectId;

beforeEach(async () => {
  owner = await createOwner();
  projectId = await owner.createProject();
});

async function commitAndSync(mutations) {
  await owner.getServices().store.commit(mutations);
  await owner.syncAll();
}

async function createSyncedPhotos(photoCount) {
  const fields = { capture: buildCapture({ id: undefined, projectId }), annotation: { stage: 'before' } };
  await commitAndSync(
    Array.from({ length: photoCount }, () => ({ type: 'photo.create', recordId: randomUUID(), fields })),
  );
  return owner.listPhotos(projectId);
}

describe('restaging 200 photos', () => {
  it('writes one storage batch', async () => {
    const { mutations } = buildAnnotationEdit(await createSyncedPhotos(200), 'stage', 'after');
    owner.controls.resetStorageCounters();

    await owner.getServices().store.commit(mutations);

    expect(owner.controls.getStorageCounters().writeBatchCount).toBe(1);
  });

  it('sends one push', async () => {
    const { mutations } = buildAnnotationEdit(await createSyncedPhotos(200), 'stage', 'after');
    const request = vi.spyOn(owner.getServices().api, 'request');

    await commitAndSync(mutations);

    expect(request.mock.calls.filter(([method]) => method === 'POST')).toHaveLength(1);
  });
});

it.each([
  ['a stage change', (photos) => buildAnnotationEdit(photos, 'stage', 'after')],
  ['a move', async (photos) => buildMove(photos, await owner.createProject())],
  ['a deletion', buildDeletion],
])('reverts %s that has already synced on a second device', async (_description, buildEdit) => {
  const member = await createMember(owner);
  const { mutations, undoMutations } = await buildEdit(await createSyncedPhotos(2));
  await commitAndSync(mutations);
  await member.syncAll();

  await commitAndSync(undoMutations);
  await member.syncAll();

  expect((await member.listPhotos(projectId)).map((photo) => photo.annotation.stage)).toEqual(['before', 'before']);
});
