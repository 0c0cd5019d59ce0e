import type { AuthorizationCases } from './authorization-case';

export const authCases: AuthorizationCases = {
  requestSignInCode: { kind: 'public' },
  signIn: { kind: 'public' },
  refreshSession: { kind: 'public' },
  signOut: { kind: 'public' },
};
