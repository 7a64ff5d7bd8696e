import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BottomFade from './BottomFade.js';

const FADE_HEIGHT = 26;

/** Stops scrolling content from showing under the home bar, on a screen with no bottom bar. */
export default function HomeBarFade() {
  const hasHomeBar = useSafeAreaInsets().bottom > 0;
  return hasHomeBar && <BottomFade height={FADE_HEIGHT} />;
}
