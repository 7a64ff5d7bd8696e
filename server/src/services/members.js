import { randomUUID } from 'node:crypto';
import { canChangeRoles, canManageRole, isInviteExpired, isLastOwner } from '@workmark/domain';
import { getTimestamp } from '../clock.js';
import { ApiError, createNotFoundError, requirePermission } from '../errors.js';
import { buildInviteMessage } from '../mail/messages.js';
import { lockAccount, lockMembership } from './lockAccount.js';
import { writeAsMember } from './lockWorkspace.js';
import { activateMember, isActiveMember } from './memberStatus.js';

export function createMemberService({ database, mailer, clock, workspaces }) {
  // The e-mail is sent first and outside the lock, so a failed send leaves no invite that nobody was told about.
  async function inviteMember(membership, invite) {
    await buildInvitedMember(database, membership, invite);
    await mailer.sendMail(
      buildInviteMessage({ ...invite, inviter: membership, workspaceName: membership.workspaceName }),
    );
    return writeAsMember(database, membership, async ({ transaction, actor, saveRecord }) => {
      const member = await buildInvitedMember(transaction, actor, invite);
      await saveRecord('member', member);
      return member;
    });
  }

  /** Throws when the invite is not allowed. An e-mail that was invited or removed before keeps its member id. */
  async function buildInvitedMember(repositories, actor, { email, role }) {
    requireManageableRole(actor, role);
    const members = await repositories.members.listMembers(actor.workspaceId);
    const existingMember = members.find((member) => member.email === email);
    if (existingMember?.status === 'active') {
      throw new ApiError('already_member', `email belongs to active member ${existingMember.id}`);
    }
    if (existingMember?.status === 'invited') requireManageableRole(actor, existingMember.role);

    const identity = existingMember ?? { id: randomUUID(), workspaceId: actor.workspaceId, userId: null, name: null };
    return { ...identity, email, role, status: 'invited', invitedAt: getTimestamp(clock) };
  }

  async function acceptInvite(user, memberId) {
    const membership = await findOwnMembership(user, memberId);
    if (!membership) throw createNotFoundError('invite', memberId);

    return database.runTransaction(async (transaction) => {
      const invitee = await lockAccount(transaction, user);
      const { member, saveRecord } = await lockMembership(transaction, membership);
      if (isActiveMember(member)) return member;
      if (member.status === 'removed') throw createNotFoundError('invite', memberId);
      if (isInviteExpired(member, clock.now())) {
        throw new ApiError('invite_expired', `invite ${memberId} of ${member.invitedAt} has expired`);
      }
      const activeMember = activateMember(member, invitee);
      await saveRecord('member', activeMember);
      return activeMember;
    });
  }

  function changeRole(membership, memberId, role) {
    return writeAsMember(database, membership, async ({ transaction, actor, records, saveRecord }) => {
      requirePermission(canChangeRoles(actor), actor, 'change roles');
      const member = await records.getRecord('member', memberId);
      if (!member || member.status === 'removed') throw createNotFoundError('member', memberId);
      if (member.role === role) return member;

      requireOtherOwner(member, await transaction.members.listMembers(member.workspaceId));
      const changedMember = { ...member, role };
      await saveRecord('member', changedMember);
      return changedMember;
    });
  }

  /** Leaves or declines when `memberId` is the user's own, in any workspace. Otherwise removes a colleague. */
  async function removeMember(user, workspaceId, memberId) {
    const ownMembership = await findOwnMembership(user, memberId);
    if (ownMembership) await leaveWorkspace(ownMembership);
    else await removeColleague(await workspaces.selectMembership(user, workspaceId), memberId);
  }

  function leaveWorkspace(membership) {
    return database.runTransaction(async (transaction) => {
      const { member, saveRecord } = await lockMembership(transaction, membership);
      await saveRemoval({ transaction, saveRecord }, member);
    });
  }

  function removeColleague(membership, memberId) {
    return writeAsMember(database, membership, async (writer) => {
      const member = await writer.records.getRecord('member', memberId);
      if (!member) throw createNotFoundError('member', memberId);
      requireManageableRole(writer.actor, member.role);
      await saveRemoval(writer, member);
    });
  }

  async function findOwnMembership(user, memberId) {
    const memberships = await database.members.listMemberships(user.email);
    return memberships.find(({ id }) => id === memberId);
  }

  return { inviteMember, acceptInvite, changeRole, removeMember };
}

export function requireOtherOwner(member, members) {
  if (!isLastOwner(member, members)) return;
  throw new ApiError('last_owner', `member ${member.id} is the last owner of workspace ${member.workspaceId}`);
}

function requireManageableRole(actor, role) {
  requirePermission(canManageRole(actor, role), actor, `invite or remove role ${role}`);
}

async function saveRemoval({ transaction, saveRecord }, member) {
  if (member.status === 'removed') return;
  requireOtherOwner(member, await transaction.members.listMembers(member.workspaceId));
  await saveRecord('member', { ...member, status: 'removed' });
}
