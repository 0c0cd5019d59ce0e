import type { ValidRow } from '@worthrobe/csv';
import type { Payment } from '../money/use-usd-conversion';

/** The owner's USD values in cents, by `getCorrectionKey`; null restores the exchange rate. */
export type UsdCorrections = Readonly<Record<string, number | null>>;

/** Includes the amount, so that a correction lapses when another mapping changes the price. */
export function getCorrectionKey({ rowNumber, piece }: ValidRow): string {
  return `${rowNumber} ${piece.purchasePriceCents} ${piece.currency}`;
}

export function applyUsdCorrection(row: ValidRow, corrections: UsdCorrections): ValidRow {
  const paidUsdOverrideCents = corrections[getCorrectionKey(row)];
  return paidUsdOverrideCents === undefined
    ? row
    : { ...row, piece: { ...row.piece, paidUsdOverrideCents } };
}

export function getRowPayment({ piece }: ValidRow): Payment {
  return { cents: piece.purchasePriceCents, currency: piece.currency, date: piece.purchaseDate };
}
