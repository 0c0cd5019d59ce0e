import { useStore } from 'zustand';
import type { SyncActivity } from '../engine/sync-scheduler';
import type { OutboxEntry } from '../outbox/outbox-entry';
import type { Writes } from '../outbox/writes';
import { useAccountView } from './use-account-view';
import { useSyncRuntime } from './use-sync-runtime';

const NO_ENTRIES: OutboxEntry[] = [];

export function useWrites(): Writes {
  return useSyncRuntime().getAccount().engine.writes;
}

/** Sends the outbox, then pulls. The promise never rejects: see `useSyncStatus().error`. */
export function useSyncNow(): () => Promise<void> {
  return useSyncRuntime().getAccount().scheduler.syncNow;
}

export function useSyncStatus(): SyncActivity & { hasSynced: boolean } {
  const { activityStore } = useSyncRuntime().getAccount().scheduler;
  return {
    isSyncing: useStore(activityStore, (activity) => activity.isSyncing),
    error: useStore(activityStore, (activity) => activity.error),
    hasSynced: useAccountView((view) => view.hasSynced) ?? false,
  };
}

export function useIsPiecePending(pieceId: string): boolean {
  const isPending = useAccountView((view) =>
    view.outboxEntries.some(
      ({ status, change }) => status === 'pending' && change.targetId === pieceId,
    ),
  );
  return isPending ?? false;
}

/** Counts every change that exists only on this phone, rejected ones included. */
export function usePendingChangeCount(): number {
  const changeCount = useAccountView(
    (view) => view.outboxEntries.filter((entry) => entry.status !== 'accepted').length,
  );
  return changeCount ?? 0;
}

export function useOutboxEntries(): readonly OutboxEntry[] {
  return useAccountView((view) => view.outboxEntries) ?? NO_ENTRIES;
}
