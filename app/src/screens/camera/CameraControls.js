import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useTheme } from '../../hooks/useTheme.js';

const SIDE_BUTTON_CLASSES = 'h-16 w-16 items-center justify-center rounded-full active:opacity-70';

export default function CameraControls({
  isShutterEnabled,
  isCaptionEnabled,
  isClosing,
  onShutterPress,
  onCaptionPress,
  onDonePress,
}) {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { isLandscape } = useLayout();
  const layoutClasses = isLandscape
    ? 'h-full max-h-[440px] flex-col-reverse px-gutter'
    : 'w-full max-w-[440px] flex-row pt-3';
  return (
    <View className={`items-center justify-evenly self-center ${layoutClasses}`}>
      <Pressable
        role="button"
        aria-label={t('camera.caption.open')}
        disabled={!isCaptionEnabled}
        onPress={onCaptionPress}
        className={`bg-fill ${SIDE_BUTTON_CLASSES} ${isCaptionEnabled ? '' : 'opacity-40'}`}
      >
        <Icon name="chatbox-ellipses-outline" size={24} />
      </Pressable>
      <Pressable
        role="button"
        aria-label={t('camera.shutter')}
        disabled={!isShutterEnabled}
        onPress={onShutterPress}
        className={`rounded-full border-4 border-white p-[3px] active:opacity-70 ${isShutterEnabled ? '' : 'opacity-40'}`}
      >
        <View className="h-[74px] w-[74px] rounded-full bg-accent" />
      </Pressable>
      <Pressable
        role="button"
        aria-label={t('common.done')}
        aria-busy={isClosing}
        disabled={isClosing}
        onPress={onDonePress}
        className={`bg-white ${SIDE_BUTTON_CLASSES}`}
      >
        {isClosing ? (
          <ActivityIndicator aria-hidden color={colours['on-accent']} />
        ) : (
          <AppText variant="rowTitle" tone="on-accent" maxFontSizeMultiplier={1.3}>
            {t('common.done')}
          </AppText>
        )}
      </Pressable>
    </View>
  );
}
