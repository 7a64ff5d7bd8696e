import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner.js';
import { usePendingWork } from '../../../hooks/usePendingWork.js';
import { useSyncState } from '../../../hooks/useSyncState.js';
import { describePendingWork } from '../../../i18n/describePendingWork.js';
import { getErrorMessage } from '../../../i18n/getErrorMessage.js';
import { getErrorCode } from '../../../services/errors.js';

export default function ConnectionBanner() {
  const { t } = useTranslation();
  const connection = useSyncState((state) => state.connection);
  const error = useSyncState((state) => state.error);
  const { photoCount, fileCount, changeCount } = usePendingWork();
  if (connection === 'online') return null;
  if (getErrorCode(error) === 'disk_full')
    return (
      <Banner icon="phone-portrait-outline" title={t('uploads.connection.diskFull')} message={getErrorMessage(error)} />
    );

  const textKey = `uploads.connection.${connection}`;
  const work = describePendingWork({ photoCount, fileCount, changeCount });
  const message = work ? t(`${textKey}.pending`, { work, count: fileCount + changeCount }) : t(`${textKey}.idle`);
  return <Banner icon="cloud-offline-outline" title={t(`${textKey}.title`)} message={message} />;
}
