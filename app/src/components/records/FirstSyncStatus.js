import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSyncState } from '../../hooks/useSyncState.js';
import { useWorkspaceServices } from '../../hooks/useWorkspaceServices.js';
import Banner from '../Banner.js';
import Card from '../Card.js';
import ProgressCard from '../ProgressCard.js';
import Skeleton from '../Skeleton.js';

const SKELETON_ROW_COUNT = 3;

function SkeletonRow() {
  return (
    <Card className="flex-row items-center gap-3 p-3">
      <Skeleton className="h-[88px] w-[88px] rounded-thumbnail" />
      <View className="flex-1 gap-2.5">
        <Skeleton className="h-3 w-1/4 rounded-full" />
        <Skeleton className="h-4 w-3/4 rounded-full" />
        <Skeleton className="h-3 w-1/2 rounded-full" />
      </View>
    </Card>
  );
}

/** The progress or failure of an unfinished first sync, with skeleton rows while `isListEmpty`. */
export default function FirstSyncStatus({ isListEmpty }) {
  const { t } = useTranslation();
  const { sync } = useWorkspaceServices();
  const { connection, progress } = useSyncState((state) => ({
    connection: state.connection,
    progress: state.progress,
  }));
  const hasTotalCount = progress?.totalCount > 0;

  if (connection !== 'online' && !progress) {
    return (
      <Banner
        icon="cloud-offline-outline"
        title={t('sync.firstSync.failedTitle')}
        message={t('sync.firstSync.failedMessage')}
        action={{ label: t('common.tryAgain'), onPress: sync.syncNow }}
        className="my-1.5"
      />
    );
  }
  return (
    <View className="gap-3 py-1.5">
      <ProgressCard
        title={t('sync.firstSync.title')}
        detail={hasTotalCount ? t('sync.firstSync.progress', progress) : null}
        progress={hasTotalCount ? progress.receivedCount / progress.totalCount : 0}
      />
      {isListEmpty && Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => <SkeletonRow key={index} />)}
    </View>
  );
}
