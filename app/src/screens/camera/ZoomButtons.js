import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../components/IconButton.js';

const ZOOM_STEP = 0.125;

/** Zoom for one hand, which cannot pinch. `zoom` is in the camera's 0–1 range. */
export default function ZoomButtons({ zoom, onZoomChange }) {
  const { t } = useTranslation();
  return (
    <View className="absolute bottom-24 right-3 rounded-full bg-scrim">
      <IconButton
        variant="overlay"
        icon="add"
        label={t('camera.zoomIn')}
        isDisabled={zoom === 1}
        onPress={() => onZoomChange(Math.min(zoom + ZOOM_STEP, 1))}
        className="!bg-transparent"
      />
      <IconButton
        variant="overlay"
        icon="remove"
        label={t('camera.zoomOut')}
        isDisabled={zoom === 0}
        onPress={() => onZoomChange(Math.max(zoom - ZOOM_STEP, 0))}
        className="!bg-transparent"
      />
    </View>
  );
}
