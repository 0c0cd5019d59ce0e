import type { FakeHandlers } from '../fake-handlers';

export const usersHandlers: FakeHandlers = {
  getServerInfo: () => ({ supportEmail: 'support@example.com', termsUrl: null, privacyUrl: null }),
  getCurrentUser: (_request, { user }) => user,
  updateCurrentUser: ({ body }, { user }) => Object.assign(user, body),
};
