import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner.js';
import { useSyncState } from '../../../hooks/useSyncState.js';

export default function OfflineNotice() {
  const { t } = useTranslation();
  const isOffline = useSyncState((state) => state.connection === 'offline');
  return isOffline && <Banner icon="cloud-offline-outline" message={t('team.offline')} />;
}
