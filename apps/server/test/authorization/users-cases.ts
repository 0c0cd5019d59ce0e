import type { AuthorizationCases } from './authorization-case';

export const usersCases: AuthorizationCases = {
  getServerInfo: { kind: 'public' },
  getCurrentUser: { kind: 'caller-only' },
  updateCurrentUser: { kind: 'caller-only' },
};
