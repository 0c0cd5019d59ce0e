import { createHash } from 'node:crypto';
import { getMainCodeKey } from './code-comparison';
import { listModelWords } from './model-names';
import type { ProductFeatures } from './product-features';

/** What to look up for a piece among the keys of `listIndexKeys`. */
export interface SearchQuery {
  /** Any one of these may be the same product. */
  identityKeys: string[];
  /** All of these: the same name, perhaps with more words. */
  nameKeys: string[];
  /** All of these: the same model. */
  modelKeys: string[];
}

/** Keeps a key far below PostgreSQL's limit for an index entry. */
const MAX_KEY_LENGTH = 200;

export function toCodeSearchKey(styleCodeKey: string): string {
  return `code:${styleCodeKey}`;
}

export function toBarcodeSearchKey(barcode: string): string {
  return `barcode:${barcode}`;
}

function limitKeys(keys: readonly string[]): string[] {
  return [...new Set(keys.map((key) => key.slice(0, MAX_KEY_LENGTH)))];
}

function listIdentityKeys(features: ProductFeatures, codeKeys: readonly string[]): string[] {
  const name = [...features.nameWords, ...features.nameColors].sort().join(' ');
  return [
    ...codeKeys.map(toCodeSearchKey),
    ...(features.barcode === null ? [] : [toBarcodeSearchKey(features.barcode)]),
    ...(features.nameWords.length === 0 ? [] : [`name:${name}`]),
  ];
}

/** Equal for watches that are described alike in everything but their reference numbers. */
export function getWatchDescriptionKey(features: ProductFeatures): string | null {
  const { category, brandKeys, nameWords, size, colors, materials } = features;
  if (category !== 'watch' || size === null || nameWords.length === 0) return null;
  const description = JSON.stringify([brandKeys[0], nameWords.toSorted(), size, colors, materials]);
  return `watch:${createHash('sha256').update(description).digest('base64url')}`;
}

export function listIndexKeys(features: ProductFeatures): string[] {
  return limitKeys([
    ...listIdentityKeys(features, features.candidateCodeKeys),
    ...[getWatchDescriptionKey(features) ?? []].flat(),
    ...features.words,
  ]);
}

export function buildSearchQuery(piece: ProductFeatures): SearchQuery {
  const modelWords = listModelWords(piece);
  const brandKeys = modelWords.length === 0 ? [] : piece.brandKeys.slice(0, 1);
  return {
    identityKeys: limitKeys(listIdentityKeys(piece, [getMainCodeKey(piece) ?? []].flat())),
    nameKeys: limitKeys(piece.nameWords),
    modelKeys: limitKeys([...modelWords, ...brandKeys]),
  };
}
