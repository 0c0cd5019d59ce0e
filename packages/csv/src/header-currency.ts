import { parsePrice } from '@worthrobe/valuation';

/**
 * Finds the currency in a header such as "Price (EUR)", "Cost €" or "price_gbp". It is
 * `defaultCurrency` when the header names none, or has a symbol that can mean it.
 */
export function resolveHeaderCurrency(header: string, defaultCurrency: string): string {
  const markers = header.match(/[A-Z]{0,2}[$€£¥]|\b[A-Z]{3}\b/g) ?? [
    header.split('_').pop()?.toUpperCase() ?? '',
  ];
  for (const marker of markers) {
    const result = parsePrice(`1 ${marker}`, { defaultCurrency });
    if (result.status === 'parsed' && result.hasCurrencyMarker) return result.currency;
  }
  return defaultCurrency;
}
