import type { ExchangeRate, UsdValue } from '@worthrobe/contract';
import Big from 'big.js';
import { countDaysBetween } from './calendar-dates';
import { getMinorUnitDigitCount } from './currencies';

const MAX_RATE_DISTANCE_DAYS = 7;

export function convertToUsdCents(cents: number, currency: string, rate: ExchangeRate): number {
  return new Big(cents)
    .times(rate.usdPerUnit)
    .times(`1e${2 - getMinorUnitDigitCount(currency)}`)
    .round(0, Big.roundHalfUp)
    .toNumber();
}

interface Payment {
  cents: number;
  currency: string;
  date: string | null;
  usdOverrideCents: number | null;
}

/** The USD value of a purchase or sale. Without a rate or the owner's value there is none. */
export function computeUsdValue(
  payment: Payment,
  nearestRate: ExchangeRate | null,
): UsdValue | null {
  if (payment.currency === 'USD' || payment.cents === 0) {
    return { cents: payment.cents, basis: 'same_currency', rateDate: null };
  }
  if (payment.usdOverrideCents !== null) {
    return { cents: payment.usdOverrideCents, basis: 'owner', rateDate: null };
  }
  if (nearestRate === null) return null;

  const isDated =
    payment.date !== null &&
    Math.abs(countDaysBetween(nearestRate.rateDate, payment.date)) <= MAX_RATE_DISTANCE_DAYS;
  return {
    cents: convertToUsdCents(payment.cents, payment.currency, nearestRate),
    basis: isDated ? 'dated_rate' : 'nearest_rate',
    rateDate: nearestRate.rateDate,
  };
}

export function isApproximate(usdValue: UsdValue | null | undefined): boolean {
  return usdValue?.basis === 'nearest_rate';
}
