import { beforeEach, describe, expect, it } from 'vitest';
import { createUploadedLogo, createUploadedPhoto, createUploadedReport } from './support/fixtures.js';
import { setUpTestServer } from './support/setUpTestServer.js';
import { addMember, buildErrorResponse, createOwner, inviteMember, signIn } from './support/testClient.js';
import { listStoredFiles } from './support/uploads.js';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

describe('PATCH /me', () => {
  it('syncs the trimmed name to colleagues', async () => {
    const engineer = await addMember(server, owner, 'engineer');
    const { cursor } = await owner.pullPage();

    await engineer.request('PATCH', '/me', { name: '  Priya  Shah ' });

    expect((await owner.pullPage(cursor)).changes).toMatchObject([{ type: 'member', record: { name: 'Priya Shah' } }]);
  });

  it.each([
    [{ name: ' ' }, null],
    [{}, 'Sam Taylor'],
  ])('given %j leaves the name as %j', async (fields, expectedName) => {
    await owner.request('PATCH', '/me', { name: 'Sam Taylor' });

    await owner.request('PATCH', '/me', fields);

    expect((await owner.requestBody('GET', '/me')).user.name).toBe(expectedName);
  });
});

describe('DELETE /me', () => {
  const deleteAccount = (client, ...confirmedWorkspaceNames) =>
    client.request('DELETE', '/me', { confirmedWorkspaceNames });

  it('revokes the sessions of every device', async () => {
    const phone = await signIn(server);
    const tablet = await signIn(server, phone.user.email);

    await phone.request('DELETE', '/me');

    expect(await tablet.request('GET', '/me')).toMatchObject(buildErrorResponse(401, 'unauthorized'));
  });

  it("keeps the member's name for the company's records", async () => {
    const engineer = await addMember(server, owner, 'engineer');
    await engineer.request('PATCH', '/me', { name: 'Priya Shah' });

    await deleteAccount(engineer);

    const member = await owner.pullRecord('member', engineer.member.id);
    expect(member).toMatchObject({ userId: engineer.user.id, name: 'Priya Shah', status: 'removed' });
  });

  it("keeps the member's photos", async () => {
    const engineer = await addMember(server, owner, 'engineer');
    const photo = await createUploadedPhoto(engineer);

    await deleteAccount(engineer);
    await server.app.services.maintenance.runTasks();

    expect(await owner.requestBody('GET', `/photos/${photo.id}/file`)).toEqual(photo.bytes);
  });

  it('keeps authorship when the user signs up and joins again', async () => {
    const engineer = await addMember(server, owner, 'engineer');
    await deleteAccount(engineer);
    await inviteMember(owner, { email: engineer.user.email });

    const { memberships } = await signIn(server, engineer.user.email);

    expect(memberships).toMatchObject([{ userId: engineer.user.id, status: 'active' }]);
  });

  it('returns last_owner for a sole owner with colleagues', async () => {
    await addMember(server, owner, 'admin');

    expect(await deleteAccount(owner, 'Acme Electrical')).toMatchObject(buildErrorResponse(409, 'last_owner'));
  });

  it('keeps the workspace of an owner who has handed over', async () => {
    await addMember(server, owner, 'owner');

    expect((await deleteAccount(owner, 'Acme Electrical')).body).toEqual({ deletedWorkspaceIds: [] });
  });

  it("returns confirmation_required when a sole member mistypes the workspace's name", async () => {
    expect(await deleteAccount(owner, 'Acme')).toMatchObject(buildErrorResponse(409, 'confirmation_required'));
  });

  it('deletes nothing when one of two workspaces is unconfirmed', async () => {
    await owner.request('POST', '/workspaces', { name: 'Acme Solar' });

    await deleteAccount(owner, 'Acme Electrical');

    expect((await owner.requestBody('GET', '/me')).memberships).toHaveLength(2);
  });

  it("deletes a sole member's workspace with its records", async () => {
    const photo = await createUploadedPhoto(owner);

    const { body } = await deleteAccount(owner, ' Acme Electrical ');

    expect(body).toEqual({ deletedWorkspaceIds: [owner.workspaceId] });
    expect(await server.database.records.findRecord(owner.workspaceId, 'photo', photo.id)).toBeNull();
  });

  it("deletes the files of a sole member's workspace and of no other", async () => {
    const otherOwner = await createOwner(server);
    await Promise.all([createUploadedPhoto(owner), createUploadedReport(owner), createUploadedLogo(owner)]);
    await createUploadedPhoto(otherOwner);

    await deleteAccount(owner, 'Acme Electrical');
    await server.app.services.maintenance.runTasks();

    expect(await listStoredFiles(server, owner)).toEqual([]);
    expect(await listStoredFiles(server, otherOwner)).toHaveLength(1);
  });
});
