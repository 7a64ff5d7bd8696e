import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import PhotoFrame from '../../components/photos/PhotoFrame.js';
import PhotoImage from '../../components/photos/PhotoImage.js';
import { useTheme } from '../../hooks/useTheme.js';

const INITIAL_OPACITY_PERCENT = 40;
const MAX_OPACITY_PERCENT = 90;
const SLIDER_STYLE = { height: 44 };

/** The before photo, translucent over the live picture, with a slider for its opacity. */
export default function BeforeOverlay({ photo }) {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const [opacityPercent, setOpacityPercent] = useState(INITIAL_OPACITY_PERCENT);
  return (
    <>
      <View
        testID="before-overlay"
        className="pointer-events-none absolute inset-0"
        style={{ opacity: opacityPercent / 100 }}
      >
        <PhotoFrame photo={photo}>{(size) => <PhotoImage photo={photo} showMarkup={false} style={size} />}</PhotoFrame>
      </View>
      <View className="absolute bottom-3 left-3 right-3 rounded-card bg-scrim px-3.5 pt-2.5">
        <View className="flex-row gap-2">
          <AppText variant="caption" tone="white" className="flex-1">
            {t('camera.overlay.hint')}
          </AppText>
          <AppText variant="caption" tone="white" aria-hidden>
            {opacityPercent}%
          </AppText>
        </View>
        <Slider
          accessibilityLabel={t('camera.overlay.opacity')}
          style={SLIDER_STYLE}
          value={INITIAL_OPACITY_PERCENT}
          maximumValue={MAX_OPACITY_PERCENT}
          step={5}
          onValueChange={setOpacityPercent}
          minimumTrackTintColor={colours.accent}
          maximumTrackTintColor={colours.muted}
          thumbTintColor={colours.white}
        />
      </View>
    </>
  );
}
