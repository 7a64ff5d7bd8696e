import { DAY_MS } from '@workmark/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { interleaveAfterCall, runConcurrently } from './support/concurrency.js';
import { buildCustomerMutation, createUploadedPhoto } from './support/fixtures.js';
import { setUpTestServer } from './support/setUpTestServer.js';
import {
  addMember,
  buildErrorResponse,
  createEmail,
  createOwner,
  createTestClient,
  inviteMember,
  signIn,
} from './support/testClient.js';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

const acceptInvite = (client, { id }) => client.request('POST', `/members/${id}/accept`);
const changeRole = (client, { id }, role) => client.request('PATCH', `/members/${id}`, { role });
const removeMember = (client, { id }) => client.request('DELETE', `/members/${id}`);

describe('POST /workspaces', () => {
  it('makes the creator an active owner', () => {
    expect(owner.member).toMatchObject({ userId: owner.user.id, role: 'owner', status: 'active' });
  });

  it.each(['', ' A ', 'A'.repeat(81)])('returns 400 for the name %j', async (name) => {
    expect(await owner.request('POST', '/workspaces', { name })).toMatchObject(
      buildErrorResponse(400, 'invalid_request'),
    );
  });
});

describe('invites', () => {
  it('sends an e-mail that names the inviter and the company', async () => {
    await owner.request('PATCH', '/me', { name: 'Sam Taylor' });

    const { email } = await inviteMember(owner);

    expect(server.mailer.messages.at(-1)).toMatchObject({
      to: email,
      subject: 'Sam Taylor invited you to join Acme Electrical on Workmark',
    });
  });

  it('escapes HTML in the company name', async () => {
    await inviteMember(await createOwner(server, '<b>Smith & Sons</b>'));

    const { html } = server.mailer.messages.at(-1);

    expect(html).toContain('&lt;b&gt;Smith &amp; Sons&lt;/b&gt;');
    expect(html).not.toContain('<b>');
  });

  it('joins a user without a workspace at sign-in', async () => {
    const invite = await inviteMember(owner, { role: 'office' });

    const invitee = await signIn(server, invite.email);

    expect(invitee).toMatchObject({
      joinedMemberId: invite.id,
      memberships: [{ role: 'office', status: 'active', userId: invitee.user.id, workspaceName: 'Acme Electrical' }],
    });
  });

  it('joins only the newest of two invites at sign-in', async () => {
    const { email } = await inviteMember(owner);
    await inviteMember(await createOwner(server, 'Brook Plumbing'), { email });

    const { memberships } = await signIn(server, email);

    expect(memberships).toMatchObject([
      { workspaceName: 'Acme Electrical', status: 'invited' },
      { workspaceName: 'Brook Plumbing', status: 'active' },
    ]);
  });

  it('expires after 7 days', async () => {
    const { email } = await inviteMember(owner);

    server.clock.advance(7 * DAY_MS);

    expect((await signIn(server, email)).memberships).toEqual([]);
  });

  it('renews the same invite on a resend', async () => {
    const invite = await inviteMember(owner);
    server.clock.advance(8 * DAY_MS);

    await inviteMember(owner, invite);

    expect((await signIn(server, invite.email)).joinedMemberId).toBe(invite.id);
  });

  it('creates one member for concurrent invites to one address', async () => {
    const email = createEmail();

    const invites = await runConcurrently(3, () => inviteMember(owner, { email }));

    expect(new Set(invites.map(({ id }) => id)).size).toBe(1);
  });

  it('grants nothing once revoked', async () => {
    const invite = await inviteMember(owner);

    await removeMember(owner, invite);

    expect(await signIn(server, invite.email)).toMatchObject({ memberships: [], removedWorkspaceIds: [] });
  });

  it('returns already_member for the address of an active member', async () => {
    const response = await owner.request('POST', '/members', { email: owner.user.email.toUpperCase(), role: 'office' });

    expect(response).toMatchObject(buildErrorResponse(409, 'already_member'));
  });

  it('sends no e-mail for a refused invite', async () => {
    const engineer = await addMember(server, owner, 'engineer');
    const email = createEmail();

    await engineer.request('POST', '/members', { email, role: 'engineer' });

    expect(server.mailer.messages.filter(({ to }) => to === email)).toEqual([]);
  });

  it("forbids an admin to replace an owner's invite", async () => {
    const admin = await addMember(server, owner, 'admin');
    const { email } = await inviteMember(owner, { role: 'owner' });

    const response = await admin.request('POST', '/members', { email, role: 'engineer' });

    expect(response).toMatchObject(buildErrorResponse(403, 'forbidden'));
  });
});

