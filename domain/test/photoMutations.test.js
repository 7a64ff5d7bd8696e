import { describe, expect, it } from 'vitest';
import { createTestWorkspace, RECEIVED_AT } from './createTestWorkspace.js';
import { buildCapture, buildCustomer, buildPhoto, buildProject, DEFAULT_TIMESTAMP } from './factories.js';

const customer = buildCustomer();
const project = buildProject({ customerId: customer.id });
const deletedProject = buildProject({ customerId: customer.id, deletedAt: DEFAULT_TIMESTAMP });
const photo = buildPhoto({ capture: { projectId: project.id } });

function createWorkspaceWithPhoto(storedPhoto = photo) {
  return createTestWorkspace({ customer: [customer], project: [project, deletedProject], photo: [storedPhoto] });
}

describe('photo.create', () => {
  it('takes capturedBy from the actor', async () => {
    const fields = { capture: buildCapture({ projectId: project.id }) };
    const actor = { userId: 'user-1', role: 'engineer' };

    const created = await createWorkspaceWithPhoto().applyMutation('photo.create', { fields, actor });

    expect(created.capture.capturedBy).toBe('user-1');
  });

  it('sets only the annotation of an existing photo', async () => {
    const fields = { capture: { ...photo.capture, lat: 0 }, annotation: { stage: 'after' } };

    const created = await createWorkspaceWithPhoto().applyMutation('photo.create', { recordId: photo.id, fields });

    expect(created).toMatchObject({ capture: photo.capture, annotation: { stage: 'after' } });
  });

  it('rejects an existing id with another sha256', async () => {
    const fields = { capture: { ...photo.capture, sha256: 'c'.repeat(64) } };

    const creation = createWorkspaceWithPhoto().applyMutation('photo.create', { recordId: photo.id, fields });

    await expect(creation).rejects.toMatchObject({ code: 'record_exists' });
  });

  it('restores a deleted project under a free reference', async () => {
    const workspace = createWorkspaceWithPhoto();

    await workspace.applyMutation('photo.create', {
      fields: { capture: buildCapture({ projectId: deletedProject.id }) },
    });

    expect(workspace.getRecord('project', deletedProject.id)).toMatchObject({ deletedAt: null, reference: 'P-0002' });
  });
});

describe('photo.move', () => {
  it('keeps the project where the photo was taken', async () => {
    const edit = { recordId: photo.id, fields: { projectId: deletedProject.id } };

    const moved = await createWorkspaceWithPhoto().applyMutation('photo.move', edit);

    expect(moved).toMatchObject({ capture: { projectId: project.id }, annotation: { projectId: deletedProject.id } });
  });
});

describe('photo.delete', () => {
  it('sets deletedAt to the time of receipt', async () => {
    const deleted = await createWorkspaceWithPhoto().applyMutation('photo.delete', { recordId: photo.id });

    expect(deleted.annotation.deletedAt).toBe(RECEIVED_AT);
  });
});

describe('photo.restore', () => {
  const deletedPhoto = { ...photo, annotation: { ...photo.annotation, deletedAt: DEFAULT_TIMESTAMP } };

  it('clears deletedAt', async () => {
    const restored = await createWorkspaceWithPhoto(deletedPhoto).applyMutation('photo.restore', {
      recordId: photo.id,
    });

    expect(restored.annotation.deletedAt).toBeNull();
  });

  it('rejects a purged photo', async () => {
    const workspace = createWorkspaceWithPhoto({ ...deletedPhoto, remoteFile: { purgedAt: RECEIVED_AT } });

    await expect(workspace.applyMutation('photo.restore', { recordId: photo.id })).rejects.toMatchObject({
      code: 'photo_purged',
    });
  });
});

describe("a colleague's photo", () => {
  it.each([
    ['photo.delete', {}],
    ['photo.restore', {}],
    ['photo.move', { projectId: project.id }],
  ])('rejects %s by an engineer', async (type, fields) => {
    const edit = { recordId: photo.id, fields, actor: { userId: 'user-1', role: 'engineer' } };

    await expect(createWorkspaceWithPhoto().applyMutation(type, edit)).rejects.toMatchObject({ code: 'forbidden' });
  });
});
