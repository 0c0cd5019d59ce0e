import type { AuthorizationCases } from './authorization-case';

export const evidenceCases: AuthorizationCases = {};
