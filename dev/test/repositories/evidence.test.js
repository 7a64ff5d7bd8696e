import { randomUUID } from 'node:crypto';
import { DEFAULT_TIMESTAMP } from '@workmark/domain/test/factories.js';
import { expect, it } from 'vitest';
import { buildRecords, createRandomHash, RECORD_TYPES, REMOTE_FILE } from './buildRecords.js';
import { describeEachDatabase } from './describeEachDatabase.js';

const LATER_TIMESTAMP = '2027-02-07T10:00:00.000Z';

describeEachDatabase((database) => {
  async function saveRecords({ sha256 = createRandomHash(), remoteFile = REMOTE_FILE, deletedAt = null } = {}) {
    const records = buildRecords();
    const { id, capture, annotation } = records.photo;
    records.photo = { id, capture: { ...capture, sha256 }, annotation: { ...annotation, deletedAt }, remoteFile };
    for (const [index, type] of RECORD_TYPES.entries()) {
      await database.records.saveChange(records.workspace.id, { type, record: records[type], revision: index + 1 });
    }
    return records;
  }

  async function saveLink() {
    const { workspace, report } = await saveRecords();
    const times = { createdAt: DEFAULT_TIMESTAMP, expiresAt: LATER_TIMESTAMP, openedAt: null, revokedAt: null };
    const link = {
      id: randomUUID(),
      workspaceId: workspace.id,
      reportId: report.id,
      createdBy: randomUUID(),
      ...times,
    };
    const tokenHash = createRandomHash();
    await database.reportLinks.insertLink(link, tokenHash);
    return { link, tokenHash };
  }

  it('finds the first received file with a hash across workspaces', async () => {
    const sha256 = createRandomHash();
    await saveRecords({ sha256, remoteFile: null });
    await saveRecords({ sha256, remoteFile: { ...REMOTE_FILE, receivedAt: LATER_TIMESTAMP } });
    const { workspace, photo } = await saveRecords({ sha256 });

    expect(await database.evidence.findFirstReceivedFile(sha256)).toEqual({
      workspaceId: workspace.id,
      type: 'photo',
      id: photo.id,
    });
  });

  it('lists photos by id in one workspace only', async () => {
    const { workspace, photo } = await saveRecords();
    const otherPhoto = (await saveRecords()).photo;

    expect(await database.evidence.listPhotosByIds(workspace.id, [photo.id, otherPhoto.id])).toEqual([photo]);
  });

  it.each([
    [null, 1],
    [DEFAULT_TIMESTAMP, 0],
  ])("lists a project's photo with deletedAt %s %i times", async (deletedAt, expectedCount) => {
    const { workspace, project } = await saveRecords({ deletedAt });

    expect(await database.evidence.listProjectPhotos(workspace.id, project.id)).toHaveLength(expectedCount);
  });

  it("lists a project's reports without their snapshots", async () => {
    const { workspace, project, report } = await saveRecords();

    expect(await database.evidence.listProjectReports(workspace.id, project.id)).toEqual([
      { ...report, snapshot: undefined },
    ]);
  });

  it("keeps a link's first openedAt", async () => {
    const { link, tokenHash } = await saveLink();

    await database.reportLinks.setOpenedAt(link.workspaceId, link.id, DEFAULT_TIMESTAMP);
    await database.reportLinks.setOpenedAt(link.workspaceId, link.id, LATER_TIMESTAMP);

    expect(await database.reportLinks.findByTokenHash(tokenHash)).toEqual({ ...link, openedAt: DEFAULT_TIMESTAMP });
  });

  it('revokes a link in its own workspace only', async () => {
    const { link } = await saveLink();

    expect(await database.reportLinks.revokeLink(randomUUID(), link.id, DEFAULT_TIMESTAMP)).toBe(false);
    expect(await database.reportLinks.revokeLink(link.workspaceId, link.id, DEFAULT_TIMESTAMP)).toBe(true);
  });

  it('revokes all links', async () => {
    const { link } = await saveLink();

    await database.reportLinks.revokeAllLinks(LATER_TIMESTAMP);

    expect(await database.reportLinks.listLinks(link.workspaceId, link.reportId)).toEqual([
      { ...link, revokedAt: LATER_TIMESTAMP },
    ]);
  });
});
