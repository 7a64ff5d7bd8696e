import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout.js';

/** `list` alone on a phone; `list` and `detail` side by side on a tablet. */
export default function SplitView({ list, detail }) {
  const { isTablet } = useLayout();
  const { top } = useSafeAreaInsets();
  // Extends the divider under the status bar.
  const listStyle = isTablet ? { marginTop: -top, paddingTop: top } : undefined;
  return (
    <View className="flex-1 flex-row">
      <View className={`border-border ${isTablet ? 'w-[46%] max-w-[390px] border-r' : 'flex-1'}`} style={listStyle}>
        {list}
      </View>
      {isTablet && <View className="flex-1">{detail}</View>}
    </View>
  );
}
