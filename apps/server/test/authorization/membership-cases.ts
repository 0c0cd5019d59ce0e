import type { AuthorizationCases } from './authorization-case';

export const membershipCases: AuthorizationCases = { redeemReceipt: { kind: 'caller-only' } };
