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

/** The Dice coefficient of character bigrams, from 0 to 1. It needs no word boundaries. */
export function computeSimilarity(left: string, right: string): number {
  const leftBigrams = listBigrams(left);
  const rightBigrams = listBigrams(right);
  const sharedCount = [...leftBigrams].filter((bigram) => rightBigrams.has(bigram)).length;
  return (2 * sharedCount) / (leftBigrams.size + rightBigrams.size) || 0;
}
