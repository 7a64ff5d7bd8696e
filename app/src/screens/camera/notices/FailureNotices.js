import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { getErrorMessage } from '../../../i18n/getErrorMessage.js';

/** `session` is a result of `useCameraSession`. */
export default function FailureNotices({ session }) {
  const { t } = useTranslation();
  const { runAction } = useAsyncAction();
  const { missedCount, unsavedCount, saveError, retryUnsavedShots } = session;
  return (
    <>
      {missedCount > 0 && (
        <Banner
          tone="danger"
          title={t('camera.missedTitle', { count: missedCount })}
          message={t('camera.missedMessage')}
          className="w-full max-w-form"
        />
      )}
      {unsavedCount > 0 && (
        <Banner
          tone="danger"
          title={t('camera.unsavedTitle', { count: unsavedCount })}
          message={saveError ? getErrorMessage(saveError) : t('camera.unsavedMessage')}
          action={{ label: t('common.tryAgain'), onPress: () => runAction(retryUnsavedShots) }}
          className="w-full max-w-form"
        />
      )}
    </>
  );
}
