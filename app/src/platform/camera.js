import { Camera, CameraView } from 'expo-camera';
import pTimeout from 'p-timeout';
import { useImperativeHandle, useRef } from 'react';
import { Platform } from 'react-native';
import { getPermissionStatus } from './getPermissionStatus.js';

const CAPTURE_TIMEOUT_MS = 15_000;
const JPEG_QUALITY = 0.8;

// Android otherwise decodes the sensor's full resolution in memory. It falls back to the nearest smaller size.
const ANDROID_PROPS = { ratio: '4:3', pictureSize: '4000x3000' };

async function capturePicture(cameraView) {
  // `exif` and `skipProcessing` stay off: with either, Android does not rotate the pixels upright.
  const picture = await pTimeout(cameraView.takePictureAsync({ quality: JPEG_QUALITY }), {
    milliseconds: CAPTURE_TIMEOUT_MS,
  });
  // A failed write on iOS resolves without a uri.
  if (!picture?.uri) throw new Error('takePictureAsync resolved without a uri');
  return { uri: picture.uri, widthPx: picture.width, heightPx: picture.height };
}

/** iOS crops each photo to this view's aspect ratio, so `style` must make it 3:4, or 4:3 in landscape. */
function CameraPreview({ ref, style, flash, isTorchOn, zoom, onReady, onError }) {
  const cameraViewRef = useRef(null);
  const isReadyRef = useRef(false);
  const isCapturingRef = useRef(false);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      // On Android an early capture never settles.
      if (!isReadyRef.current) throw new Error('takePicture was called before onReady');
      if (isCapturingRef.current) throw new Error('takePicture was called during another capture');
      isCapturingRef.current = true;
      try {
        return await capturePicture(cameraViewRef.current);
      } finally {
        isCapturingRef.current = false;
      }
    },
  }));

  function handleCameraReady() {
    isReadyRef.current = true;
    onReady();
  }

  return (
    <CameraView
      ref={cameraViewRef}
      style={style}
      flash={flash}
      enableTorch={isTorchOn}
      zoom={zoom}
      // Android's own shutter animation turns the whole window white, on top of the viewfinder's blink.
      animateShutter={false}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={handleCameraReady}
      onMountError={({ message }) => onError(new Error(message))}
      {...(Platform.OS === 'android' && ANDROID_PROPS)}
    />
  );
}

export const camera = {
  getPermission: async () => getPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => getPermissionStatus(await Camera.requestCameraPermissionsAsync()),
  View: CameraPreview,
};
