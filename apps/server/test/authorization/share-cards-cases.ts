import type { AuthorizationCases } from './authorization-case';

export const shareCardsCases: AuthorizationCases = {};
