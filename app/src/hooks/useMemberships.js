import { useSession } from './useSession.js';

/** Returns the signed-in user's memberships that have `status` ('active' or 'invited'). */
export function useMemberships(status) {
  const memberships = useSession((state) => state.memberships);
  return memberships.filter((membership) => membership.status === status);
}
