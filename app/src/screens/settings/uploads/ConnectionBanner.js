import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner.js';
import { usePendingWork } from '../../../hooks/usePendingWork.js';
import { useSyncState } from '../../../hooks/useSyncState.js';
import { describePendingWork } from '../../../i18n/describePendingWork.js';

export default function ConnectionBanner() {
  const { t } = useTranslation();
  const connection = useSyncState((state) => state.connection);
  const { photoCount, fileCount, changeCount } = usePendingWork();
  if (connection === 'online') return null;

  const textKey = `uploads.connection.${connection}`;
  const work = describePendingWork({ photoCount, fileCount, changeCount });
  const message = work ? t(`${textKey}.pending`, { work, count: fileCount + changeCount }) : t(`${textKey}.idle`);
  return <Banner icon="cloud-offline-outline" title={t(`${textKey}.title`)} message={message} />;
}
