import { DAY_MS, LIMITS } from './limits.js';

export function getDisplayName(memberOrUser) {
  return memberOrUser.name ?? memberOrUser.email;
}

export function getInviteExpiryMs(member) {
  return Date.parse(member.invitedAt) + LIMITS.inviteLifetimeDays * DAY_MS;
}

export function isInviteExpired(member, nowMs) {
  return member.status === 'invited' && nowMs >= getInviteExpiryMs(member);
}

export function isActiveOwner({ role, status }) {
  return role === 'owner' && status === 'active';
}

export function isLastOwner(member, members) {
  const owners = members.filter(isActiveOwner);
  return owners.length === 1 && owners[0].id === member.id;
}