describe('an invited user who has a workspace', () => {
  let subcontractor;
  let invite;

  beforeEach(async () => {
    subcontractor = await createOwner(server, 'Brook Plumbing');
    invite = await inviteMember(owner, { email: subcontractor.user.email });
  });

  const pullWorkspace = (workspaceId) =>
    createTestClient(server, { token: subcontractor.token, workspaceId }).request('GET', '/sync');

  it('stays invited at sign-in', async () => {
    expect(await signIn(server, invite.email)).toMatchObject({
      joinedMemberId: null,
      memberships: [{ status: 'active' }, { id: invite.id, status: 'invited' }],
    });
  });

  it('has no access before accepting', async () => {
    expect(await pullWorkspace(owner.workspaceId)).toMatchObject(buildErrorResponse(404, 'not_found'));
  });

  it('selects either workspace by X-Workspace-Id after accepting', async () => {
    await acceptInvite(subcontractor, invite);

    const responses = await Promise.all([owner.workspaceId, subcontractor.workspaceId].map(pullWorkspace));

    expect(responses.map(({ body }) => body.changes[0].record.name)).toEqual(['Acme Electrical', 'Brook Plumbing']);
  });

  it('may omit X-Workspace-Id before accepting', async () => {
    expect((await pullWorkspace(undefined)).body.changes[0].record.name).toBe('Brook Plumbing');
  });

  it('must send X-Workspace-Id after accepting', async () => {
    await acceptInvite(subcontractor, invite);

    expect(await pullWorkspace(undefined)).toMatchObject(buildErrorResponse(400, 'workspace_required'));
  });

  it('may repeat the acceptance', async () => {
    await acceptInvite(subcontractor, invite);

    expect(await acceptInvite(subcontractor, invite)).toMatchObject({ status: 200, body: { status: 'active' } });
  });

  it('cannot accept after 7 days', async () => {
    server.clock.advance(7 * DAY_MS);

    expect(await acceptInvite(subcontractor, invite)).toMatchObject(buildErrorResponse(410, 'invite_expired'));
  });

  it('cannot accept a revoked invite', async () => {
    await removeMember(owner, invite);

    expect(await acceptInvite(subcontractor, invite)).toMatchObject(buildErrorResponse(404, 'not_found'));
  });

  it('declines by deleting the member', async () => {
    await removeMember(subcontractor, invite);

    expect(await owner.pullRecord('member', invite.id)).toMatchObject({ status: 'removed' });
  });
});

describe('roles', () => {
  it('syncs a changed role to its member', async () => {
    const engineer = await addMember(server, owner, 'engineer');

    await changeRole(owner, engineer.member, 'admin');

    expect(await engineer.pullRecord('member', engineer.member.id)).toMatchObject({ role: 'admin' });
  });

  it('refuses to demote the last owner', async () => {
    expect(await changeRole(owner, owner.member, 'admin')).toMatchObject(buildErrorResponse(409, 'last_owner'));
  });

  it('refuses to remove the last owner while another is only invited', async () => {
    await inviteMember(owner, { role: 'owner' });

    expect(await removeMember(owner, owner.member)).toMatchObject(buildErrorResponse(409, 'last_owner'));
  });

  it('keeps one owner when two leave concurrently', async () => {
    const otherOwner = await addMember(server, owner, 'owner');

    const responses = await Promise.all([owner, otherOwner].map((client) => removeMember(client, client.member)));

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  it('keeps one owner when two remove each other concurrently', async () => {
    const otherOwner = await addMember(server, owner, 'owner');

    const responses = await Promise.all([
      removeMember(owner, otherOwner.member),
      removeMember(otherOwner, owner.member),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 403]);
  });
});

describe('removal', () => {
  let engineer;

  beforeEach(async () => {
    engineer = await addMember(server, owner, 'engineer');
  });

  it('lists the workspace in removedWorkspaceIds', async () => {
    await removeMember(owner, engineer.member);

    const account = await engineer.requestBody('GET', '/me');

    expect(account).toMatchObject({ memberships: [], removedWorkspaceIds: [owner.workspaceId] });
  });

  it("keeps the member's photos", async () => {
    const photo = await createUploadedPhoto(engineer);

    await removeMember(owner, engineer.member);

    expect(await owner.requestBody('GET', `/photos/${photo.id}/file`)).toEqual(photo.bytes);
  });

  it('refuses a push that was authenticated just before the removal', async () => {
    interleaveAfterCall(server.database.members, 'listMemberships', () => removeMember(owner, engineer.member));

    const response = await engineer.request('POST', '/sync', { mutations: [buildCustomerMutation()] });

    expect(response).toMatchObject(buildErrorResponse(403, 'member_removed'));
  });

  it('restores the same member through a new invite', async () => {
    await removeMember(owner, engineer.member);
    const invite = await inviteMember(owner, { email: engineer.user.email });

    const { body } = await acceptInvite(engineer, invite);

    expect(body).toMatchObject({ id: engineer.member.id, userId: engineer.user.id, status: 'active' });
  });
});
