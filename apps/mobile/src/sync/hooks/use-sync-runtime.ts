import { createContext, useContext } from 'react';
import type { SyncRuntime } from '../engine/sync-runtime';

export const SyncRuntimeContext = createContext<SyncRuntime | null>(null);

export function useSyncRuntime(): SyncRuntime {
  const runtime = useContext(SyncRuntimeContext);
  if (runtime === null) throw new Error('useSyncRuntime was called outside a SyncProvider');
  return runtime;
}
