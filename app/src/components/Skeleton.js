import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useTheme } from '../hooks/useTheme.js';

const PULSE_DURATION_MS = 800;

/** A pulsing placeholder. `className` gives its size and radius. */
export default function Skeleton({ className = '', style }) {
  const { isDark } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <View aria-hidden className={`overflow-hidden ${className}`} style={style}>
      <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
        <View className={`flex-1 bg-border ${isDark ? 'opacity-100' : 'opacity-70'}`} />
      </Animated.View>
    </View>
  );
}
