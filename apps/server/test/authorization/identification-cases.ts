import type { AuthorizationCases } from './authorization-case';

export const identificationCases: AuthorizationCases = {};
