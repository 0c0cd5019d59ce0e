export type { ToastContent } from '../state/toast-store';
export * from './hooks/use-account-data';
export * from './hooks/use-api';
export * from './hooks/use-app-state';
export * from './hooks/use-outbox';
export * from './hooks/use-photos';
export type { Change, OutboxEntry } from './outbox/outbox-entry';
export { getApiQueryKey } from './query-keys';
export { SyncProvider } from './SyncProvider';
