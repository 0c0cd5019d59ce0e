import {
  PIECE_DEFAULTS,
  type NewPiece,
  type Piece,
  type PieceChanges,
  type SaleInput,
} from '@worthrobe/contract';
import { computeUsdValue } from '@worthrobe/valuation';
import type { OutboxEntry } from './outbox-entry';

// The phone has no exchange rates. A converted amount stays unknown until the server supplies it.

function computePaidUsd(piece: Piece, usdOverrideCents: number | null): Piece['paidUsd'] {
  const { purchasePriceCents: cents, currency, purchaseDate: date } = piece;
  return cents === null ? null : computeUsdValue({ cents, currency, date, usdOverrideCents }, null);
}

function createPiece(pieceId: string, newPiece: NewPiece, createdAt: string): Piece {
  const { paidUsdOverrideCents, ...fields } = { ...PIECE_DEFAULTS, ...newPiece };
  const piece: Piece = {
    ...fields,
    id: pieceId,
    paidUsd: null,
    estimate: null,
    sale: null,
    savedFromPieceId: null,
    createdAt,
    updatedAt: createdAt,
  };
  return { ...piece, paidUsd: computePaidUsd(piece, paidUsdOverrideCents) };
}

function updatePiece(piece: Piece, changes: PieceChanges): Piece {
  const { paidUsdOverrideCents, ...fields } = changes;
  const updated = { ...piece, ...fields };
  const isSameAmount =
    updated.purchasePriceCents === piece.purchasePriceCents && updated.currency === piece.currency;
  const isOwnerValue = piece.paidUsd?.basis === 'owner';
  const keepsUsdValue =
    paidUsdOverrideCents === undefined &&
    isSameAmount &&
    (isOwnerValue || updated.purchaseDate === piece.purchaseDate);
  return keepsUsdValue
    ? updated
    : { ...updated, paidUsd: computePaidUsd(updated, paidUsdOverrideCents ?? null) };
}

function sellPiece(piece: Piece, { netUsdOverrideCents, ...sale }: SaleInput): Piece {
  const proceeds = {
    cents: sale.salePriceCents - sale.feesCents,
    currency: sale.currency,
    date: sale.saleDate,
    usdOverrideCents: netUsdOverrideCents,
  };
  const netUsd = computeUsdValue(proceeds, null);
  return { ...piece, list: 'sold', sale: { ...sale, pieceId: piece.id, netUsd } };
}

/** Predicts the server's result. `piece` may already include the change, after a lost response. */
export function applyChangeToPiece(
  piece: Piece | undefined,
  { change, createdAt }: OutboxEntry,
): Piece | undefined {
  if (piece === undefined) {
    return change.type === 'createPiece'
      ? createPiece(change.targetId, change.body, createdAt)
      : undefined;
  }
  switch (change.type) {
    case 'updatePiece':
      return updatePiece(piece, change.body);
    case 'deletePiece':
      return undefined;
    case 'saveSale':
      return sellPiece(piece, change.body);
    case 'deleteSale':
      return piece.sale === null ? piece : { ...piece, list: 'owned', sale: null };
    default:
      return piece;
  }
}
