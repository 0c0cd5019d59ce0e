import type { Piece } from '@worthrobe/contract';
import { divideAndRound } from './rounding';

export interface Profit {
  differenceCents: number;
  /** Rounded to one decimal place; null for a gift. */
  percent: number | null;
}

export function computeProfit(paidCents: number, valueCents: number): Profit {
  const differenceCents = valueCents - paidCents;
  if (paidCents === 0) return { differenceCents, percent: null };
  return { differenceCents, percent: divideAndRound(differenceCents * 1000, paidCents) / 10 };
}

/** Null unless the piece is owned and has both a price paid and an estimate. */
export function computeEstimatedProfit(
  piece: Pick<Piece, 'list' | 'paidUsd' | 'estimate'>,
): Profit | null {
  const valueCents = piece.estimate?.valueCents ?? null;
  if (piece.list !== 'owned' || piece.paidUsd === null || valueCents === null) return null;
  return computeProfit(piece.paidUsd.cents, valueCents);
}

/** Sale price minus fees minus paid; null unless both USD values are known. */
export function computeRealizedProfit(piece: Pick<Piece, 'paidUsd' | 'sale'>): Profit | null {
  if (piece.paidUsd === null || !piece.sale?.netUsd) return null;
  return computeProfit(piece.paidUsd.cents, piece.sale.netUsd.cents);
}
