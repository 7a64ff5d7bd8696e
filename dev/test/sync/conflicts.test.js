import { DAY_MS, REJECTION_CODES } from '@workmark/domain';
import { describe, expect, it } from 'vitest';
import { capturePhotos } from '../support/deviceActions.js';
import { commitReport } from './support/commitReport.js';
import { hashServerOriginals } from './support/serverState.js';
import { setUpSyncTest } from './support/setUpSyncTest.js';

const YEAR_MS = 365 * DAY_MS;

const { createScenario, createColleague } = setUpSyncTest();

/** Two synced devices in airplane mode. With `hasPhoto`, both have the photo `photoId`. */
async function createOfflineTeam({ hasPhoto = false, ownerClockSkewMs = 0 } = {}) {
  const { device: owner, projectId, advanceTime } = await createScenario();
  owner.controls.setClockSkew(ownerClockSkewMs);
  const photoId = hasPhoto ? await owner.capturePhoto(projectId) : null;
  await owner.syncAll();
  const engineer = await createColleague(owner);
  for (const device of [owner, engineer]) {
    await device.listPhotos(projectId);
    await device.controls.waitUntilIdle();
    device.controls.setAirplaneMode(true);
  }
  await advanceTime(60_000);
  return { owner, engineer, projectId, photoId, advanceTime };
}

/** The changes of `firstDevice` reach the server first. Afterwards both devices have pulled everything. */
async function reconnectInOrder(firstDevice, secondDevice) {
  for (const device of [firstDevice, secondDevice, firstDevice]) {
    device.controls.setAirplaneMode(false);
    await device.syncAll();
  }
}

describe('edits to one photo', () => {
  it('keeps the stage from one member and the caption from another', async () => {
    const { owner, engineer, photoId } = await createOfflineTeam({ hasPhoto: true });
    await owner.commit('annotation.update', photoId, { stage: 'defect' });
    await engineer.commit('annotation.update', photoId, { caption: 'Cracked tile' });

    await reconnectInOrder(engineer, owner);

    expect(owner.getPhoto(photoId).annotation).toMatchObject({ stage: 'defect', caption: 'Cracked tile' });
    expect(engineer.getPhoto(photoId)).toEqual(owner.getPhoto(photoId));
  });

  it('keeps the later caption when the earlier one comes from a clock that is a year fast', async () => {
    const { owner, engineer, photoId, advanceTime } = await createOfflineTeam({
      hasPhoto: true,
      ownerClockSkewMs: YEAR_MS,
    });
    await owner.commit('annotation.update', photoId, { caption: 'Earlier' });
    await advanceTime(60_000);
    await engineer.commit('annotation.update', photoId, { caption: 'Later' });

    await reconnectInOrder(engineer, owner);

    expect(owner.getPhoto(photoId).annotation.caption).toBe('Later');
  });

  it('keeps the later caption when it comes from a clock that is a year slow', async () => {
    const { owner, engineer, photoId, advanceTime } = await createOfflineTeam({
      hasPhoto: true,
      ownerClockSkewMs: -YEAR_MS,
    });
    await engineer.commit('annotation.update', photoId, { caption: 'Earlier' });
    await advanceTime(60_000);
    await owner.commit('annotation.update', photoId, { caption: 'Later' });

    await reconnectInOrder(owner, engineer);

    expect(engineer.getPhoto(photoId).annotation.caption).toBe('Later');
  });

  it('accepts a new caption after one from a clock that was set a year fast while offline', async () => {
    const { owner, engineer, photoId, advanceTime } = await createOfflineTeam({ hasPhoto: true });
    owner.controls.setClockSkew(YEAR_MS);
    await owner.commit('annotation.update', photoId, { caption: 'Earlier' });
    owner.controls.setAirplaneMode(false);
    await advanceTime(60_000);
    await engineer.commit('annotation.update', photoId, { caption: 'Later' });

    await reconnectInOrder(owner, engineer);

    expect(owner.getPhoto(photoId).annotation.caption).toBe('Later');
  });
});

