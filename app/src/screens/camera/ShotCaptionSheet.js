import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../components/AppText.js';
import CaptionField from '../../components/photos/CaptionField.js';
import PhotoThumbnail from '../../components/photos/PhotoThumbnail.js';
import SectionLabel from '../../components/SectionLabel.js';
import Sheet from '../../components/Sheet.js';
import SheetButton from '../../components/SheetButton.js';
import { useCloseSheet } from '../../hooks/useCloseSheet.js';
import { useRecords } from '../../hooks/useRecords.js';
import { parseCaption } from '../../services/photos/createCaptionDrafts.js';

function RecentCaptions({ captions, onSelect }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();

  function handlePress(caption) {
    onSelect(caption);
    closeSheet();
  }

  return (
    <>
      <SectionLabel>{t('camera.caption.recent')}</SectionLabel>
      <View className="flex-row flex-wrap gap-2">
        {captions.map((caption) => (
          <Pressable
            key={caption}
            role="button"
            aria-label={caption}
            onPress={() => handlePress(caption)}
            className="min-h-11 max-w-full justify-center rounded-full border border-border px-3.5 active:opacity-60"
          >
            <AppText variant="metaStrong" numberOfLines={1}>
              {caption}
            </AppText>
          </Pressable>
        ))}
      </View>
    </>
  );
}

/** Every way of closing the sheet calls `onClose`, which saves the draft. */
export default function ShotCaptionSheet({ photo, drafts, onClose }) {
  const { t } = useTranslation();
  const recentCaptions = useRecords((state) => state.preferences.recentCaptions ?? []);
  const isValid = useStore(drafts.state, (state) => parseCaption(state.textByPhotoId[photo.id]).success);
  const hasSuggestions = recentCaptions.length > 0;
  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={t('camera.caption.title')}
      footer={<SheetButton label={t('photos.caption.save')} isDisabled={!isValid} />}
    >
      <View className="flex-row gap-3">
        <View className="pt-[22px]">
          <PhotoThumbnail photo={photo} edge={90} />
        </View>
        <CaptionField photo={photo} drafts={drafts} autoFocus={!hasSuggestions} className="flex-1" />
      </View>
      {hasSuggestions && (
        <RecentCaptions captions={recentCaptions} onSelect={(caption) => drafts.setText(photo.id, caption)} />
      )}
    </Sheet>
  );
}
