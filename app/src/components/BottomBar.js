import { View } from 'react-native';
import { useBottomOffsets } from '../hooks/useBottomOffsets.js';
import AppText from './AppText.js';
import { useToastClearance } from './useToastClearance.js';

/**
 * A row of buttons above the home bar. `isNarrow` matches a form's column. Give a single button `flex-1`, and each of
 * two `shrink grow`, so that they stack when a label would otherwise wrap.
 */
export default function BottomBar({ note, isNarrow = false, children }) {
  const { aboveHomeBar } = useBottomOffsets();
  const handleLayout = useToastClearance();
  return (
    <View
      onLayout={handleLayout}
      className="border-t border-border bg-page pt-3"
      style={{ paddingBottom: aboveHomeBar }}
    >
      <View className={`w-full gap-2 self-center px-gutter ${isNarrow ? 'max-w-form' : ''}`}>
        {Boolean(note) && (
          <AppText variant="meta" tone="secondary" className="text-center">
            {note}
          </AppText>
        )}
        <View className="flex-row flex-wrap gap-2.5">{children}</View>
      </View>
    </View>
  );
}
