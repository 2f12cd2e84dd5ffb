import { hide as hideNativeSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { SplashScreen } from './features/auth/SplashScreen';
import { useLanguageSync } from './i18n/language';
import { type Services, ServicesProvider } from './services';
import { AccountProvider } from './session/AccountProvider';
import { useSessionStartup } from './session/useSessionStartup';
import { useFontsLoaded } from './theme';

type Props = { services: Services; children: ReactNode };

/** Displays the splash screen until the fonts, the language and the stored session have loaded. */
export function AppProviders({ services, children }: Props): ReactElement {
  const areFontsLoaded = useFontsLoaded();
  const isLanguageLoaded = useLanguageSync();
  const isSessionRestored = useSessionStartup(services);
  const isReady = areFontsLoaded && isLanguageLoaded && isSessionRestored;

  useEffect(() => {
    if (isReady) {
      hideNativeSplash();
    }
  }, [isReady]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider value={services}>
            <StatusBar style={isReady ? 'dark' : 'light'} />
            <ErrorBoundary>
              {isReady ? <AccountProvider>{children}</AccountProvider> : <SplashScreen />}
            </ErrorBoundary>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
