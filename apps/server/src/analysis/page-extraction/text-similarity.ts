import { normalizeSearchText } from '@worthrobe/valuation';

const MAX_COMPARED_LENGTH = 300;

/** Letters and digits only, in lowercase with no diacritics. */
export function toComparisonKey(text: string): string {
  return normalizeSearchText(text.slice(0, MAX_COMPARED_LENGTH)).replace(/[^\p{L}\p{N}]/gu, '');
}

function listBigrams(text: string): Set<string> {
  const key = toComparisonKey(text);
  return new Set(Array.from({ length: key.length - 1 }, (_, index) => key.slice(index, index + 2)));
}

/**
 * Returns a function that gives a text's highest similarity to any of `references`: the Dice
 * coefficient of character bigrams, from 0 to 1, which needs no word boundaries.
 */
export function createSimilarityScorer(references: string[]): (text: string) => number {
  const referenceBigrams = references.map(listBigrams);
  return (text) => {
    const bigrams = [...listBigrams(text)];
    const similarities = referenceBigrams.map((reference) => {
      const sharedCount = bigrams.filter((bigram) => reference.has(bigram)).length;
      return (2 * sharedCount) / (bigrams.length + reference.size) || 0;
    });
    return Math.max(...similarities);
  };
}
