import './global.css';
import './src/i18n/i18n.js';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useAppFonts } from './src/hooks/useAppFonts.js';

export default function App() {
  const areFontsSettled = useAppFonts();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>{areFontsSettled && <View className="flex-1" />}</KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
