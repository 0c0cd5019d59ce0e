import type { AuthorizationCases } from './authorization-case';

export const syncCases: AuthorizationCases = {
  pullChanges: { kind: 'caller-only' },
};
