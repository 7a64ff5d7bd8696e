import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import ErrorBoundary from '../components/ErrorBoundary.js';
import ThemeScope from '../components/ThemeScope.js';
import ToastProvider from '../components/ToastProvider.js';
import { useAppFonts } from '../hooks/useAppFonts.js';
import { useAppServices } from '../hooks/useAppServices.js';
import { usePlatform } from '../hooks/usePlatform.js';
import { useSession } from '../hooks/useSession.js';
import RootNavigator from './RootNavigator.js';

/** Holds the splash screen until the fonts and the stored session have loaded, then applies the theme. */
export default function AppRoot() {
  const { splashScreen } = usePlatform();
  const { settings } = useAppServices();
  const appearance = useStore(settings.state, (state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const areFontsSettled = useAppFonts();
  const isReady = useSession((state) => state.status !== 'loading') && areFontsSettled;

  useEffect(() => {
    if (isReady) splashScreen.hide();
  }, [isReady, splashScreen]);

  return (
    <ThemeScope scheme={scheme} className="flex-1 bg-page">
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ErrorBoundary>
        <ToastProvider>{isReady && <RootNavigator />}</ToastProvider>
      </ErrorBoundary>
    </ThemeScope>
  );
}
