// Locks for changes that span a user's workspaces. To avoid deadlocks, the order is the e-mail, then workspaces by id.
import { ApiError } from '../errors.js';
import { lockWorkspace } from './lockWorkspace.js';
import { isActiveMember } from './memberStatus.js';

/** Returns the user as read under the lock, because the account may have changed since authentication. */
export async function lockAccount(transaction, { id, email }) {
  await transaction.users.lockEmail(email);
  const user = await transaction.users.findByEmail(email);
  if (!user) throw new ApiError('unauthorized', `user ${id} was deleted`);
  return user;
}

/** Locks the membership's workspace. Returns its writer, and `member` as read under the lock. */
export async function lockMembership(transaction, { id, workspaceId }) {
  const writer = await lockWorkspace(transaction, workspaceId);
  return { ...writer, member: await writer.records.getRecord('member', id) };
}

/** Calls `lockMembership` for every workspace in which the user is active. */
export async function lockActiveMemberships(transaction, user) {
  const memberships = await transaction.members.listMemberships(user.email);
  const activeMemberships = memberships
    .filter(isActiveMember)
    .sort((first, second) => first.workspaceId.localeCompare(second.workspaceId));

  const writers = [];
  for (const membership of activeMemberships) writers.push(await lockMembership(transaction, membership));
  return writers.filter(({ member }) => isActiveMember(member));
}
