import type { AuthorizationCases } from './authorization-case';

export const mediaCases: AuthorizationCases = {};
