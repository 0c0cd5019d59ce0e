import type { FakeHandlers } from '../fake-handlers';
import { addAccount, FakeApiError, issueTokens } from '../fake-state';

export const FAKE_SIGN_IN_CODE = '482915';

export const authHandlers: FakeHandlers = {
  requestSignInCode({ body }, { state }) {
    state.signInCodesByEmail.set(body.email, FAKE_SIGN_IN_CODE);
    return {};
  },
  signIn({ body: { email, signInCode } }, { state }) {
    if (state.signInCodesByEmail.get(email) !== signInCode) {
      throw new FakeApiError('invalid_sign_in_code');
    }
    state.signInCodesByEmail.delete(email);
    const user =
      state.users.find((candidate) => candidate.email === email) ??
      addAccount(state, { email }).user;
    return { ...issueTokens(state, user.id), user };
  },
  refreshSession({ body }, { state }) {
    const userId = state.userIdsByRefreshToken.get(body.refreshToken);
    if (userId === undefined) throw new FakeApiError('unauthenticated');
    state.userIdsByRefreshToken.delete(body.refreshToken);
    return issueTokens(state, userId);
  },
  signOut({ body }, { state }) {
    state.userIdsByRefreshToken.delete(body.refreshToken);
    return {};
  },
};
