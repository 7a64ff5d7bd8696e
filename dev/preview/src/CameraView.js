// Stand-in for the camera: the viewfinder shows a JPEG from the camera directory, and each picture moves to the next.
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { callBridge, DEVICE_URL } from './bridge.js';
import { switchStore } from './switchStore.js';

const MAX_EXTRA_ZOOM = 3;
const IMAGE_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover', pointerEvents: 'none' };

const createViewfinderUrl = () => `${DEVICE_URL}/viewfinder?frameId=${crypto.randomUUID()}`;
const getFailure = () => switchStore.getState().cameraFailure;

export default function CameraView({ ref, style, isTorchOn, zoom = 0, onReady, onError }) {
  const [viewfinderUrl, setViewfinderUrl] = useState(createViewfinderUrl);
  const hasFailedToStart = useSyncExternalStore(switchStore.subscribe, getFailure) === 'start';
  const statusRef = useRef('starting');
  const handleError = useEffectEvent((error) => onError?.(error));

  useEffect(() => {
    if (!hasFailedToStart) return;
    statusRef.current = 'starting';
    handleError(new Error('The camera failed to start'));
  }, [hasFailedToStart]);

  useImperativeHandle(ref, () => {
    async function takePicture() {
      if (statusRef.current !== 'ready') throw new Error(`takePicture was called while ${statusRef.current}`);
      if (getFailure() === 'capture') throw new Error('The camera failed to capture an image');
      statusRef.current = 'capturing';
      try {
        return await callBridge('camera.takePicture');
      } finally {
        statusRef.current = 'ready';
        setViewfinderUrl(createViewfinderUrl());
      }
    }
    return { takePicture };
  }, []);

  function handleLoad() {
    if (statusRef.current !== 'starting') return;
    statusRef.current = 'ready';
    onReady?.();
  }

  const effects = { scale: String(1 + zoom * MAX_EXTRA_ZOOM), filter: isTorchOn ? 'brightness(1.25)' : 'none' };
  return (
    <View style={[style, { overflow: 'hidden' }]}>
      {!hasFailedToStart && (
        <img alt="" src={viewfinderUrl} style={{ ...IMAGE_STYLE, ...effects }} onLoad={handleLoad} />
      )}
    </View>
  );
}
