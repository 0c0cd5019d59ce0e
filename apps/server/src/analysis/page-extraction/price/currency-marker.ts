import { CURRENCY_MARKERS, getMarkerCurrencies } from '@worthrobe/valuation';
import { BLOCK_BREAK, INLINE_BREAK } from '../page';

export interface CurrencyMarker {
  currencies: readonly string[];
  /** The marker with the gap between it and the number. */
  length: number;
}

const WINDOW_LENGTH = 20;
const GAP = `[\\s${INLINE_BREAK}]`;
const MARKER = [...CURRENCY_MARKERS]
  .sort((left, right) => right.length - left.length)
  .map((marker) => marker.replace(/^(\w+)\$/, `$1[ ${INLINE_BREAK}]{0,2}$$`).replaceAll('$', '\\$'))
  .concat('￥', '＄')
  .join('|');
/** Scripts that write spaces between words, where a marker cannot be part of a longer word. */
const LETTER = '[a-zà-žа-я]';

const PREFIX_PATTERN = new RegExp(
  `(?:(\\d)(${GAP}{0,4}))?((?:(?<!${LETTER})|(?!${LETTER}))(?:${MARKER}))\\.?(${GAP}{0,4})$`,
  'i',
);
const SUFFIX_PATTERN = new RegExp(
  `^(?:[.,:][-–—]+)?(${GAP}{0,4})((?:${MARKER})(?:(?!${LETTER})|(?<!${LETTER})))(?:(${GAP}{0,4})(\\d))?`,
  'i',
);

function measureGap(gap: string): number {
  return gap.length + (gap.includes(BLOCK_BREAK) ? 10 : 0);
}

function resolveMarker(marker: string, pageCurrencies: readonly string[]): readonly string[] {
  const currencies = getMarkerCurrencies(marker.replaceAll(INLINE_BREAK, '').normalize('NFKC'));
  // "ft", "kr" and "try" are currencies only on a page that uses that currency.
  const isWord = /^[a-z]{1,3}$/i.test(marker) && !/^[A-Z]{3}$/.test(marker);
  return isWord ? currencies.filter((currency) => pageCurrencies.includes(currency)) : currencies;
}

/** The marker before `offset`, unless it is closer to the number before it. */
export function findPrefixMarker(
  text: string,
  offset: number,
  pageCurrencies: readonly string[],
): CurrencyMarker | undefined {
  const match = PREFIX_PATTERN.exec(text.slice(Math.max(0, offset - WINDOW_LENGTH), offset));
  if (!match) return undefined;
  const [matchedText, otherDigit = '', otherGap = '', marker = '', gap = ''] = match;
  if (otherDigit !== '' && measureGap(otherGap) < measureGap(gap)) return undefined;
  const currencies = resolveMarker(marker, pageCurrencies);
  const length = matchedText.length - otherDigit.length - otherGap.length;
  return currencies.length > 0 ? { currencies, length } : undefined;
}

/** The marker after `offset`, unless it is closer to the number after it. */
export function findSuffixMarker(
  text: string,
  offset: number,
  pageCurrencies: readonly string[],
): CurrencyMarker | undefined {
  const match = SUFFIX_PATTERN.exec(text.slice(offset, offset + WINDOW_LENGTH));
  if (!match) return undefined;
  const [matchedText, gap = '', marker = '', otherGap = '', otherDigit = ''] = match;
  if (otherDigit !== '' && measureGap(otherGap) < measureGap(gap)) return undefined;
  const currencies = resolveMarker(marker, pageCurrencies);
  const length = matchedText.length - otherDigit.length - otherGap.length;
  return currencies.length > 0 ? { currencies, length } : undefined;
}
