import { useRecords } from '../../../hooks/useRecords.js';

// A revoked or declined invite, such as one to a mistyped address, never had a user.
function isCancelledInvite(member) {
  return member.status === 'removed' && member.userId === null;
}

export function useMembers() {
  return useRecords((state) => [...state.members.values()].filter((member) => !isCancelledInvite(member)));
}
