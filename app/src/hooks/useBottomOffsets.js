import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LAYOUT } from '../constants/theme.js';

const GAP = 14;

/** Distances from the bottom of the window that clear the home bar, the navigation pill and the floating button. */
export function useBottomOffsets() {
  const aboveHomeBar = Math.max(useSafeAreaInsets().bottom, GAP);
  const abovePill = aboveHomeBar + LAYOUT.navigationPillHeight + GAP;
  return { aboveHomeBar, abovePill, aboveFloatingButton: abovePill + LAYOUT.floatingButtonSize + GAP };
}
