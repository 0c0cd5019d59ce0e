import { BRANDS } from './brands';
import { CATEGORY_PHRASES } from './categories';
import { COLOR_PHRASES, SHADE_PHRASES } from './colors';
import { createPhraseFinder, tokenizeText } from './tokens';
import {
  ALTERATION_PHRASES,
  AUDIENCE_PHRASES,
  FILLER_PHRASES,
  HARDWARE_PHRASES,
  MATERIAL_PHRASES,
  MODEL_NOUNS,
  SHOP_PHRASES,
  SYNONYM_PHRASES,
} from './vocabulary';

type TermKind =
  | 'word'
  | 'brand'
  | 'color'
  | 'material'
  | 'hardware'
  | 'alteration'
  | 'audience'
  | 'year'
  | 'category'
  | 'shop'
  | 'filler';

/**
 * Where a term stands in "Dunk Low Panda Shoes Restock - White/Black | Free shipping": the head of
 * the name up to "Panda", the rest of the name, the maker's list of colors, and the shop's text.
 */
export type Zone = 'head' | 'name' | 'color_list' | 'shop';

export interface Term {
  kind: TermKind;
  /** The canonical spelling. */
  value: string;
  zone: Zone;
}

type VocabularyTerm = Omit<Term, 'zone'>;
type VocabularyEntry = readonly [phrase: string, terms: VocabularyTerm[]];

function listEntries(kind: TermKind, phrasesByValue: Record<string, string>): VocabularyEntry[] {
  return Object.entries(phrasesByValue).flatMap(([value, phrases]) => {
    const terms = value.split('+').map((termValue) => ({ kind, value: termValue }));
    return phrases.split(',').map((phrase) => [phrase, terms] as const);
  });
}

/** A sub-brand is a word of the name: it tells "Jordan 1" from Nike's other shoes numbered 1. */
const BRAND_ENTRIES = BRANDS.flatMap(({ name, aliases, family }) => {
  const kind = name === family ? 'brand' : 'word';
  return listEntries(kind, { [tokenizeText(name).join('')]: [name, ...aliases].join(',') });
});

/** A shade is also a word: "Navy" and "Teal" are two colorways of one basic color. */
const SHADE_ENTRIES = Object.entries(SHADE_PHRASES).flatMap(([color, shades]) =>
  shades.split(/,\s+/).flatMap((shade) => {
    const spellings = shade.split('|');
    const terms: VocabularyTerm[] = [
      { kind: 'color', value: color },
      { kind: 'word', value: spellings[0] ?? shade },
    ];
    return spellings.map((spelling) => [spelling, terms] as const);
  }),
);

// Of two entries for one phrase, the later one applies.
const findTermPhrases = createPhraseFinder([
  ...BRAND_ENTRIES,
  ...listEntries('filler', { filler: FILLER_PHRASES }),
  ...listEntries('shop', { shop: SHOP_PHRASES }),
  ...Object.values(CATEGORY_PHRASES)
    .flatMap((phrases) => phrases.split(/,\s+/))
    .flatMap((phrase) => listEntries('category', { [phrase.replace(/s$/, '')]: phrase })),
  ...listEntries('color', COLOR_PHRASES),
  ...SHADE_ENTRIES,
  ...listEntries('material', MATERIAL_PHRASES),
  ...listEntries('alteration', ALTERATION_PHRASES),
  ...listEntries('hardware', HARDWARE_PHRASES),
  ...listEntries('audience', AUDIENCE_PHRASES),
  ...MODEL_NOUNS.flatMap((noun) => listEntries('word', { [noun]: noun })),
  ...listEntries('word', SYNONYM_PHRASES),
]);

const YEAR_PATTERN = /^(?:19[89]|20[0-3])\d$/;
const SEGMENT_SEPARATOR_PATTERN = /\s-|-\s|\s[–—]\s|[|·•@★✓]/;

function listTerms(text: string): VocabularyTerm[] {
  const tokens = tokenizeText(text);
  const terms = tokens.map((value): VocabularyTerm[] => [
    { kind: YEAR_PATTERN.test(value) ? 'year' : 'word', value },
  ]);
  for (const { value, startIndex, endIndex } of findTermPhrases(tokens)) {
    terms.fill([], startIndex, endIndex);
    terms[startIndex] = value;
  }
  return terms.flat();
}

function isColorList(text: string, terms: readonly VocabularyTerm[]): boolean {
  return /[a-z] ?\/ ?[a-z]{3}/i.test(text) && terms.some((term) => term.kind === 'color');
}

/** A brand, model or colorway field holds no text of a shop. */
export function parseField(text: string): Term[] {
  const terms = listTerms(text);
  return terms.map((term) => ({ ...term, zone: isColorList(text, terms) ? 'color_list' : 'head' }));
}

function getSegmentZone(
  segment: string,
  terms: readonly VocabularyTerm[],
  followsLastBar: boolean,
): Zone {
  if (isColorList(segment, terms)) return 'color_list';
  // A page's title ends in "| Name of the Shop".
  const isShopName =
    followsLastBar &&
    terms.every(({ kind, value }) => ['word', 'filler'].includes(kind) && !/\d/.test(value));
  return isShopName || /\.(?:com|net|co)\b/i.test(segment) ? 'shop' : 'name';
}

/** The head ends at a separator, or at a category word if `endsAtCategoryWord`. */
export function parseTitle(title: string, endsAtCategoryWord: boolean): Term[] {
  const terms: Term[] = [];
  let hasNameWord = false;
  let zone: Zone = 'head';

  for (const segment of title.split(SEGMENT_SEPARATOR_PATTERN)) {
    const segmentTerms = listTerms(segment);
    if (hasNameWord && zone !== 'shop')
      zone = getSegmentZone(segment, segmentTerms, title.endsWith(`|${segment}`));
    for (const term of segmentTerms) {
      const endsHead = term.kind === 'category' && endsAtCategoryWord && zone === 'head';
      if (hasNameWord && endsHead) zone = 'name';
      if (hasNameWord && term.kind === 'shop') zone = 'shop';
      hasNameWord ||= term.kind === 'word';
      terms.push({ ...term, zone });
    }
  }
  return terms;
}
