import type { AuthorizationCases } from './authorization-case';

export const accountDeletionCases: AuthorizationCases = {
  deleteAccount: { kind: 'caller-only' },
};
