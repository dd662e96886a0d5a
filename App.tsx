import { reloadAppAsync } from 'expo';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from './src/components/ErrorBoundary';
import { Toasts } from './src/components/Toasts';
import { StoresContext } from './src/hooks/useStores';
import { AppNavigator } from './src/navigation/AppNavigator';
import { useAppSession } from './src/navigation/useAppSession';
import type { Services } from './src/services/Services';
import { FONT_SOURCES } from './src/theme/fonts';
import { THEME_PRESETS } from './src/theme/presets';
import { ThemeProvider } from './src/theme/ThemeProvider';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
  /** Drawn over the screens, with access to the stores and to navigation. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactElement | null {
  const { stores, isLoaded: areStoresLoaded } = useAppSession(services);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const themeId = useStore(stores.theme, (state) => state.value);
  const isReady = areStoresLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  /** Closing the song stops the band and writes its pending edits. */
  const closeSong = (): Promise<void> => stores.song.getState().closeSong();

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StoresContext value={stores}>
          <ThemeProvider themeId={themeId}>
            <StatusBar style={THEME_PRESETS[themeId].isDark ? 'light' : 'dark'} />
            <ErrorBoundary
              onError={closeSong}
              onRestart={() => closeSong().then(() => reloadAppAsync())}
            >
              <AppNavigator>{children}</AppNavigator>
              <Toasts />
            </ErrorBoundary>
          </ThemeProvider>
        </StoresContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
