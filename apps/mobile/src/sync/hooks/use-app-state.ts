import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { selectIsOnline } from '../../state/connectivity-store';
import type { SessionState } from '../../state/session-store';
import type { ToastState } from '../../state/toast-store';
import type { SignInCredentials } from '../engine/sync-runtime';
import { useSyncRuntime } from './use-sync-runtime';

export function useIsSignedIn(): boolean {
  return useStore(useSyncRuntime().sessionStore, (state) => state.session !== null);
}

export function useIsSignedOut(): boolean {
  return !useIsSignedIn();
}

export function useSignOutReason(): SessionState['signOutReason'] {
  return useStore(useSyncRuntime().sessionStore, (state) => state.signOutReason);
}

export function useSignIn(): UseMutationResult<void, Error, SignInCredentials> {
  return useMutation({ mutationFn: useSyncRuntime().signIn });
}

/** Erases the account's data on this phone, unsent changes included. */
export function useSignOut(): () => Promise<void> {
  return useSyncRuntime().signOut;
}

export function useIsOnline(): boolean {
  return useStore(useSyncRuntime().connectivityStore, selectIsOnline);
}

export function useShowToast(): ToastState['showToast'] {
  return useStore(useSyncRuntime().toastStore, (state) => state.showToast);
}

export function useToast(): ToastState {
  return useStore(useSyncRuntime().toastStore);
}
