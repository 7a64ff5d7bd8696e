import './global.css';
import './src/i18n/i18n.js';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppServicesProvider from './src/context/AppServicesProvider.js';
import AppRoot from './src/navigation/AppRoot.js';

/** `platform` supplies every device capability and the API address. */
export default function App({ platform }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppServicesProvider platform={platform}>
            <AppRoot />
          </AppServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
