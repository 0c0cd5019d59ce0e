import { parsePrice } from '@worthrobe/valuation';
import {
  findElementAt,
  getElementNames,
  INLINE_BREAK,
  listAncestors,
  type Page,
  type PageElement,
} from '../page';
import { findPrefixMarker, findSuffixMarker } from './currency-marker';

export interface Money {
  cents: number;
  currency: string;
}

/** An amount of money in the page's visible text. */
export interface PriceMention extends Money {
  start: number;
  end: number;
  element: PageElement;
  /** False when only a class name says that the number is a price. */
  hasCurrencyMarker: boolean;
}

const BREAK = `${INLINE_BREAK}?`;
const INTEGER = `\\d{1,3}(?:(?:,\\d\\d)*${BREAK}[.,'’ ]\\d{3}(?!\\d))+|\\d+`;
const FRACTION = `(?: ?${INLINE_BREAK} ?)?[.,](?: ?${INLINE_BREAK} ?)?\\d\\d?(?!\\d)`;
const NUMBER_PATTERN = new RegExp(`(?:${INTEGER})(${FRACTION})?`, 'g');
/** Cents in an element of their own with no separator, as in `68<sup>50</sup>`. */
const DETACHED_CENTS_PATTERN = new RegExp(
  `( ?€?[${INLINE_BREAK}\\n] ?€?)(\\d\\d)(?![\\d%.,])`,
  'y',
);
const CENTS_NAME_PATTERN = /\b(?:cents?|decimals?|fraction\w*|penn\w+|sup\w*)\b/;
const MAX_MENTION_COUNT = 1000;

export function isSameMoney(left: Money, right: Money): boolean {
  return left.cents === right.cents && left.currency === right.currency;
}

export function isNamedPrice(element: PageElement, ancestorCount: number): boolean {
  return listAncestors(element, ancestorCount).some(
    (ancestor) =>
      ancestor.attributes.itemprop === 'price' ||
      /pri[cx]|preis|prezz|preci?o|\bcena|\bpri?js|amount|money/.test(getElementNames(ancestor)),
  );
}

function findDetachedCents(page: Page, offset: number): RegExpExecArray | null {
  DETACHED_CENTS_PATTERN.lastIndex = offset;
  const match = DETACHED_CENTS_PATTERN.exec(page.text);
  const element = match && findElementAt(page, offset + match[0].length - 1);
  if (!element || element.end - element.start > 8) return null;
  const isCentsElement =
    ['sup', 'small'].includes(element.tag) || CENTS_NAME_PATTERN.test(getElementNames(element));
  return isCentsElement || match[1] === INLINE_BREAK ? match : null;
}

/** "$12k", "$1.2 million", "12万8000円" and "$1,2345" are not the amounts that their parts spell. */
function isPartOfLargerNumber(text: string, start: number, end: number): boolean {
  return (
    /^(?:[.,]\d|[kKM](?![a-zA-Zč])| ?(?:million|mio\b|lakh|万|萬|만))/.test(
      text.slice(end, end + 9),
    ) || /\d[.,万萬만]$/.test(text.slice(Math.max(0, start - 2), start))
  );
}

function readMention(
  page: Page,
  match: RegExpExecArray,
  pageCurrencies: readonly string[],
): PriceMention | undefined {
  const numberEnd = match.index + match[0].length;
  if (isPartOfLargerNumber(page.text, match.index, numberEnd)) return undefined;

  const detachedCents = match[1] === undefined ? findDetachedCents(page, numberEnd) : null;
  const end = numberEnd + (detachedCents?.[0].length ?? 0);
  const prefix = findPrefixMarker(page.text, match.index, pageCurrencies);
  const suffix =
    findSuffixMarker(page.text, end, pageCurrencies) ??
    (detachedCents?.[1]?.includes('€') ? { currencies: ['EUR'], length: 0 } : undefined);

  const element = findElementAt(page, match.index);
  if (!element || element.isHidden) return undefined;
  const marker = prefix ?? suffix;
  const isAlone = element.end - element.start <= end - match.index + 6;
  if (!marker && !(isAlone && isNamedPrice(element, 2))) return undefined;

  // In "$45 AUD" the code narrows the symbol.
  const narrowed = prefix?.currencies.filter((currency) => suffix?.currencies.includes(currency));
  const currencies = narrowed?.length ? narrowed : (marker?.currencies ?? pageCurrencies);
  const currency = pageCurrencies.find((code) => currencies.includes(code)) ?? currencies[0];
  if (currency === undefined) return undefined;

  const number = match[0].replace(new RegExp(` ?${INLINE_BREAK} ?`, 'g'), '');
  const text = detachedCents ? `${number.replace(/\D/g, '')}.${detachedCents[2]}` : number;
  const price = parsePrice(text, { defaultCurrency: currency });
  if (price.status !== 'parsed' || price.cents === 0) return undefined;
  return {
    cents: price.cents,
    currency,
    start: match.index - (prefix?.length ?? 0),
    end: end + (prefix && !narrowed?.length ? 0 : (suffix?.length ?? 0)),
    element,
    hasCurrencyMarker: marker !== undefined,
  };
}

export function findPriceMentions(page: Page, pageCurrencies: readonly string[]): PriceMention[] {
  const mentions: PriceMention[] = [];
  for (const match of page.text.matchAll(NUMBER_PATTERN)) {
    if (match.index < (mentions.at(-1)?.end ?? 0)) continue;
    const mention = readMention(page, match, pageCurrencies);
    if (mention) mentions.push(mention);
    if (mentions.length === MAX_MENTION_COUNT) break;
  }
  return mentions;
}
