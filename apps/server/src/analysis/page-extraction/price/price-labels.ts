import { normalizeSearchText } from '@worthrobe/valuation';
import { BLOCK_BREAK, getElementNames, INLINE_BREAK, type Page, type PageElement } from '../page';
import { joinPhrases } from '../phrase-patterns';
import type { PriceMention } from './price-mentions';

/** What the words and markup around an amount say that it is. */
export type PriceRole =
  | 'plain'
  | 'labeled'
  | 'sale_result'
  | 'bid'
  | 'range'
  | 'former'
  /** By class name alone, which themes also give to a price that has no discount. */
  | 'named_former'
  | 'other';

const LABEL_LENGTH = 48;

/** Matches a label that ends with one of the words, or has at most a few characters after it. */
function compileLabel(words: string, trailingLength = 0): RegExp {
  return new RegExp(
    `(?<![a-z])${joinPhrases(words)}(?![a-z])\\D{0,${trailingLength}}[\\s\\p{P}]*$`,
    'u',
  );
}

/** Matches text that starts with one of the words. */
function compileSuffix(words: string): RegExp {
  return new RegExp(`^[ *]*${joinPhrases(words)}(?![a-z])`);
}

const LABEL_PATTERNS: [PriceRole, RegExp][] = [
  [
    'sale_result',
    compileLabel(`(?<!last |recently |previously )sold for, sold price, lot sold, price reali[sz]ed, reali[sz]ed price, winning bid,
      hammer price, final bid, erfolgreiches gebot, verkauft für, zuschlag, enchère gagnante, adjugé,
      vendu pour, offerta vincente, puja ganadora, 落札価格`),
  ],
  [
    'former',
    compileLabel(
      `was, rrp, msrp, uvp, pvp, mrp, m\\.r\\.p, list price, retail, retail price, original price,
      originally, orig, compare at, previously, previous price, old price, statt, avant, antes, prima,
      prezzo di listino, prix conseillé, 定価, 参考価格, 原價, 市價`,
      3,
    ),
  ],
  [
    'other',
    compileLabel(
      `shipping, delivery, postage, over, above, under, up to, spend, save, saving, savings, coupon,
      cashback, credit, deposit, fees?, payments? of, installments? of, as low as, approx, approximately,
      estimate, est, last sold, recently sold, starting price, start price, maximum bid, next bid, last sale, highest bid, sell for,
      subtotal, excl?, ex vat, ex tax, without vat, versand, sparen, ca, netto, livraison, environ,
      économisez, spedizione, risparmi, circa, envío, ahorra, aprox, frete, bez dph, brez ddv, 送料,
      開始時の価格, 税抜, 実質`,
      8,
    ),
  ],
  ['other', /(?:\+|\d ?x(?: de)?|≈|~)\s?$|[-−]$/],
  [
    'bid',
    compileLabel(`(?:current|starting|opening|high) bid, aktuelles gebot, startpreis, enchère actuelle,
      enchère de départ, offerta attuale, puja actual, 現在, 現在価格`),
  ],
  [
    'range',
    compileLabel('from, starting at, ab, à partir de, dès, a partire da, desde, vanaf, от'),
  ],
  [
    'labeled',
    compileLabel(
      'price, now, preis, prix, prezzo, precio, preço, cena, цена, 価格, 特價, 售價, 網路價',
    ),
  ],
];

const FOLLOWING_PATTERNS: [PriceRole, RegExp][] = [
  ['bid', /^\W*\d+ (?:bids?|gebote?)\b/],
  [
    'other',
    compileSuffix(`off, shipping, delivery, postage, versand, de frais, de livraison, credit, cash ?back, discount,
      coupon, voucher, gift, deposit, a month, monthly, (?:per|/) ?(?:mo|month|mth|monat|mois|mes|week|wk|kg|l|100),
      or more, and up, excl?, ex\\.? vat, ht, netto, includes buyer protection, incl\\.? buyer protection`),
  ],
];

