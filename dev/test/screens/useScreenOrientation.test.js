import { renderHook } from '@testing-library/react-native';
import { useScreenOrientation } from '@workmark/app/src/navigation/useScreenOrientation.js';
import { Dimensions } from 'react-native';

it('locks a phone to portrait', () => {
  Dimensions.set({ window: { width: 390, height: 844 }, screen: { width: 390, height: 844 } });

  expect(renderHook(useScreenOrientation).result.current).toBe('portrait_up');
});

it('unlocks a tablet that launched the app in a letterboxed portrait window', () => {
  Dimensions.set({ window: { width: 500, height: 800 }, screen: { width: 1280, height: 800 } });

  expect(renderHook(useScreenOrientation).result.current).toBe('default');
});
