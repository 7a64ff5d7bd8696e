// How the team is listed, and which actions the domain's permissions leave on each member.
import { canChangeRoles, canManageRole, getDisplayName, isLastOwner, ROLES } from '@workmark/domain';
import { t } from '../../../i18n/i18n.js';
import { joinDetails } from '../../../utils/format.js';

const MEMBER_STATUSES = ['active', 'invited', 'removed'];

function filterByStatus(members, status) {
  return members.filter((member) => member.status === status);
}

function compareMembers(member, otherMember) {
  const roleOrder = ROLES.indexOf(member.role) - ROLES.indexOf(otherMember.role);
  return roleOrder || getDisplayName(member).localeCompare(getDisplayName(otherMember));
}

/** Returns `[{ status, members }]` for the non-empty statuses, each ordered by role and then by name. */
export function groupMembersByStatus(members) {
  const groups = MEMBER_STATUSES.map((status) => ({
    status,
    members: filterByStatus(members, status).sort(compareMembers),
  }));
  return groups.filter((group) => group.members.length > 0);
}

/** `4 members · 1 invited` */
export function describeTeamSize(members) {
  const activeCount = filterByStatus(members, 'active').length;
  const invitedCount = filterByStatus(members, 'invited').length;
  return joinDetails([
    activeCount > 0 && t('team.memberCount', { count: activeCount }),
    invitedCount > 0 && t('team.invitedCount', { count: invitedCount }),
  ]);
}

/** Returns 'soleMember', 'soleOwner' (the last owner, with colleagues) or 'shared'. */
export function getOwnership(actor, members) {
  const activeMembers = filterByStatus(members, 'active');
  const ownMember = activeMembers.find((member) => member.userId === actor.userId);
  if (!ownMember || !isLastOwner(ownMember, members)) return 'shared';
  return activeMembers.length === 1 ? 'soleMember' : 'soleOwner';
}

/** Returns the names of the actions that `actor` may take on `member`. */
export function listMemberActions(actor, member, members) {
  if (!canManageRole(actor, member.role) || isLastOwner(member, members)) return [];
  if (member.status === 'removed') return ['inviteAgain'];

  const roleActions = canChangeRoles(actor) ? ['changeRole'] : [];
  if (member.status === 'invited') return ['resend', ...roleActions, 'revoke'];
  // Leaving is in Settings, which also says what happens to pending work.
  return member.userId === actor.userId ? roleActions : [...roleActions, 'remove'];
}
