import { LIMITS } from '@worthrobe/contract';
import { getMinorUnitDigitCount } from './currencies';
import { getMarkerCurrencies } from './currency-markers';

export { CURRENCY_MARKERS, getMarkerCurrencies } from './currency-markers';

export type DecimalSeparator = '.' | ',';

export interface ParsePriceOptions {
  /** Applies when the text has no marker, or one such as "$" that can mean it. Default: USD. */
  defaultCurrency?: string;
  /** Settles "1.226" and "1,226", and rejects text that uses the other convention. */
  decimalSeparator?: DecimalSeparator;
}

export type PriceErrorStatus = 'empty' | 'negative' | 'ambiguous' | 'too_large' | 'invalid';

export type PriceParseResult =
  | { status: 'parsed'; cents: number; currency: string; hasCurrencyMarker: boolean }
  | { status: PriceErrorStatus };

/** In the user's words, for forms and import previews. */
export const PRICE_ERROR_MESSAGES: Record<PriceErrorStatus, string> = {
  empty: 'Enter a price.',
  negative: "A price can't be negative.",
  ambiguous: 'That could be read two ways. Write it like 1250.50.',
  too_large: 'That amount is too large.',
  invalid: 'Enter an amount, like 1250.50.',
};

const MAX_TEXT_LENGTH = 64;
const DOT_DECIMAL_CURRENCIES = ['USD', 'GBP', 'AUD', 'NZD', 'SGD', 'HKD', 'INR', 'CNY', 'MXN'];
const PRICE_PATTERN = /^(\D*?)((?:\d[\d.,' ]*)?\d|[.,]\d+)[.,]?(\D*)$/;
const GROUPED_INTEGER_PATTERN =
  /^(?:\d+|[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*|[1-9]\d?(?:,\d\d)+,\d{3})$/;

function normalizePriceText(text: string): string {
  return (
    text
      // Superscript cents: "68⁵⁰".
      .replace(/(\d)([⁰¹²³⁴-⁹]{2})/, '$1.$2')
      .replace(/[’‘´`ʼ]/g, "'")
      .normalize('NFKC')
      .replace(/[\u200b-\u200f\u202a-\u202e\ufeff]/g, '')
      .replace(/[−–—]+/g, '-')
      .replace(/\s+/g, ' ')
      // A dash in place of the cents: "12'500.–", "499:-".
      .replace(/(\d)[.,:/]-+(?!\d)/, '$1')
      // The dot of an abbreviation is no decimal point: "Rs.500".
      .replace(/([a-zа-я])\.(?=\d)/i, '$1 ')
      // The symbol in place of the decimal separator: "68€50".
      .replace(/(\d)€(\d\d)(?!\d)/, '$1,$2€')
      .trim()
  );
}

function resolveCurrency(markers: string[], defaultCurrency: string): string | undefined {
  const [first, second] = markers.map(getMarkerCurrencies);
  if (!first) return defaultCurrency;
  const currencies = first.filter((currency) => second?.includes(currency) ?? true);
  return currencies.includes(defaultCurrency) ? defaultCurrency : currencies[0];
}

/** The index of the decimal separator, or the number's length when it has none. */
function findDecimalIndex(
  number: string,
  currency: string,
  decimalSeparator: DecimalSeparator | undefined,
): number | 'ambiguous' {
  const index = decimalSeparator
    ? number.lastIndexOf(decimalSeparator)
    : Math.max(number.lastIndexOf('.'), number.lastIndexOf(','));
  if (index < 0) return number.length;
  if (decimalSeparator || !GROUPED_INTEGER_PATTERN.test(number)) return index;

  // What remains is a valid grouped integer. With one separator it is also a valid decimal.
  if (!/^\d+[.,]\d{3}$/.test(number)) return number.length;
  const hasDot = number[index] === '.';
  if (getMinorUnitDigitCount(currency) === 3) return hasDot ? index : 'ambiguous';
  return hasDot && DOT_DECIMAL_CURRENCIES.includes(currency) ? 'ambiguous' : number.length;
}

function parseCents(
  number: string,
  currency: string,
  decimalSeparator: DecimalSeparator | undefined,
): number | PriceErrorStatus {
  const decimalIndex = findDecimalIndex(number, currency, decimalSeparator);
  if (decimalIndex === 'ambiguous') return decimalIndex;

  const whole = number.slice(0, decimalIndex) || '0';
  const fraction = number.slice(decimalIndex + 1).replace(/0+$/, '');
  const digitCount = getMinorUnitDigitCount(currency);
  const isValid =
    GROUPED_INTEGER_PATTERN.test(whole) &&
    !whole.includes(number[decimalIndex] ?? '-') &&
    /^\d*$/.test(fraction) &&
    fraction.length <= digitCount;
  if (!isValid) return 'invalid';
  // "12,0000" is more often a misplaced or four-digit group than twelve with padded decimals.
  if (!decimalSeparator && decimalIndex < number.length && /^[1-9]\d*,\d{3,}$/.test(number)) {
    return 'ambiguous';
  }

  const cents = Number(whole.replace(/\D/g, '') + fraction.padEnd(digitCount, '0'));
  return cents > LIMITS.maxAmountCents ? 'too_large' : cents;
}

/**
 * Parses text that is one price and nothing else, into the ISO 4217 minor unit of its currency.
 * It never rounds: more decimals than the currency has are invalid.
 */
export function parsePrice(text: string, options: ParsePriceOptions = {}): PriceParseResult {
  if (text.trim() === '') return { status: 'empty' };
  const normalizedText = normalizePriceText(text);
  const match = normalizedText.length > MAX_TEXT_LENGTH ? null : PRICE_PATTERN.exec(normalizedText);
  if (!match) return { status: 'invalid' };

  const [, prefix = '', number = '', suffix = ''] = match;
  const markers = [prefix, suffix].map((part) => part.replace(/[-+() ]/g, '')).filter(Boolean);
  const currency = resolveCurrency(markers, options.defaultCurrency ?? 'USD');
  if (currency === undefined) return { status: 'invalid' };

  const cents = parseCents(number, currency, options.decimalSeparator);
  if (typeof cents !== 'number') return { status: cents };

  const isParenthesized = prefix.includes('(') && suffix.includes(')');
  if (cents > 0 && (isParenthesized || `${prefix}${suffix}`.includes('-'))) {
    return { status: 'negative' };
  }
  return { status: 'parsed', cents, currency, hasCurrencyMarker: markers.length > 0 };
}
