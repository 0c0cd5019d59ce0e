import type { AuthorizationCases } from './authorization-case';

export const membershipCases: AuthorizationCases = {};
