import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useCaptionDrafts } from '../../hooks/useCaptionDrafts.js';
import { useProjectPhotos } from '../../hooks/useProjectPhotos.js';
import { listPairsOfPhoto } from '../../services/photos/pairing.js';
import AnnotationFields from './detail/AnnotationFields.js';
import CapturePanel from './detail/CapturePanel.js';
import DetailLayout from './detail/DetailLayout.js';
import PairRows from './detail/PairRows.js';
import PhotoMenu from './detail/PhotoMenu.js';
import { sortByInitialOrder } from './detail/photoPaging.js';
import PhotoViewer from './detail/PhotoViewer.js';
import PhotoFallback from './PhotoFallback.js';

function PhotoDetail({ projectPhotos, initialPhotoId }) {
  const { t } = useTranslation();
  const captions = useCaptionDrafts();
  const { runAction } = useAsyncAction();
  const [photoId, setPhotoId] = useState(initialPhotoId);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [initialPhotos] = useState(projectPhotos);
  const photos = useMemo(() => sortByInitialOrder(projectPhotos, initialPhotos), [projectPhotos, initialPhotos]);

  usePreventRemove(captions.isDirty, ({ data }) => runAction(() => captions.saveAndDispatch(data.action)));

  function selectPhoto(nextPhotoId) {
    captions.saveCaptions();
    setPhotoId(nextPhotoId);
  }

  const index = photos.findIndex(({ id }) => id === photoId);
  if (index === -1) return <PhotoFallback title={t('photos.title')} status="ready" />;

  const photo = photos[index];
  const pairs = listPairsOfPhoto(photos, photoId);
  return (
    <Screen>
      <ScreenHeader
        title={t('photos.position', { number: index + 1, count: photos.length })}
        right={
          <PhotoMenu
            photo={photo}
            pairs={pairs}
            adjacentPhoto={photos[index + 1] ?? photos[index - 1]}
            onSelectPhoto={selectPhoto}
          />
        }
      />
      <DetailLayout
        isFullScreen={isFullScreen}
        viewer={
          <PhotoViewer
            photos={photos}
            index={index}
            onSelectPhoto={selectPhoto}
            isFullScreen={isFullScreen}
            onFullScreenChange={setIsFullScreen}
          />
        }
      >
        <AnnotationFields key={photo.id} photo={photo} captions={captions} />
        <PairRows photo={photo} pairs={pairs} />
        <CapturePanel photo={photo} />
      </DetailLayout>
    </Screen>
  );
}

export default function PhotoDetailScreen({ route }) {
  const { t } = useTranslation();
  const { status, photos, reload } = useProjectPhotos(route.params.projectId);
  if (status !== 'ready') return <PhotoFallback title={t('photos.title')} status={status} onRetry={reload} />;
  return <PhotoDetail projectPhotos={photos} initialPhotoId={route.params.photoId} />;
}
