import type { Piece } from '@worthrobe/contract';
import { isApproximate } from './conversion';
import { hasUnconfirmedPrice } from './estimate';
import { computeProfit, type Profit } from './profit';

export interface ListTotals {
  pieceCount: number;
  /** The pieces that both totals cover. */
  valuedCount: number;
  totalEstimateCents: number;
  limitedCount: number;
  unconfirmedCount: number;
}

export interface ClosetTotals extends ListTotals, Profit {
  totalPaidCents: number;
  isPaidApproximate: boolean;
}

export interface SoldTotals extends Profit {
  pieceCount: number;
  /** The pieces with a known price paid and known proceeds; both totals cover these. */
  countedCount: number;
  totalPaidCents: number;
  totalNetCents: number;
  isApproximate: boolean;
}

type EstimatedPiece = Pick<Piece, 'list' | 'estimate'>;

function hasEstimate(piece: EstimatedPiece): boolean {
  return typeof piece.estimate?.valueCents === 'number';
}

export function sumCents<Item>(items: readonly Item[], getCents: (item: Item) => number): number {
  return items.reduce((totalCents, item) => totalCents + getCents(item), 0);
}

function sumEstimates(pieceCount: number, valued: readonly EstimatedPiece[]): ListTotals {
  return {
    pieceCount,
    valuedCount: valued.length,
    totalEstimateCents: sumCents(valued, (piece) => piece.estimate?.valueCents ?? 0),
    limitedCount: valued.filter((piece) => piece.estimate?.confidence === 'limited').length,
    unconfirmedCount: valued.filter((piece) => hasUnconfirmedPrice(piece.estimate)).length,
  };
}

/** Covers the owned pieces that have both a price paid and an estimate. */
export function computeClosetTotals(
  pieces: readonly Pick<Piece, 'list' | 'estimate' | 'paidUsd'>[],
): ClosetTotals {
  const owned = pieces.filter((piece) => piece.list === 'owned');
  const valued = owned.filter((piece) => piece.paidUsd !== null && hasEstimate(piece));
  const estimateTotals = sumEstimates(owned.length, valued);
  const totalPaidCents = sumCents(valued, (piece) => piece.paidUsd?.cents ?? 0);
  return {
    ...estimateTotals,
    ...computeProfit(totalPaidCents, estimateTotals.totalEstimateCents),
    totalPaidCents,
    isPaidApproximate: valued.some((piece) => isApproximate(piece.paidUsd)),
  };
}

/** Estimates alone, for the wishlist and for views that hide what was paid. */
export function computeEstimateTotals(pieces: readonly EstimatedPiece[]): ListTotals {
  return sumEstimates(pieces.length, pieces.filter(hasEstimate));
}

export function computeSoldTotals(
  pieces: readonly Pick<Piece, 'list' | 'paidUsd' | 'sale'>[],
): SoldTotals {
  const sold = pieces.filter((piece) => piece.list === 'sold');
  const counted = sold.filter((piece) => piece.paidUsd && piece.sale?.netUsd);
  const totalPaidCents = sumCents(counted, (piece) => piece.paidUsd?.cents ?? 0);
  const totalNetCents = sumCents(counted, (piece) => piece.sale?.netUsd?.cents ?? 0);
  return {
    ...computeProfit(totalPaidCents, totalNetCents),
    pieceCount: sold.length,
    countedCount: counted.length,
    totalPaidCents,
    totalNetCents,
    isApproximate: counted.some(
      (piece) => isApproximate(piece.paidUsd) || isApproximate(piece.sale?.netUsd),
    ),
  };
}

export function describeValuedCount(
  totals: Pick<ListTotals, 'valuedCount' | 'pieceCount'>,
): string {
  if (totals.pieceCount === 0) return '0 of 0 valued';
  return `${totals.valuedCount} of ${totals.pieceCount} pieces valued`;
}
