import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText.js';
import { useLayout } from '../../hooks/useLayout.js';
import { CAMERA_STAGES } from './cameraPhotos.js';

// The five labels need this width at the default text size. They grow only as far as the window allows, so that no
// stage is ever out of sight.
const MIN_ROW_WIDTH = 320;

export default function StageSelector({ stage, onStageChange }) {
  const { t } = useTranslation();
  const { width, isLandscape } = useLayout();
  return (
    <View
      role="radiogroup"
      aria-label={t('photos.stage')}
      className={`self-center ${isLandscape ? 'gap-1 pl-3' : 'w-full max-w-[440px] flex-row px-1.5 pt-2'}`}
    >
      {CAMERA_STAGES.map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-label={t(`common.stages.${option}`)}
          aria-checked={option === stage}
          onPress={() => onStageChange(option)}
          className={`min-h-11 min-w-11 items-center justify-center rounded-full active:opacity-70 ${isLandscape ? 'px-3.5' : 'grow'} ${option === stage ? 'bg-accent' : 'bg-page'}`}
        >
          <AppText
            variant="metaStrong"
            tone={option === stage ? 'on-accent' : 'ink'}
            maxFontSizeMultiplier={Math.max(1, width / MIN_ROW_WIDTH)}
          >
            {t(`common.stages.${option}`)}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}
