import type { AuthorizationCases } from './authorization-case';

export const historyCases: AuthorizationCases = {};
