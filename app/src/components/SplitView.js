import { View } from 'react-native';
import { useLayout } from '../hooks/useLayout.js';

/** `list` alone on a phone; `list` and `detail` side by side on a tablet. */
export default function SplitView({ list, detail }) {
  const { isTablet } = useLayout();
  return (
    <View className="flex-1 flex-row">
      <View className={`border-border ${isTablet ? 'w-[46%] max-w-[390px] border-r' : 'flex-1'}`}>{list}</View>
      {isTablet && <View className="flex-1">{detail}</View>}
    </View>
  );
}
