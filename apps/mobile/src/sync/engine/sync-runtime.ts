import { QueryClient } from '@tanstack/query-core';
import { createApiClient } from '../../api/api-client';
import { createConnectivityStore, selectIsOnline } from '../../state/connectivity-store';
import { createSessionStore, type Session, type SignOutReason } from '../../state/session-store';
import { createToastStore, type ToastStore } from '../../state/toast-store';
import type { Databases } from '../key-value-storage';
import { ACCOUNT_VIEW_KEY, API_KEY } from '../query-keys';
import { openAccount, type Account, type AccountDependencies, type SyncDevice } from './account';
import { createSessionStorage } from './session-storage';

export interface SignInCredentials {
  email: string;
  signInCode: string;
}

/** The data layer of one app instance. */
export interface SyncRuntime extends AccountDependencies {
  toastStore: ToastStore;
  /** The signed-in account or, while its screens unmount, the one that just signed out. */
  getAccount(): Account;
  signIn: (credentials: SignInCredentials) => Promise<void>;
  /** Also erases the account's unsent changes, which an expired session keeps. */
  signOut: () => Promise<void>;
  setIsConnected(isConnected: boolean): void;
  setIsInForeground(isInForeground: boolean): void;
  stop(): Promise<void>;
}

interface SyncRuntimeOptions {
  serverUrl: string;
  databases: Databases;
  device: SyncDevice;
}

function createQueryClient(): QueryClient {
  // React Query's online and focus managers are global, so the runtime triggers refetches itself.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  // The view builder preserves identities; a deep comparison of every piece would block a frame.
  queryClient.setQueryDefaults(ACCOUNT_VIEW_KEY, { structuralSharing: false, gcTime: Infinity });
  return queryClient;
}

/** Resolves once the stored session and its cache are loaded, without waiting for the network. */
export async function startSyncRuntime(options: SyncRuntimeOptions): Promise<SyncRuntime> {
  const { serverUrl, databases, device } = options;
  const sessionStorage = createSessionStorage(device.secureStorage, databases.durable);
  const sessionStore = createSessionStore();
  const connectivityStore = createConnectivityStore();
  const toastStore = createToastStore();
  const queryClient = createQueryClient();
  const client = createApiClient({
    serverUrl,
    sessionStore,
    connectivityStore,
    async saveTokens(tokens) {
      await sessionStorage.saveTokens(tokens);
      sessionStore.setState(({ session }) => ({ session: session && { ...session, tokens } }));
    },
    onSessionEnded(reason) {
      endSession(reason).catch((error: unknown) => device.crashReporter.reportError(error));
    },
  });
  const dependencies = { client, databases, device, queryClient, sessionStore, connectivityStore };
  let account: Account | null = null;

  function getAccount(): Account {
    if (account === null) throw new Error('getAccount was called before any sign-in');
    return account;
  }

  function getScheduler(): Account['scheduler'] | undefined {
    return sessionStore.getState().session === null ? undefined : account?.scheduler;
  }

  async function beginSession(session: Session): Promise<void> {
    account = await openAccount(session.user, dependencies);
    sessionStore.setState({ session, signOutReason: null });
    void account.scheduler.syncNow();
  }

  async function endSession(signOutReason: SignOutReason | null): Promise<void> {
    const endingAccount = getAccount();
    sessionStore.setState({ session: null, signOutReason });
    await endingAccount.close();
    await sessionStorage.eraseSession();
    if (signOutReason !== 'expired') await endingAccount.engine.eraseOutbox();

    connectivityStore.setState({ isServerReachable: true });
    // The account view outlives the session, because the root component observes it.
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== ACCOUNT_VIEW_KEY[0] });
    queryClient.setQueryData(ACCOUNT_VIEW_KEY, null);
    await databases.cache.clear();
    await device.fileSystem.clearTemporaryFiles();
    await device.imageCache.clearCache();
  }

  function refetchStaleQueries(): void {
    void queryClient.refetchQueries(
      { queryKey: API_KEY, type: 'active', stale: true },
      { cancelRefetch: false },
    );
  }

  connectivityStore.subscribe((state, previousState) => {
    if (!selectIsOnline(state) || selectIsOnline(previousState)) return;
    // A stored response that was returned while offline counts as fresh, whatever its age.
    void queryClient.invalidateQueries({
      predicate: (query) => query.meta?.isPersisted === true,
      refetchType: 'none',
    });
    refetchStaleQueries();
  });

  // Android's Keystore can lose its key for good. A new sign-in recovers, and keeps the outbox.
  const storedSession = await sessionStorage.loadSession().catch((error: unknown) => {
    device.crashReporter.reportError(error);
    return null;
  });
  if (storedSession !== null) await beginSession(storedSession);

  return {
    ...dependencies,
    toastStore,
    getAccount,

    async signIn(credentials) {
      const body = { ...credentials, timeZone: device.getTimeZone() };
      const { user, ...tokens } = await client.call('signIn', { body });
      await sessionStorage.saveSession({ user, tokens });
      await beginSession({ user, tokens });
    },

    async signOut() {
      const { session } = sessionStore.getState();
      if (session !== null) {
        const { refreshToken } = session.tokens;
        client.call('signOut', { body: { refreshToken } }).catch(() => {
          // Signing out works offline. The token is erased here and expires on the server.
        });
      }
      toastStore.getState().dismissToast();
      await endSession(null);
    },

    setIsConnected(isConnected) {
      if (isConnected === connectivityStore.getState().isConnected) return;
      connectivityStore.setState({ isConnected, isServerReachable: true });
      if (isConnected) void getScheduler()?.syncNow();
    },

    setIsInForeground(isInForeground) {
      const scheduler = getScheduler();
      if (!isInForeground) return scheduler?.pausePolling();
      scheduler?.resumePolling();
      void scheduler?.syncNow();
      refetchStaleQueries();
    },

    async stop() {
      await account?.close();
      queryClient.clear();
    },
  };
}
