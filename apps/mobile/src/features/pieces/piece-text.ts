import type { Piece, PieceList, UsdValue } from '@worthrobe/contract';
import { formatDate, formatMoney, isApproximate, MISSING_VALUE } from '@worthrobe/valuation';

export const LIST_LABELS: Record<PieceList, string> = {
  owned: 'Owned',
  sold: 'Sold',
  wishlist: 'Wishlist',
};

export const APPROXIMATE_LABEL = 'approx.';

export function joinFacts(facts: readonly (string | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

function formatUsdValue(usdValue: UsdValue): string {
  const amount = formatMoney(usdValue.cents);
  return isApproximate(usdValue) ? `${APPROXIMATE_LABEL} ${amount}` : amount;
}

export function describeUsdBasis(usdValue: UsdValue | null): string {
  if (usdValue === null) return 'Not converted to USD yet';
  return usdValue.rateDate === null
    ? 'Your own USD value'
    : `Converted at the rate of ${formatDate(usdValue.rateDate)}`;
}

/** In USD where that is known, and otherwise in the purchase currency. */
export function formatPaid(piece: Piece): string | null {
  if (piece.paidUsd !== null) return formatUsdValue(piece.paidUsd);
  if (piece.purchasePriceCents === null) return null;
  return formatMoney(piece.purchasePriceCents, piece.currency);
}

export function describePaid(piece: Piece): string {
  if (piece.purchasePriceCents === 0) return 'Gift';
  const paid = formatPaid(piece);
  return paid === null ? 'No price paid' : `Paid ${paid}`;
}

export function formatEstimateValue({ estimate }: Pick<Piece, 'estimate'>): string {
  const valueCents = estimate?.valueCents ?? null;
  return valueCents === null ? MISSING_VALUE : formatMoney(valueCents);
}
