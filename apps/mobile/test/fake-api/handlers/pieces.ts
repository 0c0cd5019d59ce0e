import { isClosetWritable, type Piece, type PieceChanges, type User } from '@worthrobe/contract';
import { computeUsdValue } from '@worthrobe/valuation';
import type { FakeHandlers } from '../fake-handlers';
import {
  FakeApiError,
  getOwnedCloset,
  getOwnedPiece,
  listOwnedClosets,
  type FakeState,
} from '../fake-state';
import { buildPiece } from '../fixtures';

function assertClosetWritable(state: FakeState, user: User, closetId: string): void {
  getOwnedCloset(state, user, closetId);
  if (!isClosetWritable(closetId, listOwnedClosets(state, user), user.membership)) {
    throw new FakeApiError('closet_read_only');
  }
}

function getWritablePiece(state: FakeState, user: User, pieceId: string): Piece {
  const piece = getOwnedPiece(state, user, pieceId);
  assertClosetWritable(state, user, piece.closetId);
  return piece;
}

function applyChanges(state: FakeState, piece: Piece, changes: PieceChanges): Piece {
  const { paidUsdOverrideCents: usdOverrideCents = null, ...fields } = changes;
  Object.assign(piece, fields, { updatedAt: new Date().toISOString() });

  const paymentFields = ['purchasePriceCents', 'currency', 'purchaseDate', 'paidUsdOverrideCents'];
  if (paymentFields.some((field) => field in changes)) {
    const { purchasePriceCents: cents, currency, purchaseDate: date } = piece;
    const rate = state.ratesByCurrency[currency] ?? null;
    piece.paidUsd =
      cents === null ? null : computeUsdValue({ cents, currency, date, usdOverrideCents }, rate);
  }
  return piece;
}

export const piecesHandlers: FakeHandlers = {
  getExchangeRate: ({ params }, { state }) => ({
    rate: state.ratesByCurrency[params.currency] ?? null,
  }),
  getPiece: ({ params }, { state, user }) => getOwnedPiece(state, user, params.pieceId),
  createPiece({ body }, { state, user }) {
    assertClosetWritable(state, user, body.closetId);
    if (state.pieces.some((piece) => piece.id === body.id)) throw new FakeApiError('conflict');
    const piece = applyChanges(state, buildPiece({ createdAt: new Date().toISOString() }), body);
    state.pieces.push(piece);
    return piece;
  },
  updatePiece: ({ params, body }, { state, user }) =>
    applyChanges(state, getWritablePiece(state, user, params.pieceId), body),
  deletePiece({ params }, { state, user }) {
    const piece = getOwnedPiece(state, user, params.pieceId);
    state.pieces = state.pieces.filter((candidate) => candidate !== piece);
    return {};
  },
  saveSale({ params, body: { netUsdOverrideCents, ...sale } }, { state, user }) {
    const piece = getWritablePiece(state, user, params.pieceId);
    const netUsd = computeUsdValue(
      {
        cents: sale.salePriceCents - sale.feesCents,
        currency: sale.currency,
        date: sale.saleDate,
        usdOverrideCents: netUsdOverrideCents,
      },
      state.ratesByCurrency[sale.currency] ?? null,
    );
    piece.list = 'sold';
    piece.sale = { ...sale, pieceId: piece.id, netUsd };
    return piece;
  },
  deleteSale({ params }, { state, user }) {
    const piece = getWritablePiece(state, user, params.pieceId);
    piece.list = 'owned';
    piece.sale = null;
    return piece;
  },
};
