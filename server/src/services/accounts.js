import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../clock.js';
import { ApiError } from '../errors.js';
import { getWorkspacePrefix } from '../storage/blobKeys.js';
import { lockAccount, lockActiveMemberships, lockMembership } from './lockAccount.js';
import { requireOtherOwner } from './members.js';
import { activateMember, isActiveMember, isFormerMember, isOpenInvite } from './memberStatus.js';

export function createAccountService({ database, clock, signInCodes, sessions }) {
  async function getAccount(user) {
    const memberships = await database.members.listMemberships(user.email);
    return {
      user,
      memberships: memberships.filter((member) => isActiveMember(member) || isOpenInvite(member, clock.now())),
      removedWorkspaceIds: memberships.filter(isFormerMember).map(({ workspaceId }) => workspaceId),
    };
  }

  async function signIn({ email, code }) {
    await signInCodes.consumeCode(email, code);
    const session = await database.runTransaction(async (transaction) => {
      await transaction.users.lockEmail(email);
      const memberships = await transaction.members.listMemberships(email);
      const user = (await transaction.users.findByEmail(email)) ?? (await createUser(transaction, email, memberships));
      const joinedMemberId = await joinFirstWorkspace(transaction, user, memberships);
      return { user, joinedMemberId, token: await sessions.createSession(transaction, user.id) };
    });
    return { ...session, ...(await getAccount(session.user)) };
  }

  /** Accepts the newest open invite of a user who has no workspace. Returns its member id, or null. */
  async function joinFirstWorkspace(transaction, user, memberships) {
    const invite = memberships.findLast((membership) => isOpenInvite(membership, clock.now()));
    if (!invite || memberships.some(isActiveMember)) return null;

    const { member, saveRecord } = await lockMembership(transaction, invite);
    if (!isOpenInvite(member, clock.now())) return null;
    await saveRecord('member', activateMember(member, user));
    return member.id;
  }

  async function updateProfile(user, { name = user.name }) {
    await database.runTransaction(async (transaction) => {
      await lockAccount(transaction, user);
      await transaction.users.saveUser({ ...user, name });
      for (const { member, saveRecord } of await lockActiveMemberships(transaction, user)) {
        if (member.name !== name) await saveRecord('member', { ...member, name });
      }
    });
    return getAccount({ ...user, name });
  }

  /** Leaves each workspace that has colleagues, and deletes each workspace that has none. All or nothing. */
  function deleteAccount(user, confirmedWorkspaceNames) {
    return database.runTransaction(async (transaction) => {
      await lockAccount(transaction, user);
      const deletedWorkspaceIds = [];
      for (const { member, records, saveRecord } of await lockActiveMemberships(transaction, user)) {
        const members = await transaction.members.listMembers(member.workspaceId);
        if (members.filter(isActiveMember).length > 1) {
          requireOtherOwner(member, members);
          await saveRecord('member', { ...member, status: 'removed' });
        } else {
          const workspace = await records.getRecord('workspace', member.workspaceId);
          await deleteWorkspace(transaction, workspace, confirmedWorkspaceNames);
          deletedWorkspaceIds.push(workspace.id);
        }
      }
      await transaction.users.deleteUser(user.id);
      return { deletedWorkspaceIds };
    });
  }

  async function deleteWorkspace(transaction, workspace, confirmedWorkspaceNames) {
    if (!confirmedWorkspaceNames.includes(workspace.name)) {
      throw new ApiError('confirmation_required', `confirmedWorkspaceNames must include "${workspace.name}"`);
    }
    await transaction.workspaces.deleteWorkspace(workspace.id);
    await transaction.blobDeletions.enqueueDeletions([getWorkspacePrefix(workspace.id)], getTimestamp(clock));
  }

  return { getAccount, signIn, updateProfile, deleteAccount };
}

async function createUser(transaction, email, memberships) {
  // Companies keep a deleted account's id on its records. Reusing it keeps their authorship if the user rejoins.
  const previousUserId = memberships.find(isFormerMember)?.userId;
  const user = { id: previousUserId ?? randomUUID(), email, name: null };
  await transaction.users.saveUser(user);
  return user;
}
