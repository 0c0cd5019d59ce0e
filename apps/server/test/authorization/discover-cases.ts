import type { AuthorizationCases } from './authorization-case';

export const discoverCases: AuthorizationCases = {};
