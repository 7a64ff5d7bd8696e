// The app's sheets and the system's modals, in order of request. iOS refuses to present a sheet while another modal is
// open, and React Native never retries, so only the first in this queue may be presented.
import { createStore } from 'zustand/vanilla';

export const modalQueue = createStore(() => ({ modalIds: [] }));

/** Returns a function that removes `modalId` from the queue. */
export function enqueueModal(modalId) {
  modalQueue.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
  return () => modalQueue.setState(({ modalIds }) => ({ modalIds: modalIds.filter((id) => id !== modalId) }));
}
