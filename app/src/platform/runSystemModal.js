import { Platform } from 'react-native';
import { enqueueModal } from '../services/modalQueue.js';

const IOS_DISMISSAL_DURATION_MS = 600;

/** Calls `presentModal`, which opens a system picker or share sheet. On iOS the app's sheets wait until it has closed. */
export async function runSystemModal(presentModal) {
  if (Platform.OS !== 'ios') return presentModal();

  const dequeueModal = enqueueModal(Symbol('systemModal'));
  try {
    return await presentModal();
  } finally {
    // iOS settles while the modal is still being dismissed, and sends no later event.
    await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
    dequeueModal();
  }
}