describe('edits to one project', () => {
  it('keeps the title from one member and the notes from another', async () => {
    const { owner, engineer, projectId } = await createOfflineTeam();
    await owner.commit('project.update', projectId, { title: 'Loft lights' });
    await engineer.commit('project.update', projectId, { notes: 'Key at number 12' });

    await reconnectInOrder(engineer, owner);

    expect(engineer.getState().projects.get(projectId)).toMatchObject({
      title: 'Loft lights',
      notes: 'Key at number 12',
    });
  });

  it('keeps the later title when the earlier one reaches the server last', async () => {
    const { owner, engineer, projectId, advanceTime } = await createOfflineTeam();
    await owner.commit('project.update', projectId, { title: 'Earlier title' });
    await advanceTime(60_000);
    await engineer.commit('project.update', projectId, { title: 'Later title' });

    await reconnectInOrder(engineer, owner);

    expect(owner.getState().projects.get(projectId).title).toBe('Later title');
  });
});

describe('duplicates made offline', () => {
  it.each([
    { reference: 'P-0002', expectedReference: 'P-0003' },
    { reference: 'MILL', expectedReference: 'MILL-2' },
  ])(
    'gives the later of two projects $reference the reference $expectedReference',
    async ({ reference, expectedReference }) => {
      const { owner, engineer } = await createOfflineTeam();
      const earlierId = await owner.createProject({ reference });
      const laterId = await engineer.createProject({ reference });

      await reconnectInOrder(owner, engineer);

      const { projects } = engineer.getState();
      expect(projects.get(earlierId)).toMatchObject({ reference, previousReference: null });
      expect(projects.get(laterId)).toMatchObject({ reference: expectedReference, previousReference: reference });
    },
  );

  it('gives the later of two first reports version 2', async () => {
    const { owner, engineer, projectId } = await createOfflineTeam();
    const earlierReport = await commitReport(owner, projectId);
    const laterReport = await commitReport(engineer, projectId);

    await reconnectInOrder(owner, engineer);

    const { reports } = owner.getState();
    expect(reports.get(earlierReport.id)).toMatchObject({ version: 1, pdfRemoteKey: expect.any(String) });
    expect(reports.get(laterReport.id)).toMatchObject({ version: 2, pdfRemoteKey: expect.any(String) });
  });
});

describe('a deletion against new work', () => {
  it.each([
    ['photo', (device, projectId) => device.capturePhoto(projectId)],
    ['report', commitReport],
  ])('restores a deleted project and its customer for a new %s', async (recordType, addWork) => {
    const { owner, engineer, projectId } = await createOfflineTeam();
    const { customerId } = owner.getState().projects.get(projectId);
    await owner.commit('project.delete', projectId);
    await owner.commit('customer.delete', customerId);
    await addWork(engineer, projectId);

    await reconnectInOrder(owner, engineer);

    expect(owner.getState().projects.get(projectId).deletedAt).toBeNull();
    expect(owner.getState().customers.get(customerId).deletedAt).toBeNull();
  });

  it('rejects the deletion of a project that has received a photo meanwhile', async () => {
    const { owner, engineer, projectId } = await createOfflineTeam();
    await owner.commit('project.delete', projectId);
    await engineer.capturePhoto(projectId);

    await reconnectInOrder(engineer, owner);

    expect(owner.getState().outbox).toMatchObject([{ status: 'rejected', code: REJECTION_CODES.projectNotEmpty }]);
    expect(owner.getState().projects.get(projectId).deletedAt).toBeNull();
  });

  it('uploads a photo that was deleted before its first sync', async () => {
    const { owner, engineer, projectId } = await createOfflineTeam();
    const [photo] = await capturePhotos(engineer, projectId, 1);
    await engineer.commit('photo.delete', photo.id);

    await reconnectInOrder(engineer, owner);

    expect(await hashServerOriginals(owner)).toEqual([photo.sha256]);
  });
});
