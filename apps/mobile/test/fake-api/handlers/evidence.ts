import type { Evidence, Piece, Source, User } from '@worthrobe/contract';
import { computeEstimate } from '@worthrobe/valuation';
import type { FakeHandlers } from '../fake-handlers';
import { FakeApiError, getById, getOwnedPiece, type FakeState } from '../fake-state';
import { buildSource } from '../fixtures';

export function recomputeEvidence(state: FakeState, piece: Piece): Evidence {
  const sources = state.sources.filter((source) => source.pieceId === piece.id);
  piece.estimate = computeEstimate(sources, new Date().toISOString());
  return { sources, estimate: piece.estimate };
}

function changeSource(
  { state, user }: { state: FakeState; user: User },
  sourceId: string,
  changes: Partial<Source>,
): Evidence {
  const source = getById(state.sources, sourceId);
  const piece = getOwnedPiece(state, user, source.pieceId);
  Object.assign(source, changes);
  source.priceUsdCents = source.currency === 'USD' ? source.priceCents : null;
  return recomputeEvidence(state, piece);
}

export const evidenceHandlers: FakeHandlers = {
  listSources: ({ params }, { state, user }) =>
    recomputeEvidence(state, getOwnedPiece(state, user, params.pieceId)),

  researchPiece: ({ params }, { state, user }) => ({
    ...recomputeEvidence(state, getOwnedPiece(state, user, params.pieceId)),
    isFetching: false,
  }),

  submitSource({ params, body }, { state, user }) {
    const { id: pieceId } = getOwnedPiece(state, user, params.pieceId);
    if (state.sources.some((source) => source.pieceId === pieceId && source.url === body.url)) {
      throw new FakeApiError('duplicate_source');
    }
    const source = buildSource({
      pieceId,
      origin: 'user',
      status: 'pending',
      priceCents: null,
      priceType: 'unknown',
      priceConfirmed: false,
      ...body,
    });
    state.sources.push(source);
    return source;
  },

  updateSource: ({ params, body }, context) =>
    changeSource(context, params.sourceId, { ...body, origin: 'user', status: 'pending' }),

  markSourceSimilar: ({ params }, context) =>
    changeSource(context, params.sourceId, { match: 'similar' }),

  withdrawSource({ params }, { state, user }) {
    const piece = getOwnedPiece(state, user, getById(state.sources, params.sourceId).pieceId);
    state.sources = state.sources.filter((source) => source.id !== params.sourceId);
    return recomputeEvidence(state, piece);
  },
};
