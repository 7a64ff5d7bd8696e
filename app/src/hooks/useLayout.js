import { useWindowDimensions } from 'react-native';
import { LAYOUT } from '../constants/theme.js';

export function useLayout() {
  const { width, height } = useWindowDimensions();
  return { width, height, isTablet: width >= LAYOUT.tabletMinWidth, isLandscape: width > height };
}
