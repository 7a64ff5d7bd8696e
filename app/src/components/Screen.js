import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Clears the status bar and side notches. BottomBar or `useBottomOffsets` clears the home bar. */
export default function Screen({ children }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      {children}
    </View>
  );
}
