import { getTimestamp } from '../clock.js';
import { computeSha256 } from '../computeSha256.js';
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
      const user = (await transaction.users.findByEmail(email)) ?? (await createUser(transaction, email));
      const joinedMemberId = await joinFirstWorkspace(transaction, user);
      return { user, joinedMemberId, token: await sessions.createSession(transaction, user.id) };
    });
    return { ...session, ...(await getAccount(session.user)) };
  }

  /** Accepts the newest open invite of a user who has no workspace. Returns its member id, or null. */
  async function joinFirstWorkspace(transaction, user) {
    const memberships = await transaction.members.listMemberships(user.email);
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

async function createUser(transaction, email) {
  const user = { id: deriveUserId(email), email, name: null };
  await transaction.users.saveUser(user);
  return user;
}

// A name-based UUID (version 8). Records and a device's unsent work are keyed by user id, so an account that is
// created again, after its deletion or after a restore from an older backup, must get the same one.
function deriveUserId(email) {
  const digest = computeSha256(`workmark-user:${email}`);
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*$/, '$1-$2-8$3-8$4-$5');
}
