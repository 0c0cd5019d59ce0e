import type { AuthorizationCases } from './authorization-case';

export const exportsCases: AuthorizationCases = {};
