import { useEffect, type ReactElement } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary, ToastHost, ToastPlacementProvider } from './components';
import { DeviceProvider, useDevice, type Device } from './device';
import { AppNavigation } from './navigation/AppNavigation';
import { SyncProvider, useOptionalUser } from './sync';
import { ThemeContext, THEMES } from './theme';

function ThemedApp(): ReactElement {
  const device = useDevice();
  const appearance = useOptionalUser()?.appearance ?? 'system';
  const systemColorScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;

  useEffect(() => device.setAppearance(appearance), [device, appearance]);
  useEffect(() => {
    void device.hideSplashScreen();
  }, [device]);

  return (
    <ThemeContext value={THEMES[colorScheme]}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <ErrorBoundary onError={device.crashReporter.reportError}>
        <ToastPlacementProvider>
          <AppNavigation />
          <ToastHost />
        </ToastPlacementProvider>
      </ErrorBoundary>
    </ThemeContext>
  );
}

interface AppProps {
  device: Device;
  serverUrl: string;
}

export function App({ device, serverUrl }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceProvider device={device}>
          <ErrorBoundary onError={device.crashReporter.reportError}>
            <SyncProvider serverUrl={serverUrl} device={device}>
              <ThemedApp />
            </SyncProvider>
          </ErrorBoundary>
        </DeviceProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
