import { createStore, type StoreApi } from 'zustand/vanilla';

interface ConnectivityState {
  /** The system reports a network link. */
  isConnected: boolean;
  /** False from a sync that received no response until a request receives one. */
  isServerReachable: boolean;
}

export type ConnectivityStore = StoreApi<ConnectivityState>;

export function createConnectivityStore(): ConnectivityStore {
  return createStore<ConnectivityState>(() => ({ isConnected: true, isServerReachable: true }));
}

export function selectIsOnline(state: ConnectivityState): boolean {
  return state.isConnected && state.isServerReachable;
}
