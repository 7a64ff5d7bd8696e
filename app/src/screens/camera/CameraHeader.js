import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import IconButton from '../../components/IconButton.js';
import { useLayout } from '../../hooks/useLayout.js';

const NEXT_FLASH_MODES = { off: 'auto', auto: 'on', on: 'off' };

function FlashButton({ flash, onFlashChange }) {
  const { t } = useTranslation();
  return (
    <View>
      <IconButton
        icon={flash === 'off' ? 'flash-off-outline' : 'flash'}
        variant={flash === 'on' ? 'accent' : 'fill'}
        label={t(`camera.flash.${flash}`)}
        onPress={() => onFlashChange(NEXT_FLASH_MODES[flash])}
      />
      {flash === 'auto' && (
        <View aria-hidden className="pointer-events-none absolute bottom-1.5 right-2">
          <AppText variant="caption" allowFontScaling={false}>
            {t('camera.flashAutoLetter')}
          </AppText>
        </View>
      )}
    </View>
  );
}

export default function CameraHeader({ project, flash, onFlashChange, isTorchOn, onTorchChange }) {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  return (
    <View className={`items-center justify-center gap-3 px-gutter py-2 ${isLandscape ? 'flex-col' : 'flex-row'}`}>
      <FlashButton flash={flash} onFlashChange={onFlashChange} />
      {!isLandscape && (
        <View className="flex-1">
          <AppText role="heading" variant="rowTitle" numberOfLines={1} className="text-center">
            {project?.title}
          </AppText>
          <AppText variant="meta" tone="secondary" numberOfLines={1} className="text-center">
            {project?.reference}
          </AppText>
        </View>
      )}
      <IconButton
        role="switch"
        aria-checked={isTorchOn}
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        variant={isTorchOn ? 'accent' : 'fill'}
        label={t('camera.torch')}
        onPress={() => onTorchChange(!isTorchOn)}
      />
    </View>
  );
}
