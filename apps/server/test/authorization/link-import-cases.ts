import type { AuthorizationCases } from './authorization-case';

export const linkImportCases: AuthorizationCases = { extractLink: { kind: 'caller-only' } };
