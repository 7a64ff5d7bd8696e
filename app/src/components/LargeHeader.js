import { View } from 'react-native';
import AppText from './AppText.js';

/** The header of a top-level screen. `overline` is the small line above the title. */
export default function LargeHeader({ title, overline, right }) {
  return (
    <View className="min-h-[74px] flex-row items-end gap-3 px-gutter pb-3 pt-2">
      <View className="flex-1">
        {Boolean(overline) && (
          <AppText variant="meta" tone="secondary" numberOfLines={1}>
            {overline}
          </AppText>
        )}
        <AppText role="heading" variant="largeTitle" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
      </View>
      {right}
    </View>
  );
}
