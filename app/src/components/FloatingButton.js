import { Pressable } from 'react-native';
import { LAYOUT, SHADOWS } from '../constants/theme.js';
import { useBottomOffsets } from '../hooks/useBottomOffsets.js';
import Icon from './Icon.js';
import { useToastClearance } from './useToastClearance.js';

const SIZE = { width: LAYOUT.floatingButtonSize, height: LAYOUT.floatingButtonSize };

/** The "+" button. It positions itself above the navigation pill. */
export default function FloatingButton({ label, onPress }) {
  const { abovePill } = useBottomOffsets();
  const handleLayout = useToastClearance({ bottomOffset: abovePill });
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      onLayout={handleLayout}
      className="absolute right-5 items-center justify-center rounded-full bg-accent active:opacity-80"
      style={[SIZE, SHADOWS.accent, { bottom: abovePill }]}
    >
      <Icon name="add" size={30} tone="on-accent" />
    </Pressable>
  );
}
