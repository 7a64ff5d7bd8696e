import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../hooks/useTheme.js';

const GRADIENT_HEIGHT = 12;

/** Covers the bottom `height` points of its parent with the page colour, which fades in at the top edge. */
export default function BottomFade({ height }) {
  const { colours } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute bottom-0 left-0 right-0" style={{ height }}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colours.page} stopOpacity="0" />
            <Stop offset={GRADIENT_HEIGHT / height} stopColor={colours.page} stopOpacity="1" />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
