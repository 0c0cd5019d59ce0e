import type { TokenPair } from '@worthrobe/contract';
import type { Session, SessionStore, SignOutReason } from '../state/session-store';
import { AccountDeletedError, ApiError, hasErrorCode } from './api-error';

export interface AuthorizerOptions {
  sessionStore: SessionStore;
  /** Persists rotated tokens and puts them in `sessionStore`. */
  saveTokens: (tokens: TokenPair) => Promise<void>;
  onSessionEnded: (reason: SignOutReason) => void;
}

type Authorizer = <Result>(send: (accessToken: string) => Promise<Result>) => Promise<Result>;

/** A 401 causes one token refresh, shared by concurrent requests; a second 401 ends the session. */
export function createAuthorizer(
  { sessionStore, saveTokens, onSessionEnded }: AuthorizerOptions,
  requestTokens: (refreshToken: string) => Promise<TokenPair>,
): Authorizer {
  let activeRefresh: Promise<void> | null = null;

  /** A request must never continue with the tokens of an account that signed in after it began. */
  function getSessionOf(userId: string | undefined): Session {
    const { session } = sessionStore.getState();
    if (session === null || session.user.id !== userId) {
      throw new ApiError('cancelled', 'The session that started the request has ended');
    }
    return session;
  }

  async function refreshTokens({ user, tokens }: Session): Promise<void> {
    try {
      const rotatedTokens = await requestTokens(tokens.refreshToken);
      getSessionOf(user.id);
      await saveTokens(rotatedTokens);
    } finally {
      activeRefresh = null;
    }
  }

  return async (send) => {
    const { user, tokens } = getSessionOf(sessionStore.getState().session?.user.id);
    try {
      return await send(tokens.accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) throw error;
    }

    try {
      const session = getSessionOf(user.id);
      const isAlreadyRefreshed = session.tokens !== tokens;
      if (!isAlreadyRefreshed) await (activeRefresh ??= refreshTokens(session));
      return await send(getSessionOf(user.id).tokens.accessToken);
    } catch (error) {
      const isSameAccount = sessionStore.getState().session?.user.id === user.id;
      if (isSameAccount && hasErrorCode(error, 'unauthenticated')) {
        onSessionEnded(error instanceof AccountDeletedError ? 'account_deleted' : 'expired');
      }
      throw error;
    }
  };
}
