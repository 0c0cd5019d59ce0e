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

export function sumCents<Item>(items: readonly Item[], getCents: (item: Item) => number): number {
  return items.reduce((totalCents, item) => totalCents + getCents(item), 0);
}

function createListTotals(): ListTotals {
  return {
    pieceCount: 0,
    valuedCount: 0,
    totalEstimateCents: 0,
    limitedCount: 0,
    unconfirmedCount: 0,
  };
}

/** Returns whether the piece has a value and was therefore added. */
function addEstimate(totals: ListTotals, { estimate }: EstimatedPiece): boolean {
  if (typeof estimate?.valueCents !== 'number') return false;
  totals.valuedCount += 1;
  totals.totalEstimateCents += estimate.valueCents;
  if (estimate.confidence === 'limited') totals.limitedCount += 1;
  if (hasUnconfirmedPrice(estimate)) totals.unconfirmedCount += 1;
  return true;
}

/**
 * Covers the owned pieces that have both a price paid and an estimate.
 * It makes one pass, because a phone runs it over the whole closet after every edit.
 */
export function computeClosetTotals(
  pieces: readonly Pick<Piece, 'list' | 'estimate' | 'paidUsd'>[],
): ClosetTotals {
  const totals = { ...createListTotals(), totalPaidCents: 0, isPaidApproximate: false };
  pieces.forEach((piece) => {
    if (piece.list !== 'owned') return;
    totals.pieceCount += 1;
    if (piece.paidUsd === null || !addEstimate(totals, piece)) return;
    totals.totalPaidCents += piece.paidUsd.cents;
    totals.isPaidApproximate ||= isApproximate(piece.paidUsd);
  });
  return { ...totals, ...computeProfit(totals.totalPaidCents, totals.totalEstimateCents) };
}

/** Estimates alone, for the wishlist and for views that hide what was paid. */
export function computeEstimateTotals(pieces: readonly EstimatedPiece[]): ListTotals {
  const totals = { ...createListTotals(), pieceCount: pieces.length };
  pieces.forEach((piece) => addEstimate(totals, piece));
  return totals;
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