const RANGE_GAP_PATTERN = /^\s*(?:[-–—~〜]|to|bis|à)\s*$/;
/** A range can carry one currency marker for both bounds: "180 – 260 €", "$180 - 260". */
const UNMARKED_LOWER_BOUND_PATTERN = /(?:^|:|estimate) *\d[\d., ']*(?:[-–—~〜]|to|bis) *$/;
const UNMARKED_UPPER_BOUND_PATTERN = /^ *[-–—~〜] *\d[\d.,']*(?![\d.,']* ?%)/;
const STRUCK_TAGS = new Set(['del', 's', 'strike']);
const FORMER_NAME_PATTERN =
  /\b(?:strike\w*|line through|crossed|slashed|barred|(?:old|was|before|previous|original|list|retail|initial|full) price|price ?(?:old|was|before|previous|original|compare)|oldprice|compare at|rrp|msrp)\b/;
const OTHER_NAME_PATTERN =
  /\b(?:shipping|delivery|sav(?:e|ings?)|install?ments?|financ\w+|klarna|affirm|afterpay|monthly|unit price|price per|approx|converted|estimate|warranty)\b/;

function normalizeLabel(text: string): string {
  return normalizeSearchText(text.replaceAll(INLINE_BREAK, ' ')).replace(/ +/g, ' ');
}

/** The text before the amount on its line, or else the short line above it. */
function getPrecedingLabel(page: Page, mention: PriceMention, previousEnd: number): string {
  const text = page.text.slice(
    Math.max(previousEnd, mention.start - LABEL_LENGTH, 0),
    mention.start,
  );
  const [ownLine = '', lineAbove = '', earlierLine] = normalizeLabel(text)
    .split(BLOCK_BREAK)
    .reverse();
  if (ownLine.trim() !== '') return ownLine;
  const isLabel = earlierLine !== undefined && !/\bfree\b|gratu?i|kostenlos|無料/.test(lineAbove);
  return isLabel ? lineAbove : '';
}

function isStruck(element: PageElement): boolean {
  const { style = '', 'data-a-strike': strikeFlag } = element.attributes;
  return STRUCK_TAGS.has(element.tag) || style.includes('line-through') || strikeFlag === 'true';
}

function findMarkupRole(
  ancestors: PageElement[],
  mention: PriceMention,
  isInMarkup: boolean,
): PriceRole | undefined {
  if (ancestors.some(isStruck)) return 'former';
  // A larger wrapper holds several amounts, so its name describes none of them.
  const names = ancestors
    .filter(({ start, end }) => end - start < mention.end - mention.start + 30)
    .map(getElementNames);
  if (names.some((name) => FORMER_NAME_PATTERN.test(name))) return 'named_former';
  return !isInMarkup && names.some((name) => OTHER_NAME_PATTERN.test(name)) ? 'other' : undefined;
}

export interface MentionSurroundings {
  /** The mention's nearest elements. */
  ancestors: PageElement[];
  previous?: PriceMention;
  next?: PriceMention;
  /** The page's markup gives this amount as the price. */
  isInMarkup: boolean;
}

export function findPriceRole(
  page: Page,
  mention: PriceMention,
  { ancestors, previous, next, isInMarkup }: MentionSurroundings,
): PriceRole {
  const label = getPrecedingLabel(page, mention, previous?.end ?? 0);
  const followingEnd = Math.min(next?.start ?? Infinity, mention.end + LABEL_LENGTH);
  const following = normalizeLabel(page.text.slice(mention.end, followingEnd));

  const markupRole = findMarkupRole(ancestors, mention, isInMarkup);
  if (markupRole === 'former') return markupRole;
  const isUpperBound = previous && previous.cents < mention.cents && RANGE_GAP_PATTERN.test(label);
  if (isUpperBound || UNMARKED_LOWER_BOUND_PATTERN.test(label)) return 'other';

  const labelRole = LABEL_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0];
  if (labelRole !== undefined && labelRole !== 'labeled') return labelRole;
  const isLowerBound = next && next.cents > mention.cents && RANGE_GAP_PATTERN.test(following);
  if (isLowerBound || UNMARKED_UPPER_BOUND_PATTERN.test(following)) return 'range';
  const followingRole = FOLLOWING_PATTERNS.find(([, pattern]) => pattern.test(following))?.[0];
  return markupRole ?? followingRole ?? labelRole ?? 'plain';
}
