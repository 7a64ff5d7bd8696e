// What must hold once every fault is cleared and every device has synced.
import { summarisePhotos } from '@workmark/app/src/services/store/summaries.js';
import { expect } from 'vitest';
import { getPendingWork } from '../../support/deviceState.js';
import { hashServerFile, hashServerOriginals } from '../support/serverState.js';
import { CONFLICT_CODES } from './steps.js';

const indexById = (records) => Object.fromEntries([...records].map((record) => [record.id, record]));

export function expectOnlyConflictsPending(device) {
  const { outbox, uploadTasks } = device.getState();
  expect(outbox.filter(({ code }) => !CONFLICT_CODES.includes(code))).toEqual([]);
  expect([...uploadTasks.values()]).toEqual([]);
  expect(getPendingWork(device).fileCount).toBe(0);
}

export async function expectDeviceToMatchServer(device, serverRecords) {
  const state = device.getState();
  expect([state.workspace]).toEqual(serverRecords.workspace);
  for (const type of ['member', 'customer', 'site', 'project', 'report']) {
    expect(indexById(state[`${type}s`].values())).toEqual(indexById(serverRecords[type]));
  }

  for (const { id: projectId } of serverRecords.project) {
    const expectedPhotos = serverRecords.photo.filter((photo) => photo.annotation.projectId === projectId);
    const summary = state.summaries.get(projectId) ?? summarisePhotos(projectId, []);
    expect(summary).toEqual(summarisePhotos(projectId, expectedPhotos));

    await device.getServices().store.loadProjectPhotos(projectId);
    expect(indexById(device.getState().photosByProject.get(projectId).values())).toEqual(indexById(expectedPhotos));
  }
}

export async function expectFilesOnServer(device, serverRecords, history) {
  const storedHashes = await hashServerOriginals(device);
  const recordedHashes = new Set(serverRecords.photo.map((photo) => photo.capture.sha256));
  expect(storedHashes).toEqual([...recordedHashes].sort());
  expect(storedHashes).toEqual(expect.arrayContaining(history.savedHashes));

  for (const { id, pdfSha256 } of serverRecords.report) {
    expect(await hashServerFile(device, `/reports/${id}/pdf`)).toBe(pdfSha256);
  }
  const [{ logoKey }] = serverRecords.workspace;
  if (logoKey) await expect(hashServerFile(device, `/logos/${logoKey}`)).resolves.toHaveLength(64);
}

/** Every mutation that a device showed as saved is applied on the server or listed as rejected on that device. */
export async function expectNoLostMutation(server, devices, history) {
  const { workspaceId } = devices[0].getServices();
  const appliedMutations = await server.database.appliedMutations.listMutations(workspaceId, [...history.mutationIds]);
  const rejectedEntries = devices.flatMap((device) => device.getState().outbox);
  const settledIds = new Set([...appliedMutations, ...rejectedEntries].map(({ id }) => id));
  expect([...history.mutationIds].filter((id) => !settledIds.has(id))).toEqual([]);
}

/** A value that a user saw and overwrote never returns, whatever the clocks said. */
export function expectNoRevertedEdit(serverRecords, history) {
  const recordsById = indexById(Object.values(serverRecords).flat());
  const isReverted = ({ recordId, field, value }) => {
    const record = recordsById[recordId];
    return (record.annotation ?? record)[field] === value;
  };
  expect(history.replacedValues.filter(isReverted)).toEqual([]);
}
