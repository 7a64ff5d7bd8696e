import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { LAYOUT } from '../constants/theme.js';
import { useBottomOffsets } from '../hooks/useBottomOffsets.js';

// Room between the caret and the keyboard for a field's error and the button under it.
const KEYBOARD_CLEARANCE = 130;

/** A centred, scrolling column that keeps the focused field above the keyboard. */
export default function ScrollColumn({ bottomOffset, className = '', children }) {
  const { aboveHomeBar } = useBottomOffsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: (bottomOffset ?? aboveHomeBar) + LAYOUT.gutter }}
    >
      <View className={`w-full max-w-form grow self-center px-gutter ${className}`}>{children}</View>
    </KeyboardAwareScrollView>
  );
}
