import { useRecords } from './useRecords.js';

/** `{ userId, role }` of the signed-in member, for the domain's permission functions. */
export function useActor() {
  return useRecords((state) => state.actor);
}
