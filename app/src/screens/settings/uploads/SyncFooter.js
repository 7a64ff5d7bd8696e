import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { usePlatform } from '../../../hooks/usePlatform.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToast } from '../../../hooks/useToast.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';
import { formatRelativeTime } from '../../../utils/format.js';

export default function SyncFooter() {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { sync } = useWorkspaceServices();
  const { showToast } = useToast();
  const { runAction, isRunning } = useAsyncAction();
  const lastSyncedAt = useRecords((state) => state.lastSyncedAt);

  async function syncNow() {
    await sync.syncOrThrow();
    showToast({ message: t('uploads.synced') });
  }

  return (
    <View className="items-center pt-3">
      <AppText variant="meta" tone="secondary" className="text-center">
        {lastSyncedAt
          ? t('uploads.lastSynced', { time: formatRelativeTime(lastSyncedAt, clock.now()) })
          : t('uploads.neverSynced')}
      </AppText>
      <Button variant="link" label={t('uploads.syncNow')} isLoading={isRunning} onPress={() => runAction(syncNow)} />
    </View>
  );
}
