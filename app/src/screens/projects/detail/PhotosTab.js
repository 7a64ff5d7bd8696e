import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import EmptyState from '../../../components/EmptyState.js';
import ErrorState from '../../../components/ErrorState.js';
import PhotoGrid from '../../../components/photos/PhotoGrid.js';
import Skeleton from '../../../components/Skeleton.js';
import { usePlatform } from '../../../hooks/usePlatform.js';

function StageSkeleton() {
  return (
    <View className="gap-3.5">
      <Skeleton className="h-4 w-24 rounded-full" />
      <View className="flex-row gap-2">
        <Skeleton className="h-28 flex-1 rounded-thumbnail" />
        <Skeleton className="h-28 flex-1 rounded-thumbnail" />
        <Skeleton className="h-28 flex-1 rounded-thumbnail" />
      </View>
    </View>
  );
}

function GridPlaceholder({ status, onRetry, onImport }) {
  const { t } = useTranslation();
  if (status === 'error') return <ErrorState message={t('photos.loadFailed')} onRetry={onRetry} />;
  if (status === 'loading') {
    return (
      <View accessible aria-label={t('common.loading')} className="gap-6 px-gutter pt-3.5">
        <StageSkeleton />
        <StageSkeleton />
      </View>
    );
  }
  return (
    <EmptyState
      icon="camera-outline"
      title={t('projects.detail.noPhotosTitle')}
      message={t('projects.detail.noPhotosMessage')}
      action={{ variant: 'link', icon: 'images-outline', label: t('projects.menu.importPhotos'), onPress: onImport }}
      className="mt-3"
    />
  );
}

/** `status` and `photos` are those of `useProjectPhotos`. A long press on a photo starts `selection` with it. */
export default function PhotosTab({ status, photos, selection, header, onRetry, onImport }) {
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const { isActive, selectedIds, setSelectedIds, selectPhotos } = selection;

  const openPhoto = useCallback(
    (photo) => navigation.navigate('PhotoDetail', { projectId: photo.annotation.projectId, photoId: photo.id }),
    [navigation],
  );
  const startSelection = useCallback(
    (photo) => {
      haptics.triggerImpact();
      selectPhotos([photo]);
    },
    [haptics, selectPhotos],
  );
  const interactionProps = isActive
    ? { selectedIds, onSelectionChange: setSelectedIds }
    : { onPressPhoto: openPhoto, onLongPressPhoto: startSelection };

  return (
    <PhotoGrid
      photos={photos}
      header={header}
      emptyState={<GridPlaceholder status={status} onRetry={onRetry} onImport={onImport} />}
      {...interactionProps}
    />
  );
}
