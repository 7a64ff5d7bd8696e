import { isInviteExpired } from '@workmark/domain';

export function isActiveMember(member) {
  return member.status === 'active';
}

export function isOpenInvite(member, nowMs) {
  return member.status === 'invited' && !isInviteExpired(member, nowMs);
}

/** True after a removal until a new invite is accepted. False for an invite that was never accepted. */
export function isFormerMember(member) {
  return member.userId !== null && !isActiveMember(member);
}

export function activateMember(member, user) {
  return { ...member, userId: user.id, name: user.name ?? member.name, status: 'active' };
}
