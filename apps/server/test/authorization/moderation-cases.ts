import type { AuthorizationCases } from './authorization-case';

export const moderationCases: AuthorizationCases = {};
