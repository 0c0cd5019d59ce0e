import type { TokenPair, User } from '@worthrobe/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Session {
  /** The user at sign-in. The synced copy replaces it after the first pull. */
  user: User;
  tokens: TokenPair;
}

/** Why the server ended a session. */
export type SignOutReason = 'expired' | 'account_deleted';

export interface SessionState {
  session: Session | null;
  signOutReason: SignOutReason | null;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({ session: null, signOutReason: null }));
}
