import { useRecords } from '../../../hooks/useRecords.js';

export function useMembers() {
  return useRecords((state) => [...state.members.values()]);
}
