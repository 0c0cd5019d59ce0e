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

export interface Term {
  kind: TermKind;
  /** The canonical spelling. */
  value: string;
  /** Part of the product's name, as opposed to the description that a seller appends. */
  isInName: boolean;
}

type VocabularyTerm = Omit<Term, 'isInName'>;
type VocabularyEntry = readonly [phrase: string, terms: VocabularyTerm[]];

function listEntries(kind: TermKind, phrasesByValue: Record<string, string>): VocabularyEntry[] {
  return Object.entries(phrasesByValue).flatMap(([value, phrases]) => {
    const values = kind === 'word' ? value.split(' ') : [value];
    const terms = values.map((termValue) => ({ kind, value: termValue }));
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
  ...listEntries('word', SYNONYM_PHRASES),
]);

const YEAR_PATTERN = /^(?:19[89]|20[0-3])\d$/;
const SEGMENT_SEPARATOR_PATTERN = /\s-|-\s|[|·•@★✓]/;
const MIN_COLOR_LIST_TERM_COUNT = 5;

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

/** A brand, model or colorway field holds nothing but the name. */
export function parseField(text: string): Term[] {
  return listTerms(text).map((term) => ({ ...term, isInName: true }));
}

function isNameSegment(segment: string, terms: readonly VocabularyTerm[]): boolean {
  const hasKind = (kind: TermKind): boolean => terms.some((term) => term.kind === kind);
  if (hasKind('shop') || hasKind('category') || hasKind('audience')) return false;
  if (/\.[a-z]{2,3}\b/i.test(segment) || terms.every((term) => term.value.length <= 2))
    return false;
  return !hasKind('color') || (!segment.includes('/') && terms.length < MIN_COLOR_LIST_TERM_COUNT);
}

/**
 * A title starts with the product's name and continues with a seller's description:
 * "Dunk Low Panda - White/Black Men's Shoes | Free shipping". The name ends at the first shop word,
 * or at a separator unless what follows is a short colorway name.
 */
export function parseTitle(title: string, endsAtCategoryWord: boolean): Term[] {
  const terms: Term[] = [];
  let hasNameWord = false;
  let isInName = true;

  for (const [index, section] of title.split('|').entries()) {
    if (index > 0 && hasNameWord) isInName = false;
    for (const segment of section.split(SEGMENT_SEPARATOR_PATTERN)) {
      const segmentTerms = listTerms(segment);
      if (hasNameWord && !isNameSegment(segment, segmentTerms)) isInName = false;
      for (const term of segmentTerms) {
        const endsName = term.kind === 'shop' || (term.kind === 'category' && endsAtCategoryWord);
        if (hasNameWord && endsName) isInName = false;
        hasNameWord ||= term.kind === 'word';
        terms.push({ ...term, isInName });
      }
    }
  }
  return terms;
}
