import type { AuthorizationCases } from './authorization-case';

export const importsCases: AuthorizationCases = {};
