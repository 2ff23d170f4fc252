import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PlatformRoot } from './components/platform';
import { ToastHost } from './components/Toast';
import { LaterScreen } from './shell/LaterScreen';
import { RootNavigator } from './shell/RootNavigator';
import { ErrorBoundary } from './shell/ErrorBoundary';
import { restoreDevice, useKioskMode } from './services/session/kioskMode';
import { forgetOthersAnswers } from './services/session/session';
import { markCacheStale, persistOptions, queryClient } from './services/api/cache';
import { useSession } from './stores/session';
import { useFontsReady } from './theme/fonts';
import { useTheme } from './theme/useTheme';

/** The cache and the session are restored side by side, and either may come first. */
function checkRestoredCache(): Promise<void> {
  forgetOthersAnswers();
  return markCacheStale();
}

export function App(): ReactElement {
  const fontsReady = useFontsReady();
  const restored = useSession((session) => session.restored);
  const kioskToken = useKioskMode((mode) => mode.token);
  const { isDark } = useTheme();
  useEffect(() => void restoreDevice(), []);

  return (
    <PlatformRoot>
      <SafeAreaProvider>
        <PersistQueryClientProvider
          client={queryClient}
          persistOptions={persistOptions}
          onSuccess={checkRestoredCache}
        >
          <StatusBar style={isDark ? 'light' : 'dark'} />
          {fontsReady && restored && kioskToken !== undefined && (
            <ErrorBoundary>
              {(hasCrashed) =>
                kioskToken ? (
                  <LaterScreen name="KioskModeScreen" />
                ) : (
                  <RootNavigator ignoreLink={hasCrashed} />
                )
              }
            </ErrorBoundary>
          )}
          <ToastHost />
        </PersistQueryClientProvider>
      </SafeAreaProvider>
    </PlatformRoot>
  );
}
