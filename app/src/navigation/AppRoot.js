import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import ErrorBoundary from '../components/ErrorBoundary.js';
import ThemeScope from '../components/ThemeScope.js';
import ToastProvider from '../components/ToastProvider.js';
import { useAppFonts } from '../hooks/useAppFonts.js';
import { useAppServices } from '../hooks/useAppServices.js';
import { usePlatform } from '../hooks/usePlatform.js';
import { useSession } from '../hooks/useSession.js';
import { useTheme } from '../hooks/useTheme.js';
import RootNavigator from './RootNavigator.js';

// Under the splash screen at launch. Visible while a session ends, which waits for work in progress.
function SessionSpinner() {
  const { t } = useTranslation();
  const { colours } = useTheme();
  return <ActivityIndicator aria-label={t('common.loading')} size="large" color={colours.muted} className="flex-1" />;
}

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
        <ToastProvider>{isReady ? <RootNavigator /> : <SessionSpinner />}</ToastProvider>
      </ErrorBoundary>
    </ThemeScope>
  );
}
