import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState.js';
import HomeBarFade from '../../components/HomeBarFade.js';
import ListRow from '../../components/ListRow.js';
import PhotoGrid from '../../components/photos/PhotoGrid.js';
import PhotoThumbnail from '../../components/photos/PhotoThumbnail.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useBottomOffsets } from '../../hooks/useBottomOffsets.js';
import { useProjectPhotos } from '../../hooks/useProjectPhotos.js';
import { useUndoableCommit } from '../../hooks/useUndoableCommit.js';
import { buildPairing, listPairCandidates, orderPair } from '../../services/photos/pairing.js';
import { getPhotoTitle } from './getPhotoTitle.js';
import PhotoFallback from './PhotoFallback.js';

export default function PairPickerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { projectId, photoId } = route.params;
  const commitWithUndo = useUndoableCommit();
  const { aboveHomeBar } = useBottomOffsets();
  const { runAction } = useAsyncAction();
  const { status, photos, reload } = useProjectPhotos(projectId);
  const candidates = useMemo(() => listPairCandidates(photos, photoId), [photos, photoId]);
  const photo = photos.find(({ id }) => id === photoId);
  if (!photo) return <PhotoFallback title={t('photos.pairs.pickerTitle')} status={status} onRetry={reload} />;

  async function pairPhoto(otherPhoto) {
    await commitWithUndo(buildPairing(orderPair(photo, otherPhoto)), t('photos.pairs.paired'));
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={t('photos.pairs.pickerTitle')} />
      {candidates.length === 0 ? (
        <EmptyState
          icon="images-outline"
          title={t('photos.pairs.pickerEmptyTitle')}
          message={t('photos.pairs.pickerEmptyMessage')}
          action={{ label: t('photos.pairs.backToPhoto'), variant: 'secondary', onPress: () => navigation.goBack() }}
        />
      ) : (
        <>
          <ListRow
            left={<PhotoThumbnail photo={photo} edge={72} />}
            title={getPhotoTitle(photo)}
            subtitle={t('photos.pairs.pickerHint')}
            className="mx-gutter mb-1"
          />
          <PhotoGrid
            bottomOffset={aboveHomeBar}
            photos={candidates}
            onPressPhoto={(otherPhoto) => runAction(() => pairPhoto(otherPhoto))}
          />
        </>
      )}
      <HomeBarFade />
    </Screen>
  );
}
