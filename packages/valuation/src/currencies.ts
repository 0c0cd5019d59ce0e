const ZERO_DECIMAL_CURRENCIES = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
);
const THREE_DECIMAL_CURRENCIES = new Set('BHD IQD JOD KWD LYD OMR TND'.split(' '));

const DISPLAY_SYMBOLS: Record<string, string> = {
  USD: '$',
  EUR: '€',
  GBP: '£',
  JPY: '¥',
  CAD: 'CA$',
  AUD: 'A$',
  HKD: 'HK$',
  NZD: 'NZ$',
  SGD: 'S$',
  KRW: '₩',
  INR: '₹',
};

/** The currencies that forms offer, the most common first. */
export const SELECTABLE_CURRENCIES: readonly string[] =
  'USD EUR GBP JPY CHF CAD AUD AED BRL CNY CZK DKK HKD HUF IDR ILS INR ISK KRW MXN MYR NOK NZD PHP PLN RON SAR SEK SGD THB TRY TWD ZAR'.split(
    ' ',
  );

/** The ISO 4217 exponent: the number of decimal places in an amount. */
export function getMinorUnitDigitCount(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.has(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.has(currency) ? 3 : 2;
}

export function getCurrencyPrefix(currency: string): string {
  return DISPLAY_SYMBOLS[currency] ?? `${currency} `;
}
