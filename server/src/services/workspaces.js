import { randomUUID } from 'node:crypto';
import { createWorkspaceRecord } from '@workmark/domain';
import { getTimestamp } from '../clock.js';
import { ApiError } from '../errors.js';
import { lockAccount } from './lockAccount.js';
import { createMemberRemovedError, lockWorkspace } from './lockWorkspace.js';
import { isActiveMember, isFormerMember } from './memberStatus.js';

export function createWorkspaceService({ database, clock }) {
  function createWorkspace(user, { name }) {
    return database.runTransaction(async (transaction) => {
      const owner = await lockAccount(transaction, user);
      const workspace = createWorkspaceRecord({ id: randomUUID(), name, createdAt: getTimestamp(clock) });
      const member = {
        id: randomUUID(),
        workspaceId: workspace.id,
        userId: owner.id,
        email: owner.email,
        name: owner.name,
        role: 'owner',
        status: 'active',
        invitedAt: workspace.createdAt,
      };

      // The row must exist before it can be locked and give out revisions, its own included.
      await transaction.records.saveChange(workspace.id, { type: 'workspace', record: workspace, revision: 0 });
      const { saveRecord } = await lockWorkspace(transaction, workspace.id);
      await saveRecord('workspace', workspace);
      await saveRecord('member', member);
      return { workspace, member };
    });
  }

  /** Returns the user's active membership. `workspaceId` may be undefined for a member of exactly one workspace. */
  async function selectMembership(user, workspaceId) {
    const memberships = await database.members.listMemberships(user.email);
    const candidates = memberships.filter((member) => workspaceId === undefined || member.workspaceId === workspaceId);

    const activeMemberships = candidates.filter(isActiveMember);
    if (activeMemberships.length === 1) return activeMemberships[0];
    if (activeMemberships.length > 1) {
      throw new ApiError('workspace_required', 'X-Workspace-Id is required for a member of several workspaces');
    }

    const formerMembership = candidates.find(isFormerMember);
    if (formerMembership) throw createMemberRemovedError(formerMembership);
    throw new ApiError('not_found', `user ${user.id} has no workspace that matches X-Workspace-Id`);
  }

  return { createWorkspace, selectMembership };
}
