import type { AuthorizationCases } from './authorization-case';

export const marketIndexCases: AuthorizationCases = {};
