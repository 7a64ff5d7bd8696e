import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePendingWork } from '../hooks/usePendingWork.js';
import { useRecords } from '../hooks/useRecords.js';
import { useSyncState } from '../hooks/useSyncState.js';
import { getSyncStatus } from '../utils/getSyncStatus.js';
import Chip from './Chip.js';

const STATUS_ICONS = {
  failed: 'alert-circle-outline',
  offline: 'cloud-offline-outline',
  offlineWithFiles: 'cloud-offline-outline',
  error: 'alert-circle-outline',
  uploading: 'cloud-upload-outline',
  syncing: 'sync-outline',
  synced: 'cloud-done-outline',
};

/** Shows the sync status, and opens Uploads. */
export default function SyncChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingWork = usePendingWork();
  const connection = useSyncState((state) => state.connection);
  const hasCompletedFirstSync = useRecords((state) => state.hasCompletedFirstSync);
  const { status, count } = getSyncStatus({ pendingWork, connection, hasCompletedFirstSync });
  const label = t(`sync.status.${status}`, { count });

  return (
    <Chip
      label={label}
      icon={STATUS_ICONS[status]}
      accessibilityLabel={t('sync.status.label', { status: label })}
      onPress={() => navigation.navigate('Uploads')}
    />
  );
}
