import type { ExchangeRate } from '@worthrobe/contract';
import Big from 'big.js';

/** Enough that a converted amount below $100,000,000 is correct to the cent. */
const SIGNIFICANT_DIGIT_COUNT = 12;

export interface DatedRate extends ExchangeRate {
  currency: string;
}

/** One day of ECB reference rates, as decimal strings by currency. */
export interface EuroRates {
  rateDate: string;
  unitsPerEuro: { USD: string } & Record<string, string>;
}

export function convertToUsdRates({ rateDate, unitsPerEuro }: EuroRates): DatedRate[] {
  const { USD: usdPerEuro, ...otherRates } = unitsPerEuro;
  return Object.entries({ ...otherRates, EUR: '1' }).map(([currency, units]) => ({
    currency,
    rateDate,
    usdPerUnit: new Big(usdPerEuro).div(units).prec(SIGNIFICANT_DIGIT_COUNT).toFixed(),
  }));
}
