import type { AuthorizationCases } from './authorization-case';

export const marketIndexCases: AuthorizationCases = {
  listBrands: { kind: 'caller-only' },
  listModels: { kind: 'caller-only' },
  searchProducts: { kind: 'caller-only' },
};
