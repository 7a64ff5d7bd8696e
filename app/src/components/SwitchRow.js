import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import AppText from './AppText.js';

const THUMB_TRAVEL = 20;
const THUMB_DURATION_MS = 150;

/** The whole row is the switch, so it can be hit with a gloved thumb. */
export default function SwitchRow({ label, description, value, onValueChange }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: THUMB_DURATION_MS }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onValueChange(!value)}
      className="min-h-11 flex-row items-center gap-3 py-1.5 active:opacity-70"
    >
      <View className="flex-1">
        <AppText variant="rowTitle">{label}</AppText>
        {Boolean(description) && (
          <AppText variant="meta" tone="secondary">
            {description}
          </AppText>
        )}
      </View>
      <View className={`h-[30px] w-[50px] items-start rounded-full p-0.5 ${value ? 'bg-accent' : 'bg-muted'}`}>
        <Animated.View style={thumbStyle}>
          <View className="h-[26px] w-[26px] rounded-full bg-white" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
