import type { AuthorizationCases } from './authorization-case';

export const shareCardsCases: AuthorizationCases = {
  createShareCard: {
    kind: 'owner',
    buildRequest: ({ piece }) => ({
      body: {
        scope: 'piece',
        targetId: piece.id,
        style: 'receipt',
        background: 'navy',
        unit: 'usd',
      },
    }),
  },
};
