import type { AuthorizationCases } from './authorization-case';

export const moderationCases: AuthorizationCases = {
  listPendingSources: { kind: 'moderator' },
  decideSources: { kind: 'moderator' },
  undoDecisions: { kind: 'moderator' },
  listAuditEntries: { kind: 'moderator' },
};
