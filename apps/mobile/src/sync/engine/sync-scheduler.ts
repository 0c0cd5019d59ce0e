import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError, hasErrorCode, isConnectionError } from '../../api/api-error';
import type { ConnectivityStore } from '../../state/connectivity-store';
import type { AccountEngine } from './account-engine';
import type { AccountView } from './account-view';

const FIRST_POLL_DELAY_MS = 1_000;
const MAX_POLL_DELAY_MS = 30_000;
const ESTIMATE_POLL_DELAY_MS = 2_000;
const MAX_ESTIMATE_POLL_COUNT = 30;

export interface SyncActivity {
  /** True during a requested sync, and not during a poll. */
  isSyncing: boolean;
  error: Error | null;
}

export interface SyncScheduler {
  activityStore: StoreApi<SyncActivity>;
  /** Never rejects: a failure appears in `activityStore` and is retried. */
  syncNow: () => Promise<void>;
  pausePolling(): void;
  resumePolling(): void;
}

interface SyncSchedulerOptions {
  engine: AccountEngine;
  connectivityStore: ConnectivityStore;
  prepareSync: () => Promise<void>;
  onSynced: () => void;
  reportError: (error: unknown) => void;
}

/** Jobs change data shortly after a write, so polls start fast and back off from there. */
export function computePollDelayMs(pollCount: number, view: Pick<AccountView, 'pieces'>): number {
  const backoffMs = Math.min(FIRST_POLL_DELAY_MS * 2 ** pollCount, MAX_POLL_DELAY_MS);
  const awaitsEstimate =
    pollCount < MAX_ESTIMATE_POLL_COUNT &&
    view.pieces.some(
      (piece) => piece.estimate === null && piece.status !== 'pending_identification',
    );
  return awaitsEstimate ? Math.min(backoffMs, ESTIMATE_POLL_DELAY_MS) : backoffMs;
}

export function createSyncScheduler(options: SyncSchedulerOptions): SyncScheduler {
  const { engine, connectivityStore, prepareSync, onSynced, reportError } = options;
  const activityStore = createStore<SyncActivity>(() => ({ isSyncing: false, error: null }));
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let pollCount = 0;
  let isPolling = true;
  let requestedSyncCount = 0;

  function reportUnexpectedError(error: unknown): void {
    if (!(error instanceof ApiError)) reportError(error);
  }

  function scheduleNextPoll(): void {
    clearTimeout(pollTimer);
    if (!isPolling || !connectivityStore.getState().isConnected) return;
    const delayMs = computePollDelayMs(pollCount, engine.getView());
    pollTimer = setTimeout(() => {
      pollCount += 1;
      void runSync();
    }, delayMs);
  }

  async function runSync(): Promise<void> {
    engine.uploadPhotos().catch(reportUnexpectedError);
    try {
      await prepareSync();
      await engine.syncChanges();
      activityStore.setState({ error: null });
      onSynced();
    } catch (error) {
      if (isConnectionError(error)) connectivityStore.setState({ isServerReachable: false });
      if (!hasErrorCode(error, 'cancelled')) activityStore.setState({ error: error as Error });
      reportUnexpectedError(error);
    }
    scheduleNextPoll();
  }

  return {
    activityStore,
    async syncNow() {
      pollCount = 0;
      requestedSyncCount += 1;
      activityStore.setState({ isSyncing: true });
      await runSync();
      requestedSyncCount -= 1;
      activityStore.setState({ isSyncing: requestedSyncCount > 0 });
    },
    pausePolling() {
      isPolling = false;
      clearTimeout(pollTimer);
    },
    resumePolling() {
      isPolling = true;
    },
  };
}
