import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import Icon from '../../components/Icon.js';
import OverlayLabel from '../../components/photos/OverlayLabel.js';
import PhotoImage from '../../components/photos/PhotoImage.js';
import { SHADOWS } from '../../constants/theme.js';

const INITIAL_PERCENT = 50;
const ACCESSIBILITY_STEPS_PERCENT = { increment: 10, decrement: -10 };
const ACCESSIBILITY_ACTIONS = Object.keys(ACCESSIBILITY_STEPS_PERCENT).map((name) => ({ name }));
const KNOB_SIZE = 44;

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  divider: { position: 'absolute', top: 0, bottom: 0, left: -KNOB_SIZE / 2, width: KNOB_SIZE },
});

function Divider() {
  return (
    <View className="flex-1 items-center justify-center">
      <View className="absolute h-full w-0.5 bg-white" />
      <View className="h-11 w-11 flex-row items-center justify-center rounded-full bg-white" style={SHADOWS.floating}>
        <Icon name="caret-back" size={15} tone="on-accent" />
        <Icon name="caret-forward" size={15} tone="on-accent" />
      </View>
    </View>
  );
}

/** Shows `before` left of a divider that follows the finger, and `after` right of it. */
export default function CompareSlider({ before, after, size }) {
  const { t } = useTranslation();
  const { width } = size;
  const dividerPercent = useSharedValue(INITIAL_PERCENT);
  // The value for screen readers. It is updated when a drag ends, so dragging renders nothing.
  const [settledPercent, setSettledPercent] = useState(INITIAL_PERCENT);

  // The clip slides left while its content slides right by the same distance, which needs no layout pass.
  const clipStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (dividerPercent.get() / 100 - 1) * width }] }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - dividerPercent.get() / 100) * width }],
  }));
  const dividerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (dividerPercent.get() / 100) * width }] }));

  const moveDivider = ({ x }) => {
    'worklet';
    dividerPercent.set(clamp((x / width) * 100, 0, 100));
  };
  const settleDivider = () => {
    'worklet';
    scheduleOnRN(setSettledPercent, Math.round(dividerPercent.get()));
  };
  const dragGesture = Gesture.Pan().minDistance(1).onBegin(moveDivider).onUpdate(moveDivider).onFinalize(settleDivider);

  function handleAccessibilityAction({ nativeEvent }) {
    const nextPercent = clamp(settledPercent + ACCESSIBILITY_STEPS_PERCENT[nativeEvent.actionName], 0, 100);
    dividerPercent.set(nextPercent);
    setSettledPercent(nextPercent);
  }

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        // iOS derives the adjustable trait from this value, and not from role="slider".
        accessibilityRole="adjustable"
        aria-label={t('photos.pairs.slider')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={settledPercent}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        collapsable={false}
        style={[size, styles.clip]}
      >
        <View className="pointer-events-none flex-1">
          <PhotoImage photo={after} size="large" showMarkup={false} />
          <OverlayLabel label={t('common.stages.after')} className="absolute right-3 top-3" />
          <Animated.View style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
            <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
              <PhotoImage photo={before} size="large" showMarkup={false} />
              <OverlayLabel label={t('common.stages.before')} className="absolute left-3 top-3" />
            </Animated.View>
          </Animated.View>
          <Animated.View style={[styles.divider, dividerStyle]}>
            <Divider />
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}
