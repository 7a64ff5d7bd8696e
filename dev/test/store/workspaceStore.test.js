import { groupRejectedMutations } from '@workmark/app/src/services/store/selectors.js';
import { describe, expect, it } from 'vitest';
import { setUpDevices } from '../support/setUpDevices.js';

const { createOwner, createMember } = setUpDevices();

/** Marks the whole outbox as rejected, as a server that refuses a new customer and its dependants would. */
async function createRejectedProjectWithPhoto() {
  const device = await createOwner();
  device.controls.setAirplaneMode(true);
  const projectId = await device.createProject();
  const photoId = await device.capturePhoto(projectId);
  const { store } = device.getServices();
  const mutationIds = device.getState().outbox.map(({ id }) => id);
  await store.storePushResults(mutationIds.map((id) => ({ id, status: 'rejected', code: 'forbidden' })));
  return { device, store, projectId, photoId, mutationIds };
}

describe('commit', () => {
  it('shows no edit that a full disk kept from being stored', async () => {
    const device = await createOwner();
    device.controls.setDiskFull(true);

    await expect(device.createCustomer()).rejects.toThrow('ENOSPC');

    expect(device.getState()).toMatchObject({ customers: new Map(), outbox: [] });
  });

  it('stores none of a batch when a rule refuses one mutation', async () => {
    const device = await createOwner();
    const { createUuid } = device.getPlatform().crypto;

    const batch = device.getServices().store.commit([
      { type: 'customer.create', recordId: createUuid(), fields: { name: 'J. Sample' } },
      { type: 'project.delete', recordId: createUuid() },
    ]);

    await expect(batch).rejects.toMatchObject({ code: 'not_found' });
    expect(device.getState()).toMatchObject({ customers: new Map(), outbox: [] });
  });

  it('applies an edit made after the clock was set back', async () => {
    const device = await createOwner();
    const projectId = await device.createProject();
    device.controls.setAirplaneMode(true);
    device.controls.setClockSkew(-3_600_000);

    await device.commit('project.update', projectId, { title: 'Loft lights' });

    expect(device.getState().projects.get(projectId).title).toBe('Loft lights');
  });
});

describe("a colleague's project summary", () => {
  it('follows a move of the cover photo without loading either project', async () => {
    const owner = await createOwner();
    const [sourceId, targetId] = [await owner.createProject(), await owner.createProject()];
    const earlierId = await owner.capturePhoto(sourceId, { capturedAtMs: 1000 });
    const coverId = await owner.capturePhoto(sourceId, { capturedAtMs: 2000, stage: 'after' });
    const office = await createMember(owner, { role: 'office' });

    await owner.commit('photo.move', coverId, { projectId: targetId });
    await owner.syncAll();
    await office.syncAll();

    const { summaries, photosByProject } = office.getState();
    expect(summaries.get(sourceId)).toMatchObject({
      photoCount: 1,
      stageCounts: { after: 0 },
      cover: { id: earlierId },
    });
    expect(summaries.get(targetId)).toMatchObject({ photoCount: 1, stageCounts: { after: 1 }, cover: { id: coverId } });
    expect(photosByProject.size).toBe(0);
  });
});

describe('a rejected mutation', () => {
  it('does not block the mutations behind it', async () => {
    const owner = await createOwner();
    const customerId = await owner.createCustomer();
    const office = await createMember(owner, { role: 'office' });
    office.controls.setAirplaneMode(true);
    await office.commit('customer.delete', customerId);
    await office.createCustomer({ name: 'Northgate Lettings' });
    await owner.createProject({ customerId });
    await owner.syncAll();

    office.controls.setAirplaneMode(false);
    await office.syncAll();

    expect(office.getState().outbox).toMatchObject([{ status: 'rejected', code: 'customer_has_projects' }]);
  });

  it('is grouped with its dependants', async () => {
    const { device, mutationIds } = await createRejectedProjectWithPhoto();

    expect(groupRejectedMutations(device.getState().outbox)).toMatchObject([{ mutationIds }]);
  });

  it('is retried together with its dependants', async () => {
    const { device, store, photoId, mutationIds } = await createRejectedProjectWithPhoto();
    device.controls.setAirplaneMode(false);

    await store.retryRejected(mutationIds);
    await device.syncAll();

    expect(device.getPhoto(photoId).remoteFile).not.toBeNull();
  });

  it('does not keep a later capture in its project from being queued', async () => {
    const { device, projectId } = await createRejectedProjectWithPhoto();

    const photoId = await device.capturePhoto(projectId);

    expect(device.getState().uploadTasks.has(photoId)).toBe(true);
  });

  it('keeps a photo that has not uploaded when it is discarded', async () => {
    const { device, store, photoId, mutationIds } = await createRejectedProjectWithPhoto();

    await store.discardRejected(mutationIds);

    expect(device.getState().outbox).toMatchObject([{ mutation: { type: 'photo.create' } }]);
    expect([...device.getState().uploadTasks.keys()]).toEqual([photoId]);
  });
});
