import type { Category } from '@worthrobe/contract';
import { normalizeSearchText } from '@worthrobe/valuation';
import { createVocabularyFinder, tokenizeText } from './tokens';
import { BAG_SIZE_WORDS } from './vocabulary';

const MIN_EU_SHOE_SIZE = 30;

const findLetterSizes = createVocabularyFinder({
  XXS: 'xxs, 2xs',
  XS: 'xs, x small, extra small',
  S: 's, small',
  M: 'm, medium',
  L: 'l, large',
  XL: 'xl, x large, extra large',
  XXL: 'xxl, 2xl, xx large',
});

function toSizeText(text: string): string {
  return normalizeSearchText(text.replace(/\s?½/g, '.5'))
    .replace(/(\d) 1\/2/g, '$1.5')
    .replace(/(\d),(\d)(?!\d)/g, '$1.$2');
}

/** Systems are never converted into one another, because each brand has its own table. */
function normalizeShoeSize(sizeText: string): string | null {
  const [firstSize = ''] = sizeText.split(/ ?[(|;=] ?| \/ |(?<=[a-z])\//);
  const match = /(\d{1,2}(?:\.\d)?)( [12]\/3)?/.exec(firstSize);
  if (match === null) return null;

  const value = `${Number(match[1])}${match[2] ?? ''}`;
  const words: string[] = firstSize.replace(/['’]/g, '').match(/[a-z]+/g) ?? [];
  const hasWord = (pattern: RegExp): boolean => words.some((word) => pattern.test(word));
  if (hasWord(/^uk$/)) return `UK ${value}`;
  if (hasWord(/^(?:cm|jp)$/)) return `${value} cm`;
  if (Number(match[1]) >= MIN_EU_SHOE_SIZE) return `EU ${value}`;
  if (hasWord(/^(?:w|wmns|womens?)$/)) return `US ${value}W`;
  if (hasWord(/^(?:y|youth|gs)$/)) return `US ${value}Y`;
  return hasWord(/^c$/) ? `US ${value}C` : `US ${value}`;
}

/** Sellers round a case's diameter differently, so the fraction is dropped. */
function normalizeCaseSize(sizeText: string): string | null {
  const diameter = Math.max(...(sizeText.match(/\d{2}(?:\.\d+)?/g) ?? []).map(Number));
  return Number.isFinite(diameter) ? `${Math.floor(diameter)} mm` : null;
}

/** A comparison key: "10.5", "US 10 1/2" and "10,5 M" all give "US 10.5" for sneakers. */
export function normalizeSize(size: string | null | undefined, category: Category): string | null {
  const sizeText = toSizeText(size ?? '');
  if (category === 'sneakers') return normalizeShoeSize(sizeText);
  if (category === 'watch') return normalizeCaseSize(sizeText);

  const tokens = tokenizeText(sizeText.replace(/(\d) ?cm\b/, '$1')).filter(
    (token) => token !== 'size' && token !== 'international',
  );
  const [letterSize] = findLetterSizes(tokens);
  if (letterSize?.startIndex === 0 && letterSize.endIndex === tokens.length)
    return letterSize.value;
  return tokens.length > 0 ? tokens.sort().join(' ').toUpperCase() : null;
}

const SHOE_SIZE_VALUE = String.raw`\d{1,2}(?:\.5)?(?: [12]\/3)?[wycm]?(?![a-z\d])`;
const SHOE_SIZE_PATTERN = new RegExp(
  String.raw`\b(?:(?:wo)?men['’]?s )?(?:(?:(?:us|uk|eur?) )?(?:size|sz|gr|taille)[.:]? ?(?:(?:us|uk|eur?) ?)?|(?:us|uk|eur?) ?)${SHOE_SIZE_VALUE}(?: (?:us|uk|eur?)\b(?! ?\d))?`,
);
const CASE_SIZE_PATTERN = /(?<![\d.])(?:\d{2}(?:\.\d+)? ?(?:mm)? ?x ?)?[2-5]\d(?:\.\d+)? ?mm\b/;
const LABELLED_SIZE_PATTERN = /\b(?:size|sz)[.:]? ?(?:x{0,2}[sl]|m|small|medium|large|\d{1,2})\b/;

function getSizePattern(category: Category): RegExp {
  if (category === 'sneakers') return SHOE_SIZE_PATTERN;
  return category === 'watch' ? CASE_SIZE_PATTERN : LABELLED_SIZE_PATTERN;
}

/** The normalized size that a title states, such as "size 10.5" or "40mm". */
export function findSize(text: string, category: Category): string | null {
  return normalizeSize(getSizePattern(category).exec(toSizeText(text))?.[0], category);
}

/** The text in lowercase without the sizes that it states. */
export function removeSizes(text: string, category: Category): string {
  return toSizeText(text).replace(new RegExp(getSizePattern(category), 'g'), ' ');
}

/** The normalized sizes within `stepCount` half sizes of a numeric size, itself included. */
export function listNeighboringSizes(size: string, stepCount: number): string[] {
  const value = /\d+(?:\.5)?/.exec(size)?.[0];
  if (value === undefined) return [size];
  return Array.from({ length: 2 * stepCount + 1 }, (_, index) =>
    size.replace(value, String(Number(value) + (index - stepCount) / 2)),
  );
}

/** A word such as "30" in "Speedy 30", or "MM" in "Neverfull MM". */
export function isBagSizeWord(word: string): boolean {
  return BAG_SIZE_WORDS.has(word) || /^\d\d$/.test(word);
}
