import type { AuthorizationCases } from './authorization-case';

export const piecesCases: AuthorizationCases = {
  listPieces: {
    kind: 'owner',
    buildRequest: ({ owner }) => ({ params: { closetId: owner.closetId } }),
  },
  createPiece: {
    kind: 'owner',
    buildRequest: ({ owner }) => ({
      body: { closetId: owner.closetId, name: 'Tank', category: 'watch', condition: 'good' },
    }),
  },
  getPiece: { kind: 'owner', buildRequest: ({ piece }) => ({ params: { pieceId: piece.id } }) },
  updatePiece: {
    kind: 'owner',
    buildRequest: ({ piece }) => ({ params: { pieceId: piece.id }, body: { name: 'Tank' } }),
  },
  deletePiece: { kind: 'owner', buildRequest: ({ piece }) => ({ params: { pieceId: piece.id } }) },
  saveSale: {
    kind: 'owner',
    buildRequest: ({ piece }) => ({
      params: { pieceId: piece.id },
      body: { salePriceCents: 15_000, saleDate: '2024-05-01' },
    }),
  },
  deleteSale: { kind: 'owner', buildRequest: ({ piece }) => ({ params: { pieceId: piece.id } }) },
};
