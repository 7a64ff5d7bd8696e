import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, View } from 'react-native';
import Icon from '../../components/Icon.js';
import OverlayLabel from '../../components/photos/OverlayLabel.js';
import PhotoImage from '../../components/photos/PhotoImage.js';

function ShotThumbnail({ photo, number, onPress }) {
  const { t } = useTranslation();
  const { stage, caption } = photo.annotation;
  return (
    <Pressable
      role="button"
      aria-label={t('camera.shotLabel', { number, stage: t(`common.stages.${stage}`) })}
      onPress={() => onPress(photo)}
      className="mr-1.5 h-[52px] w-[52px] overflow-hidden rounded-thumbnail border-2 border-white active:opacity-70"
    >
      <PhotoImage photo={photo} />
      {Boolean(caption) && (
        <View className="absolute bottom-0.5 right-0.5 rounded-full bg-scrim p-1">
          <Icon name="chatbox-ellipses" size={11} tone="white" />
        </View>
      )}
    </Pressable>
  );
}

/** The shots of this visit, newest first, along the bottom of the viewfinder. */
export default function ShotStrip({ shots, pendingCount, onShotPress }) {
  const { t } = useTranslation();
  const isSaving = pendingCount > 0;
  if (shots.length === 0 && !isSaving) return null;
  return (
    <View className="absolute bottom-3 left-3 right-3 h-[52px] flex-row items-center gap-2">
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        windowSize={3}
        data={shots}
        renderItem={({ item, index }) => (
          <ShotThumbnail photo={item} number={shots.length - index} onPress={onShotPress} />
        )}
      />
      <OverlayLabel
        aria-live="polite"
        icon={isSaving ? 'time' : 'checkmark-circle'}
        label={
          isSaving ? t('camera.savingCount', { count: pendingCount }) : t('camera.savedCount', { count: shots.length })
        }
      />
    </View>
  );
}
