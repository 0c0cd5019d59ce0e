import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { Device } from '../device';
import { startSyncRuntime, type SyncRuntime } from './engine/sync-runtime';
import { SyncRuntimeContext } from './hooks/use-sync-runtime';
import { DATABASE_NAMES } from './key-value-storage';

interface SyncProviderProps {
  serverUrl: string;
  device: Device;
  children: ReactNode;
}

function subscribeToSystemEvents(runtime: SyncRuntime): () => void {
  // NetInfo would poll a third-party host. Sync requests show whether our server responds.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    runtime.setIsConnected(isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    // iOS sends no network events to an app in the background.
    if (appState === 'active') void NetInfo.refresh();
    runtime.setIsInForeground(appState === 'active');
  });
  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}

/** Renders nothing until the stored session and closet are loaded. */
export function SyncProvider({
  serverUrl,
  device,
  children,
}: SyncProviderProps): ReactElement | null {
  const [runtime, setRuntime] = useState<SyncRuntime | null>(null);
  const [startError, setStartError] = useState<Error | null>(null);

  useEffect(() => {
    const databases = {
      cache: createAsyncStorage(DATABASE_NAMES.cache),
      durable: createAsyncStorage(DATABASE_NAMES.durable),
    };
    const runtimePromise = startSyncRuntime({ serverUrl, databases, device });
    runtimePromise.then(setRuntime, (error: Error) => {
      // The splash screen would cover the error message.
      void device.hideSplashScreen();
      setStartError(error);
    });
    return () => {
      runtimePromise.then((startedRuntime) => startedRuntime.stop()).catch(setStartError);
    };
  }, [serverUrl, device]);

  useEffect(() => (runtime === null ? undefined : subscribeToSystemEvents(runtime)), [runtime]);

  // The error boundary reports it and offers a restart.
  if (startError !== null) throw startError;
  if (runtime === null) return null;
  return (
    <SyncRuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </SyncRuntimeContext>
  );
}
