import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useUploadState } from '../../hooks/useUploadState.js';
import AppText from '../AppText.js';
import Badge from '../Badge.js';
import Icon from '../Icon.js';
import PhotoImage from './PhotoImage.js';

const UPLOAD_ICONS = { pending: 'cloud-upload-outline', uploading: 'cloud-upload' };

function StatusIcon({ name }) {
  return (
    <View className="h-[26px] w-[26px] items-center justify-center rounded-full bg-scrim">
      <Icon name={name} size={15} tone="white" />
    </View>
  );
}

function WaitingPlaceholder() {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center justify-center gap-0.5 px-1.5">
      <Icon name="time-outline" size={22} tone="muted" />
      <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.15} className="text-center">
        {t('photos.grid.waiting')}
      </AppText>
    </View>
  );
}

function SelectionOverlay({ isSelected }) {
  return (
    <View
      className={`absolute inset-0 rounded-thumbnail border-[3px] p-0.5 ${isSelected ? 'border-accent' : 'border-transparent'}`}
    >
      <View
        className={`h-[26px] w-[26px] items-center justify-center rounded-full border-2 ${isSelected ? 'border-accent bg-accent' : 'border-white bg-scrim'}`}
      >
        {isSelected && <Icon name="checkmark-sharp" size={17} tone="on-accent" />}
      </View>
    </View>
  );
}

/** A square as wide as its parent. It is a checkbox when `isSelected` is defined. Handlers receive `photo`. */
function PhotoTile({ photo, label, isSelected, onPress, onLongPress }) {
  const { t } = useTranslation();
  const uploadState = useUploadState(photo);
  const { caption, includeInReport } = photo.annotation;
  const isSelectable = isSelected !== undefined;
  const isImported = photo.capture.source === 'import';
  const labelParts = [
    label,
    caption,
    uploadState !== 'uploaded' && t(`photos.grid.uploadStates.${uploadState}`),
    isImported && t('photos.grid.imported'),
    !includeInReport && t('photos.grid.excluded'),
  ];

  return (
    <Pressable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={() => onPress(photo)}
      onLongPress={onLongPress && (() => onLongPress(photo))}
      className="aspect-square w-full overflow-hidden rounded-thumbnail bg-fill active:opacity-70"
    >
      {uploadState === 'waiting' ? <WaitingPlaceholder /> : <PhotoImage photo={photo} />}
      <View className="absolute right-[5px] top-[5px]">
        {uploadState in UPLOAD_ICONS && <StatusIcon name={UPLOAD_ICONS[uploadState]} />}
        {uploadState === 'failed' && <Badge tone="danger" icon="alert-circle" label={t('photos.grid.failed')} />}
      </View>
      <View className="absolute bottom-[5px] left-[5px] flex-row gap-0.5">
        {Boolean(caption) && <StatusIcon name="chatbox-ellipses-outline" />}
        {isImported && <StatusIcon name="download-outline" />}
        {!includeInReport && <StatusIcon name="eye-off-outline" />}
      </View>
      {isSelectable && <SelectionOverlay isSelected={isSelected} />}
    </Pressable>
  );
}

export default memo(PhotoTile);
