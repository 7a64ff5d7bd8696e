import { describePendingWork } from '../../../i18n/describePendingWork.js';
import { t } from '../../../i18n/i18n.js';
import { countOverlongCaptions } from '../../../services/store/selectors.js';
import { sumPendingWork } from './sumPendingWork.js';

/** Says what signing out leaves on this device, across every workspace that `session` has open. */
export function getSignOutMessage(session, email) {
  const work = describePendingWork(sumPendingWork(session));
  if (work) return t('settings.signOut.pendingMessage', { work, email });

  let captionCount = 0;
  for (const { store } of session.listWorkspaceServices())
    captionCount += countOverlongCaptions(store.state.getState());
  if (captionCount > 0) return t('settings.signOut.overlongCaptionMessage', { count: captionCount });

  return t('settings.signOut.message');
}
