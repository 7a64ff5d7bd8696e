import { randomUUID } from 'node:crypto';
import { DEFAULT_TIMESTAMP } from '@workmark/domain/test/factories.js';
import { runConcurrently } from '@workmark/server/test/support/concurrency.js';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildRecords, RECORD_TYPES, REMOTE_FILE } from './buildRecords.js';
import { describeEachDatabase } from './describeEachDatabase.js';

describeEachDatabase((database) => {
  let records;
  let workspaceId;

  const saveRecord = (type, record, revision = 100) =>
    database.records.saveChange(workspaceId, { type, record, revision });

  function savePhoto({ deletedAt, remoteFile = REMOTE_FILE }) {
    return saveRecord('photo', {
      ...records.photo,
      annotation: { ...records.photo.annotation, deletedAt },
      remoteFile,
    });
  }

  beforeEach(async () => {
    records = buildRecords();
    workspaceId = records.workspace.id;
    for (const [index, type] of RECORD_TYPES.entries()) await saveRecord(type, records[type], index + 1);
  });

  describe.each(RECORD_TYPES)('findRecord for a %s', (type) => {
    it('returns it as saved', async () => {
      expect(await database.records.findRecord(workspaceId, type, records[type].id)).toEqual(records[type]);
    });

    it('returns null in another workspace', async () => {
      expect(await database.records.findRecord(randomUUID(), type, records[type].id)).toBeNull();
    });

    it('returns null after deleteWorkspace', async () => {
      await database.workspaces.deleteWorkspace(workspaceId);

      expect(await database.records.findRecord(workspaceId, type, records[type].id)).toBeNull();
    });
  });

  describe('changes', () => {
    it("lists every record as saved, without the report's snapshot", async () => {
      const changes = await database.records.listChanges(workspaceId, { afterRevision: 0, limit: 10 });

      expect(changes).toEqual(
        RECORD_TYPES.map((type, index) => ({
          type,
          record: { ...records[type], snapshot: undefined },
          revision: index + 1,
        })),
      );
    });

    it('lists up to limit records after afterRevision, by their latest revision', async () => {
      await saveRecord('site', records.site);

      const changes = await database.records.listChanges(workspaceId, { afterRevision: 2, limit: 2 });

      expect(changes.map(({ type }) => type)).toEqual(['customer', 'project']);
    });

    it('counts the records after afterRevision', async () => {
      expect(await database.records.countChanges(workspaceId, { afterRevision: 2 })).toBe(5);
    });
  });

  describe('workspaces', () => {
    it('serialises transactions that lock one workspace', async () => {
      await runConcurrently(5, () =>
        database.runTransaction(async ({ workspaces }) => {
          await workspaces.setLatestRevision(workspaceId, (await workspaces.lockLatestRevision(workspaceId)) + 1);
        }),
      );

      expect(await database.workspaces.findLatestRevision(workspaceId)).toBe(5);
    });

    it.each(['findLatestRevision', 'lockLatestRevision'])('%s returns null for an unknown id', async (methodName) => {
      expect(await database.workspaces[methodName](randomUUID())).toBeNull();
    });
  });

  describe('attachRemoteFile', () => {
    it("sets the file and gives the photo the workspace's next revision", async () => {
      await saveRecord('photo', { ...records.photo, remoteFile: null });
      await database.workspaces.setLatestRevision(workspaceId, 100);

      await database.photos.attachRemoteFile(workspaceId, records.photo.id, REMOTE_FILE);

      const changes = await database.records.listChanges(workspaceId, { afterRevision: 100, limit: 10 });
      expect(changes).toEqual([{ type: 'photo', record: records.photo, revision: 101 }]);
      expect(await database.workspaces.findLatestRevision(workspaceId)).toBe(101);
    });

    it('keeps a file that is already attached', async () => {
      await database.photos.attachRemoteFile(workspaceId, records.photo.id, { ...REMOTE_FILE, byteCount: 1 });

      expect(await database.records.findRecord(workspaceId, 'photo', records.photo.id)).toEqual(records.photo);
    });
  });

  describe('members', () => {
    it("lists a workspace's members", async () => {
      expect(await database.members.listMembers(workspaceId)).toEqual([records.member]);
    });

    it("lists an e-mail's memberships with the workspace's name", async () => {
      const memberships = await database.members.listMemberships(records.member.email);

      expect(memberships).toEqual([{ ...records.member, workspaceName: 'Acme Electrical' }]);
    });
  });

  describe.each([
    [null, true],
    [DEFAULT_TIMESTAMP, false],
  ])('with deletedAt %s, finding the record is %s', (deletedAt, isFound) => {
    beforeEach(async () => {
      await saveRecord('project', { ...records.project, deletedAt }, 99);
      await savePhoto({ deletedAt });
    });

    it.each([
      ['findByReferenceKey', async () => (await database.projects.findByReferenceKey(workspaceId, 'école-1')) !== null],
      ['hasCustomerProjects', () => database.projects.hasCustomerProjects(workspaceId, records.customer.id)],
      ['hasSiteProjects', () => database.projects.hasSiteProjects(workspaceId, records.site.id)],
      ['hasProjectPhotos', () => database.photos.hasProjectPhotos(workspaceId, records.project.id)],
    ])('for %s', async (methodName, findRecord) => {
      expect(await findRecord()).toBe(isFound);
    });
  });

  it.each([
    ['deleted at the cut-off', 1, { deletedAt: DEFAULT_TIMESTAMP }],
    ['deleted after the cut-off', 0, { deletedAt: '2027-02-01T00:00:00.000Z' }],
    ['not deleted', 0, { deletedAt: null }],
    ['not uploaded', 0, { deletedAt: DEFAULT_TIMESTAMP, remoteFile: null }],
    ['purged', 0, { deletedAt: DEFAULT_TIMESTAMP, remoteFile: { ...REMOTE_FILE, purgedAt: DEFAULT_TIMESTAMP } }],
  ])('counts a photo that is %s as %i purge candidates', async (description, expectedCount, photoState) => {
    await savePhoto(photoState);

    const candidates = await database.photos.listPurgeCandidates(DEFAULT_TIMESTAMP);

    expect(candidates.filter((candidate) => candidate.workspaceId === workspaceId)).toHaveLength(expectedCount);
  });

  it('returns the latest report version, or 0 for a project without reports', async () => {
    expect(await database.reports.getLatestVersion(workspaceId, records.project.id)).toBe(3);
    expect(await database.reports.getLatestVersion(workspaceId, randomUUID())).toBe(0);
  });

  it('finds a logo in its own workspace only', async () => {
    const logo = { id: randomUUID(), sha256: 'a'.repeat(64), remoteKey: 'logos/1.png' };

    await database.logos.insertLogo(workspaceId, logo);

    expect(await database.logos.findLogo(workspaceId, logo.id)).toEqual(logo);
    expect(await database.logos.findLogo(randomUUID(), logo.id)).toBeNull();
  });

  it('keeps the first revision of an applied mutation', async () => {
    const id = randomUUID();
    await database.appliedMutations.insertMutations(workspaceId, [{ id, revision: 1 }]);

    await database.appliedMutations.insertMutations(workspaceId, [{ id, revision: 2 }]);

    expect(await database.appliedMutations.listMutations(workspaceId, [id, randomUUID()])).toEqual([
      { id, revision: 1 },
    ]);
  });

  it('lists a blob deletion once until it is dequeued', async () => {
    await database.blobDeletions.enqueueDeletions(['1.jpg', '2.jpg'], DEFAULT_TIMESTAMP);
    await database.blobDeletions.enqueueDeletions(['1.jpg'], DEFAULT_TIMESTAMP);

    await database.blobDeletions.dequeueDeletion('2.jpg');

    expect(await database.blobDeletions.listDeletions()).toEqual([{ key: '1.jpg', requestedAt: DEFAULT_TIMESTAMP }]);
  });
});
