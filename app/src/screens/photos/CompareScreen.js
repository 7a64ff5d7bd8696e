import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import Badge from '../../components/Badge.js';
import Card from '../../components/Card.js';
import Chip from '../../components/Chip.js';
import IconButton from '../../components/IconButton.js';
import DarkScreen from '../../components/photos/DarkScreen.js';
import PhotoFrame from '../../components/photos/PhotoFrame.js';
import PhotoPlaceholder from '../../components/photos/PhotoPlaceholder.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useBottomOffsets } from '../../hooks/useBottomOffsets.js';
import { useLargePhotoUri } from '../../hooks/useLargePhotoUri.js';
import { useProjectPhotos } from '../../hooks/useProjectPhotos.js';
import { useUndoableCommit } from '../../hooks/useUndoableCommit.js';
import { buildUnpairing } from '../../services/photos/pairing.js';
import { formatDateTime, getCaptureDate } from '../../utils/format.js';
import CompareSideBySide from './CompareSideBySide.js';
import CompareSlider from './CompareSlider.js';
import PhotoFallback from './PhotoFallback.js';
import { restrictLineBreaks } from './restrictLineBreaks.js';

const VIEW_ICONS = { slider: 'swap-horizontal', sideBySide: 'albums-outline' };

function ViewSelector({ view, onViewChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('photos.pairs.viewGroup')} className="flex-row justify-center gap-2 pt-3">
      {Object.entries(VIEW_ICONS).map(([name, icon]) => (
        <Chip
          key={name}
          role="radio"
          icon={icon}
          label={t(`photos.pairs.views.${name}`)}
          isSelected={name === view}
          onPress={() => onViewChange(name)}
        />
      ))}
    </View>
  );
}

function PhotoSummary({ photo: { annotation, capture } }) {
  const { t } = useTranslation();
  const time = restrictLineBreaks(formatDateTime(getCaptureDate(capture)));
  return (
    <Card className="flex-1 gap-1.5 p-3">
      <Badge tone={annotation.stage} label={t(`common.stages.${annotation.stage}`)} className="self-start" />
      {Boolean(annotation.caption) && (
        <AppText variant="metaStrong" numberOfLines={2}>
          {annotation.caption}
        </AppText>
      )}
      <AppText variant="meta" tone="secondary" className="mt-auto">
        {capture.source === 'import' ? t('photos.pairs.importedAt', { time }) : time}
      </AppText>
    </Card>
  );
}

/** The slider takes every touch, so until both images are ready this shows a placeholder with its Try again. */
function Comparison({ before, after, view }) {
  const images = [useLargePhotoUri(before), useLargePhotoUri(after)];
  const missingImage = images.find(({ status }) => status !== 'ready');
  const reloadImages = () => images.forEach(({ reload }) => reload());

  if (missingImage) {
    return (
      <View className="flex-1 items-center justify-center bg-fill">
        <PhotoPlaceholder status={missingImage.status} isDetailed onRetry={reloadImages} />
      </View>
    );
  }
  if (view === 'sideBySide') return <CompareSideBySide before={before} after={after} />;
  return <PhotoFrame photo={after}>{(size) => <CompareSlider before={before} after={after} size={size} />}</PhotoFrame>;
}

export default function CompareScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { projectId, beforePhotoId, afterPhotoId } = route.params;
  const { aboveHomeBar } = useBottomOffsets();
  const { runAction } = useAsyncAction();
  const commitWithUndo = useUndoableCommit();
  const { status, photos, reload } = useProjectPhotos(projectId);
  const [view, setView] = useState('slider');
  const before = photos.find(({ id }) => id === beforePhotoId);
  const after = photos.find(({ id }) => id === afterPhotoId);
  const title = t('photos.pairs.compareTitle');
  if (!before || !after) return <PhotoFallback title={title} status={status} onRetry={reload} />;

  async function unpairAndClose() {
    await commitWithUndo(buildUnpairing([{ before, after }]), t('photos.pairs.unpaired'));
    navigation.goBack();
  }

  return (
    <DarkScreen>
      <ScreenHeader
        title={title}
        subtitle={view === 'slider' && t('photos.pairs.sliderHint')}
        right={
          <IconButton
            icon="unlink-outline"
            label={t('photos.pairs.unpair')}
            onPress={() => runAction(unpairAndClose)}
          />
        }
      />
      <Comparison before={before} after={after} view={view} />
      <ViewSelector view={view} onViewChange={setView} />
      <View
        className="w-full max-w-form flex-row gap-2 self-center px-gutter pt-3"
        style={{ paddingBottom: aboveHomeBar }}
      >
        <PhotoSummary photo={before} />
        <PhotoSummary photo={after} />
      </View>
    </DarkScreen>
  );
}
