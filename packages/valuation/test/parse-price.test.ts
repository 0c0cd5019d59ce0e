import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SELECTABLE_CURRENCIES, formatMoney, formatPlainAmount, parsePrice } from '../src';

describe('parsePrice', () => {
  it.each([
    ['1.226 €', 122_600, 'EUR'],
    ['€ 1,106.18', 110_618, 'EUR'],
    ['1 770 €', 177_000, 'EUR'],
    ['1\u202f770,50\u00a0€', 177_050, 'EUR'],
    ['68⁵⁰ €', 6850, 'EUR'],
    ['68€50', 6850, 'EUR'],
    ["CHF 12'500.–", 1_250_000, 'CHF'],
    ['CHF 12’500.50', 1_250_050, 'CHF'],
    ['¥33,000', 33_000, 'JPY'],
    ['￥３３，０００', 33_000, 'JPY'],
    ['33000.00 JPY', 33_000, 'JPY'],
    ['2879.2', 287_920, 'USD'],
    ['2879.20', 287_920, 'USD'],
    ['12,5', 1250, 'USD'],
    ['.5', 50, 'USD'],
    ['200.', 20_000, 'USD'],
    ['0', 0, 'USD'],
    ['1,226', 122_600, 'USD'],
    ['1.234.567,89 zł', 123_456_789, 'PLN'],
    ['US $1,299.00', 129_900, 'USD'],
    ['C $45.00', 4500, 'CAD'],
    ['$45.00 AUD', 4500, 'AUD'],
    ['AUD $45', 4500, 'AUD'],
    ['$45 (CAD)', 4500, 'CAD'],
    ['Rs.1,23,456', 12_345_600, 'INR'],
    ['KWD 12.500', 12_500, 'KWD'],
  ])('parses %s as %i %s', (text, cents, currency) => {
    expect(parsePrice(text)).toMatchObject({ status: 'parsed', cents, currency });
  });

  it.each([
    [' ', 'empty'],
    ['-5', 'negative'],
    ['−$5.00', 'negative'],
    ['$-5', 'negative'],
    ['($5.00)', 'negative'],
    ['$1.226', 'ambiguous'],
    ['KWD 1,226', 'ambiguous'],
    ['¥12,0000', 'ambiguous'],
    ['1000,000', 'ambiguous'],
    ['99999999999999999999', 'too_large'],
    ['512 GB', 'invalid'],
    ['Free shipping over $35', 'invalid'],
    ['4 payments of $45', 'invalid'],
    ['$100 - $200', 'invalid'],
    ['1,23,4', 'invalid'],
    ['1.2.3', 'invalid'],
    ['12 34', 'invalid'],
    ['19.9999', 'invalid'],
    ['0.125', 'invalid'],
    ['¥100.5', 'invalid'],
    ['€5 USD', 'invalid'],
    ['1e3', 'invalid'],
    ['2k', 'invalid'],
  ])('reports "%s" as %s', (text, status) => {
    expect(parsePrice(text)).toEqual({ status });
  });

  it.each([
    ['$45', 'CAD', 'CAD'],
    ['45', 'EUR', 'EUR'],
    ['$45', 'EUR', 'USD'],
    ['45 kr', 'DKK', 'DKK'],
  ])('reads %s with default currency %s as %s', (text, defaultCurrency, currency) => {
    expect(parsePrice(text, { defaultCurrency })).toMatchObject({ currency });
  });

  it('settles an ambiguous amount with a known decimal separator', () => {
    expect(parsePrice('$1.226', { decimalSeparator: ',' })).toMatchObject({ cents: 122_600 });
  });

  it('rejects an amount that contradicts the known decimal separator', () => {
    expect(parsePrice('12,50', { decimalSeparator: '.' })).toEqual({ status: 'invalid' });
  });

  it.each([
    ['formatMoney', formatMoney],
    ['formatPlainAmount', formatPlainAmount],
  ])('inverts %s', (_name, format) => {
    fc.assert(
      fc.property(fc.nat(), fc.constantFrom(...SELECTABLE_CURRENCIES), (cents, currency) => {
        const actual = parsePrice(format(cents, currency), { defaultCurrency: currency });
        expect(actual).toMatchObject({ cents, currency });
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
