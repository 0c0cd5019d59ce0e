import { addApprovedSource, buildProduct, submitSource } from '../support/evidence';
import type { AuthorizationCase, AuthorizationCases } from './authorization-case';

const pieceCase: AuthorizationCase = {
  kind: 'owner',
  buildRequest: ({ piece }) => ({ params: { pieceId: piece.id } }),
};

export const evidenceCases: AuthorizationCases = {
  listSources: pieceCase,
  researchPiece: pieceCase,
  submitSource: {
    kind: 'owner',
    buildRequest: ({ piece }) => ({
      params: { pieceId: piece.id },
      body: { url: 'https://shop.example/items/1' },
    }),
  },
  updateSource: {
    kind: 'owner',
    async buildRequest({ owner, piece }) {
      const source = await submitSource(owner, piece.id);
      return { params: { sourceId: source.id }, body: { priceCents: 100 } };
    },
  },
  withdrawSource: {
    kind: 'owner',
    async buildRequest({ owner, piece }) {
      return { params: { sourceId: (await submitSource(owner, piece.id)).id } };
    },
  },
  markSourceSimilar: {
    kind: 'owner',
    async buildRequest({ server, owner }) {
      const product = buildProduct();
      const moderator = await server.createAccount({ role: 'moderator' });
      const { id: pieceId } = await moderator.createPiece(product);
      await addApprovedSource({ owner: moderator, moderator, pieceId });
      const piece = await owner.createPiece(product);
      const { sources } = await owner.call('researchPiece', { params: { pieceId: piece.id } });
      return { params: { sourceId: sources[0]!.id } };
    },
  },
};
