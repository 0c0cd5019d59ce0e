import type { ProductFeatures } from './product-features';
import { isBagSizeWord } from './sizes';
import { BAG_SIZE_WORDS, PATTERN_WORDS, SIZED_BAG_WORDS, SNEAKER_MODEL_WORDS } from './vocabulary';

const CUT_WORDS = ['high', 'mid', 'low'];
const MAX_MODEL_WORD_COUNT = 2;

/** Words that many unrelated models share. */
const GENERIC_WORDS = new Set([...CUT_WORDS, ...BAG_SIZE_WORDS, 'vintage', 'limited', 'automatic']);

function isSneakerModelWord(word: string): boolean {
  return SNEAKER_MODEL_WORDS.has(word) || /^[a-z]{0,2}\d|^[a-z]$/.test(word);
}

/** The words that a listing must share to be of the same model: "jordan 1", "submariner". */
export function listModelWords({ category, nameWords }: ProductFeatures): string[] {
  const words = nameWords.filter((word) => !GENERIC_WORDS.has(word));
  if (category === 'sneakers') {
    const modelWords = words.filter(isSneakerModelWord);
    return (modelWords.length > 0 ? modelWords : words).slice(0, MAX_MODEL_WORD_COUNT);
  }
  return words.slice(0, category === 'watch' || category === 'bag' ? 1 : MAX_MODEL_WORD_COUNT);
}

/** Other words follow a known sneaker model: "Dunk Low Panda". */
export function hasNickname({ category, nameWords, brandKeys }: ProductFeatures): boolean {
  const words = nameWords.filter((word) => !brandKeys.includes(word));
  const modelIndex = words.findIndex(isSneakerModelWord);
  return (
    category === 'sneakers' && modelIndex >= 0 && !words.slice(modelIndex).every(isSneakerModelWord)
  );
}

function hasColorway(piece: ProductFeatures): boolean {
  const hasMetal =
    piece.category === 'jewelry' && piece.materials.some((material) => material !== 'diamond');
  const hasPattern = piece.nameWords.some((word) => PATTERN_WORDS.has(word));
  return (
    piece.hasColorwayField ||
    piece.colors.length > 0 ||
    hasMetal ||
    hasPattern ||
    hasNickname(piece)
  );
}

function lacksCut({ category, nameWords }: ProductFeatures): boolean {
  const hasSeveralCuts = /\bjordan 1\b|\bdunk\b/.test(nameWords.join(' '));
  const hasCut = nameWords.some((word) => CUT_WORDS.includes(word));
  return category === 'sneakers' && hasSeveralCuts && !hasCut;
}

function lacksSize({ category, nameWords, size }: ProductFeatures): boolean {
  if (category === 'watch') return size === null;
  return (
    category === 'bag' &&
    nameWords.some((word) => SIZED_BAG_WORDS.has(word)) &&
    !nameWords.some(isBagSizeWord)
  );
}

/** What a name lacks to single out one product, in the user's words. */
export function listMissingDetails(piece: ProductFeatures): string[] {
  const details = {
    brand: piece.brandKeys.length === 0 && !piece.nameWords.some(isSneakerModelWord),
    model: listModelWords(piece).length === 0,
    'height (High, Mid or Low)': lacksCut(piece),
    size: lacksSize(piece),
    [piece.category === 'sneakers' ? 'colorway' : 'color']: !hasColorway(piece),
  };
  return Object.keys(details).filter((detail) => details[detail]);
}
