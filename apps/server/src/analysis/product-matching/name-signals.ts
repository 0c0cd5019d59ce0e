import { getMainCodeKey } from './code-comparison';
import type { ProductFeatures } from './product-features';
import { WATCH_TYPE_WORDS } from './vocabulary';
import { areDisjoint, listMissingWords, subtract } from './word-sets';

/** Numbers that describe how two names differ. None of them depends on a particular product. */
export type NameSignals = Record<string, number>;

const MAX_SHARED_WORD_COUNT = 4;
const MAX_ABBREVIATION_LENGTH = 3;
/** The earlier a word stands, the more likely it is the model's and not the shop's. */
const POSITION_DECAY = 0.6;
const MOVEMENT_WORDS = ['automatic', 'quartz', 'solar', 'mechanical'];

/** Indexed by the first digit of a Nike style code's last group, which is the shoe's main color. */
const NIKE_COLOR_GROUPS = [
  ['black', 'gray', 'silver'],
  ['white', 'beige'],
  ['brown', 'beige', 'green'],
  ['green', 'blue'],
  ['blue'],
  ['purple', 'pink'],
  ['red', 'pink'],
  ['yellow', 'gold'],
  ['orange', 'red'],
];

/** 1 when the code implies the other's main color, -1 when it implies another, and otherwise 0. */
function compareCodeColor(own: ProductFeatures, other: ProductFeatures): number {
  const colorDigit = own.brandKeys[0] === 'nike' ? own.styleCodeKey?.at(-3) : undefined;
  const codeColors = NIKE_COLOR_GROUPS[Number(colorDigit)];
  const [mainColor] = other.colors;
  if (codeColors === undefined || mainColor === undefined) return 0;
  return codeColors.includes(mainColor) ? 1 : -1;
}

function listMetalTones({ materials, colors }: ProductFeatures): string[] {
  return [...materials, ...colors].filter((value) => /gold|silver/.test(value));
}

function computeOverlap(left: readonly string[], right: readonly string[]): number {
  const sharedCount = left.length - subtract(left, right).length;
  return sharedCount / Math.max(1, left.length + right.length - sharedCount);
}

/** What `own` states and `other` does not. */
function listOneSidedSignals(own: ProductFeatures, other: ProductFeatures): NameSignals {
  const headWords = own.headWords.filter(
    (word) => own.category !== 'watch' || !WATCH_TYPE_WORDS.has(word),
  );
  const words = listMissingWords(headWords, other.words);
  const codeKey = getMainCodeKey(own);
  const hasExtra = (ownValues: string[], otherValues: string[]): number =>
    Number(subtract(ownValues, otherValues).length > 0);
  return {
    Word: Number(words.length > 0),
    WordShare: headWords.length === 0 ? 1 : words.length / headWords.length,
    WordWeight: words.reduce((sum, word) => sum + POSITION_DECAY ** headWords.indexOf(word), 0),
    Number: Number(words.some((word) => /\d/.test(word))),
    Abbreviation: Number(words.some((word) => word.length <= MAX_ABBREVIATION_LENGTH)),
    Movement: hasExtra(
      own.words.filter((word) => MOVEMENT_WORDS.includes(word)),
      other.words,
    ),
    Color: other.colors.length > 0 ? hasExtra(own.colors, other.colors) : 0,
    Material: hasExtra(own.materials, other.materials),
    MetalTone: hasExtra(listMetalTones(own), listMetalTones(other)),
    Code: Number(codeKey !== null),
  };
}

function hasPartOfCode(own: ProductFeatures, other: ProductFeatures): boolean {
  const codeKey = getMainCodeKey(other) ?? '';
  return own.candidateCodeKeys.some((key) => codeKey.startsWith(key) || codeKey.endsWith(key));
}

/** The result is the same whichever description comes first. */
export function listNameSignals(left: ProductFeatures, right: ProductFeatures): NameSignals {
  const isOneSided = (getValue: (features: ProductFeatures) => boolean): number =>
    Number(getValue(left) !== getValue(right));
  const sharedWordCount = left.headWords.length - subtract(left.headWords, right.headWords).length;
  const hasSizes = left.category === 'watch' && left.size !== null && right.size !== null;
  const signals: NameSignals = {
    bias: 1,
    sharedWords: Math.min(1, sharedWordCount / MAX_SHARED_WORD_COUNT),
    wordOverlap: computeOverlap(left.words, right.words),
    colorOverlap: computeOverlap(left.colors, right.colors),
    sameMainColor: Number(left.colors.length > 0 && left.colors[0] === right.colors[0]),
    oneSidedColors: isOneSided(({ colors }) => colors.length > 0),
    codeColor: compareCodeColor(left, right) + compareCodeColor(right, left),
    partOfCode: Number(hasPartOfCode(left, right) || hasPartOfCode(right, left)),
    otherAudience: Number(areDisjoint(left.audiences, right.audiences)),
    oneSidedKids: isOneSided(({ audiences }) => audiences.includes('kids')),
    oneSidedWomen: isOneSided(({ audiences }) => audiences.includes('women')),
    sameCaseSize: Number(hasSizes && left.size === right.size),
    otherCaseSize: Number(hasSizes && left.size !== right.size),
  };

  const rightSignals = listOneSidedSignals(right, left);
  for (const [name, leftValue] of Object.entries(listOneSidedSignals(left, right))) {
    signals[`eitherHasOwn${name}`] = Math.max(leftValue, rightSignals[name] ?? 0);
    signals[`bothHaveOwn${name}`] = Math.min(leftValue, rightSignals[name] ?? 0);
  }
  return signals;
}
