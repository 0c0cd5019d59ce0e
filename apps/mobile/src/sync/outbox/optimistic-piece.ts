import {
  PIECE_DEFAULTS,
  type NewPiece,
  type Piece,
  type PieceChanges,
  type Sale,
  type SaleInput,
  type UsdValue,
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

/** As on the server, a USD value is fixed for as long as its payment is the same. */
function canKeepUsdValue(
  usdValue: UsdValue | null,
  isSameDate: boolean,
  usdOverrideCents: number | null | undefined,
): boolean {
  if (usdValue?.basis === 'owner') return usdOverrideCents === undefined;
  return isSameDate && (usdOverrideCents ?? null) === null;
}

function updatePiece(piece: Piece, changes: PieceChanges): Piece {
  const { paidUsdOverrideCents, ...fields } = changes;
  const updated = { ...piece, ...fields };
  const isSameAmount =
    updated.purchasePriceCents === piece.purchasePriceCents && updated.currency === piece.currency;
  const isSameDate = updated.purchaseDate === piece.purchaseDate;
  return isSameAmount && canKeepUsdValue(piece.paidUsd, isSameDate, paidUsdOverrideCents)
    ? updated
    : { ...updated, paidUsd: computePaidUsd(updated, paidUsdOverrideCents ?? null) };
}

function computeNetUsd(sale: SaleInput, previous: Sale | null): UsdValue | null {
  const { currency, saleDate: date, netUsdOverrideCents: usdOverrideCents } = sale;
  const cents = sale.salePriceCents - sale.feesCents;
  const isSameAmount =
    previous?.currency === currency && previous.salePriceCents - previous.feesCents === cents;
  return isSameAmount &&
    canKeepUsdValue(previous.netUsd, previous.saleDate === date, usdOverrideCents)
    ? previous.netUsd
    : computeUsdValue({ cents, currency, date, usdOverrideCents }, null);
}

function sellPiece(piece: Piece, saleInput: SaleInput): Piece {
  const { netUsdOverrideCents, ...sale } = saleInput;
  const netUsd = computeNetUsd(saleInput, piece.sale);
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
