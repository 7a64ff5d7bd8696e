import { canDeletePhoto, LIMITS } from '@workmark/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Badge from '../../components/Badge.js';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import HomeBarFade from '../../components/HomeBarFade.js';
import ListRow from '../../components/ListRow.js';
import PhotoThumbnail from '../../components/photos/PhotoThumbnail.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import Skeleton from '../../components/Skeleton.js';
import VirtualList from '../../components/VirtualList.js';
import { LAYOUT } from '../../constants/theme.js';
import { useActor } from '../../hooks/useActor.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useBottomOffsets } from '../../hooks/useBottomOffsets.js';
import { useProjectPhotos } from '../../hooks/useProjectPhotos.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useToast } from '../../hooks/useToast.js';
import { useWorkspaceServices } from '../../hooks/useWorkspaceServices.js';
import { getMemberName } from '../../services/store/selectors.js';
import { getPhotoTitle } from './getPhotoTitle.js';
import { listRestorablePhotos } from './listRestorablePhotos.js';
import PhotoFallback from './PhotoFallback.js';

const URGENT_DAY_COUNT = 3;

const LIST_SKELETON = (
  <>
    <Skeleton className="h-[68px] rounded-card" />
    <Skeleton className="h-24 rounded-card" />
    <Skeleton className="h-24 rounded-card" />
    <Skeleton className="h-24 rounded-card" />
  </>
);

function DeletedPhotoRow({ photo, remainingDayCount }) {
  const { t } = useTranslation();
  const { store } = useWorkspaceServices();
  const { showToast } = useToast();
  const { runAction } = useAsyncAction();
  const canRestore = canDeletePhoto(useActor(), photo);
  const authorName = useRecords((state) => getMemberName(state, photo.capture.capturedBy));
  const title = getPhotoTitle(photo);

  async function restorePhoto() {
    await store.commit([{ type: 'photo.restore', recordId: photo.id, fields: {} }]);
    showToast({ message: t('photos.deleted.restored') });
  }

  return (
    <ListRow
      left={<PhotoThumbnail photo={photo} edge={72} />}
      title={title}
      subtitle={canRestore ? authorName : t('photos.deleted.askToRestore', { name: authorName })}
      className="mb-2"
    >
      <View className="mt-1.5 flex-row flex-wrap items-center justify-between">
        <Badge
          icon="time-outline"
          tone={remainingDayCount <= URGENT_DAY_COUNT ? 'danger' : 'neutral'}
          label={t('photos.deleted.daysLeft', { count: remainingDayCount })}
        />
        {canRestore && (
          <Button
            variant="link"
            label={t('photos.deleted.restore')}
            accessibilityLabel={t('photos.deleted.restoreLabel', { title })}
            onPress={() => runAction(restorePhoto)}
            className="-my-2.5 px-1"
          />
        )}
      </View>
    </ListRow>
  );
}

export default function RecentlyDeletedScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const { store } = useWorkspaceServices();
  const { aboveHomeBar } = useBottomOffsets();
  const projectTitle = useRecords((state) => state.projects.get(projectId)?.title);
  const { status, deletedPhotos, reload } = useProjectPhotos(projectId);
  if (status !== 'ready') {
    return (
      <PhotoFallback title={t('photos.deleted.title')} status={status} skeleton={LIST_SKELETON} onRetry={reload} />
    );
  }

  const entries = listRestorablePhotos(deletedPhotos, store.getCorrectedTimeMs());
  const explanation = t('photos.deleted.explanation', { dayCount: LIMITS.deletedPhotoRetentionDays });
  return (
    <Screen>
      <ScreenHeader title={t('photos.deleted.title')} subtitle={projectTitle} />
      {entries.length === 0 ? (
        <EmptyState
          icon="trash-outline"
          title={t('photos.deleted.emptyTitle')}
          message={explanation}
          action={{ label: t('photos.backToProject'), variant: 'secondary', onPress: () => navigation.goBack() }}
        />
      ) : (
        <View className="w-full max-w-form flex-1 self-center">
          <VirtualList
            data={entries}
            keyExtractor={({ photo }) => photo.id}
            renderItem={({ item }) => <DeletedPhotoRow {...item} />}
            ListHeaderComponent={<Banner tone="neutral" icon="time-outline" message={explanation} className="mb-3" />}
            contentContainerStyle={{ paddingHorizontal: LAYOUT.gutter, paddingBottom: aboveHomeBar }}
          />
        </View>
      )}
      <HomeBarFade />
    </Screen>
  );
}
