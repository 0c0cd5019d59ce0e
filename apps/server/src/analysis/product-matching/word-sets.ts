import type { ProductFeatures } from './product-features';

/** Both sides state something, and they share nothing. */
export function areDisjoint(left: readonly string[], right: readonly string[]): boolean {
  return left.length > 0 && right.length > 0 && !left.some((value) => right.includes(value));
}

export function subtract(left: readonly string[], right: readonly string[]): string[] {
  return left.filter((value) => !right.includes(value));
}

function joinNeighbors(words: readonly string[]): string[] {
  return words.slice(1).map((word, index) => `${words[index]}${word}`);
}

/** Name words that `other` lacks. "Turtle Dove" and "Turtledove" are one name. */
export function listMissingWords(features: ProductFeatures, other: ProductFeatures): string[] {
  const otherSpellings = [...other.words, ...joinNeighbors(other.words)];
  const isJoinedInOther = joinNeighbors(features.nameWords).map((joinedWord) =>
    other.words.includes(joinedWord),
  );
  return features.nameWords.filter(
    (word, index) =>
      !otherSpellings.includes(word) && !isJoinedInOther[index - 1] && !isJoinedInOther[index],
  );
}
