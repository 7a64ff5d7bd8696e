import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import ErrorState from '../../components/ErrorState.js';
import AspectFrame from '../../components/photos/AspectFrame.js';
import ScrollColumn from '../../components/ScrollColumn.js';
import { useLayout } from '../../hooks/useLayout.js';
import { usePlatform } from '../../hooks/usePlatform.js';
import ZoomButtons from './ZoomButtons.js';

// Doubling the distance between the fingers adds this much of the camera's 0–1 zoom range.
const ZOOM_PER_DOUBLING = 0.2;
const BLINK_OPACITY = 0.7;
const BLINK_DURATION_MS = 180;

function createZoomGesture(setZoom) {
  return Gesture.Pinch()
    .withTestId('camera-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange }) => setZoom((zoom) => clamp(zoom + Math.log2(scaleChange) * ZOOM_PER_DOUBLING, 0, 1)));
}

/**
 * The live picture, with `children` over it. iOS crops a photo to its preview, so the frame has the sensor's ratio.
 * `status` is 'starting', 'ready' or 'failed'. `ref` has `takePicture()`.
 */
export default function Viewfinder({ ref, flash, isTorchOn, status, onStatusChange, children }) {
  const { t } = useTranslation();
  const { camera } = usePlatform();
  const { isLandscape } = useLayout();
  const cameraRef = useRef(null);
  const [zoom, setZoom] = useState(0);
  const zoomGesture = useMemo(() => createZoomGesture(setZoom), []);
  const blinkOpacity = useSharedValue(0);
  const blinkStyle = useAnimatedStyle(() => ({ opacity: blinkOpacity.get() }));

  useImperativeHandle(ref, () => ({
    takePicture() {
      blinkOpacity.set(
        withSequence(withTiming(BLINK_OPACITY, { duration: 0 }), withTiming(0, { duration: BLINK_DURATION_MS })),
      );
      return cameraRef.current.takePicture();
    },
  }));

  if (status === 'failed') {
    return (
      <View className="flex-1">
        <ScrollColumn bottomOffset={0}>
          <ErrorState
            title={t('camera.failure.title')}
            message={t('camera.failure.message')}
            onRetry={() => onStatusChange('starting')}
          />
        </ScrollColumn>
      </View>
    );
  }

  return (
    <AspectFrame aspectRatio={isLandscape ? 4 / 3 : 3 / 4}>
      {(size) => (
        <View style={size}>
          <camera.View
            ref={cameraRef}
            style={StyleSheet.absoluteFill}
            flash={flash}
            isTorchOn={isTorchOn}
            zoom={zoom}
            onReady={() => onStatusChange('ready')}
            onError={() => onStatusChange('failed')}
          />
          <Animated.View style={[StyleSheet.absoluteFill, blinkStyle]}>
            <View className="flex-1 bg-black" />
          </Animated.View>
          <GestureDetector gesture={zoomGesture}>
            <View testID="viewfinder" collapsable={false} style={StyleSheet.absoluteFill} />
          </GestureDetector>
          {children}
          <ZoomButtons zoom={zoom} onZoomChange={setZoom} />
        </View>
      )}
    </AspectFrame>
  );
}
