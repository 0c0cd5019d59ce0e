import type { AuthorizationCases } from './authorization-case';

export const exchangeRatesCases: AuthorizationCases = {
  getExchangeRate: { kind: 'caller-only' },
};
