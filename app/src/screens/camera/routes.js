import CameraScreen from './CameraScreen.js';

export const cameraRoutes = {
  Camera: { component: CameraScreen, options: { animation: 'fade', gestureEnabled: false, orientation: 'default' } },
};
