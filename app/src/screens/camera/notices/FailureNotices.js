import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner.js';
import OverlayLabel from '../../../components/photos/OverlayLabel.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useToast } from '../../../hooks/useToast.js';
import { getErrorCodeMessage, getErrorMessage } from '../../../i18n/getErrorMessage.js';
import { formatByteCount } from '../../../utils/format.js';
import { useFreeByteCount } from './useFreeByteCount.js';

// About fifty 12-megapixel photos.
const LOW_STORAGE_BYTES = 200 * 1024 * 1024;

/** Low storage, missed shots and unsaved shots. `session` is a result of `useCameraSession`. */
export default function FailureNotices({ session }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { runAction } = useAsyncAction();
  const { pendingCount, missedCount, unsavedCount, saveError, retryUnsavedShots } = session;
  const freeByteCount = useFreeByteCount(pendingCount);
  const isStorageLow = freeByteCount !== null && freeByteCount < LOW_STORAGE_BYTES;
  // iOS gives no reason when it cannot write a picture, so the free space is the only evidence of a full disk.
  const missedMessage = isStorageLow ? getErrorCodeMessage('disk_full') : t('camera.missedMessage');

  async function retrySave() {
    const areShotsSaved = await retryUnsavedShots();
    if (!areShotsSaved) showToast({ message: t('camera.retryFailed'), isError: true });
  }

  return (
    <>
      {isStorageLow && unsavedCount === 0 && (
        <OverlayLabel
          role="alert"
          icon="warning"
          iconTone="warning"
          label={t('camera.lowStorage', { size: formatByteCount(freeByteCount) })}
        />
      )}
      {missedCount > 0 && (
        <Banner
          tone="danger"
          title={t('camera.missedTitle', { count: missedCount })}
          message={missedMessage}
          className="w-full max-w-form"
        />
      )}
      {unsavedCount > 0 && (
        <Banner
          tone="danger"
          title={t('camera.unsavedTitle', { count: unsavedCount })}
          message={saveError ? getErrorMessage(saveError) : t('camera.unsavedMessage')}
          action={{ label: t('common.tryAgain'), onPress: () => runAction(retrySave) }}
          className="w-full max-w-form"
        />
      )}
    </>
  );
}
