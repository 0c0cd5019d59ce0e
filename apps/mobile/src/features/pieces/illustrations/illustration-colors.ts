import type { Category } from '@worthrobe/contract';
import { normalizeSearchText } from '@worthrobe/valuation';
import {
  getDrawingColors,
  SWATCHES,
  type DrawingColors,
  type Swatch,
  type SwatchName,
} from './illustration-palette';

export interface IllustrationSubject {
  name: string;
  category: Category;
  colorway?: string | null;
  /** Color words, the dominant color first. */
  colors?: readonly string[];
}

const COLOR_WORDS: Record<SwatchName, string> = {
  red: 'red rouge crimson scarlet ruby cherry chicago bred infrared',
  burgundy: 'burgundy bordeaux maroon wine oxblood garnet',
  orange: 'orange rust amber coral',
  brown: 'brown tan beige camel caramel cognac mocha wheat tortoise monogram',
  yellow: 'yellow mustard citrine',
  green: 'green vert olive pine emerald jade',
  teal: 'teal turquoise aqua aquamarine mint',
  blue: 'blue bleu unc royal denim',
  navy: 'navy indigo midnight obsidian sapphire',
  purple: 'purple violet lilac grape amethyst',
  pink: 'pink blush fuchsia',
  black: 'black noir onyx panda moonwatch',
  gray: 'gray grey cement etoupe silver',
  white: 'white blanc cream ivory sail diamond pearl',
};

const SWATCH_BY_WORD = new Map(
  Object.entries(COLOR_WORDS).flatMap(([swatchName, words]) =>
    words.split(' ').map((word) => [word, swatchName as SwatchName]),
  ),
);

const NEUTRAL_SWATCHES: readonly SwatchName[] = ['black', 'gray', 'white'];
const FALLBACK_SWATCHES = ['red', 'brown', 'green', 'blue', 'navy', 'burgundy', 'teal'] as const;
const WHITE_METAL_PATTERN = /\b(?:silver|steel|platinum|palladium|white gold)\b/;

function hashText(text: string): number {
  return [...text].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % 65_521, 0);
}

/** The first hue that the words name, else a neutral, else one that is stable for the text. */
function selectSwatch(text: string): SwatchName {
  const named = text.split(/[^a-z]+/).flatMap((word) => SWATCH_BY_WORD.get(word) ?? []);
  return (
    named.find((swatchName) => !NEUTRAL_SWATCHES.includes(swatchName)) ??
    named[0] ??
    FALLBACK_SWATCHES[hashText(text) % FALLBACK_SWATCHES.length] ??
    'brown'
  );
}

export function getIllustrationColors({
  name,
  category,
  colorway,
  colors = [],
}: IllustrationSubject): { drawing: DrawingColors; backdrop: Swatch['backdrop'] } {
  const text = normalizeSearchText([...colors, colorway, name].filter(Boolean).join(' '));
  const swatchName = selectSwatch(text);
  const isGold = !WHITE_METAL_PATTERN.test(text) && (category !== 'watch' || /\bgold\b/.test(text));
  return {
    drawing: getDrawingColors(category, swatchName, isGold),
    backdrop: SWATCHES[swatchName].backdrop,
  };
}
