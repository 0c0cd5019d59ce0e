import type { ProductFeatures } from './product-features';

export type CodeAgreement = 'same' | 'different' | 'unknown';

const MIN_SECOND_CODE_LENGTH = 6;
const MAX_MODEL_CODE_LENGTH = 6;
const MAX_LOOKALIKE_LENGTH_DIFFERENCE = 3;

/** Two codes of one numbering scheme, as opposed to a code and a stock or model number. */
function areLookalikes(leftKey: string, rightKey: string): boolean {
  const startsWithDigit = (key: string): boolean => /^\d/.test(key);
  return (
    Math.abs(leftKey.length - rightKey.length) <= MAX_LOOKALIKE_LENGTH_DIFFERENCE &&
    (leftKey[0] === rightKey[0] || (startsWithDigit(leftKey) && startsWithDigit(rightKey)))
  );
}

function isPartOf(leftKey: string, rightKey: string): boolean {
  return leftKey.includes(rightKey) || rightKey.includes(leftKey);
}

/** Sellers append related codes to attract searches, so of several lookalikes the first counts. */
function hasOwnCode(features: ProductFeatures, codeKey: string): boolean {
  if (!features.candidateCodeKeys.includes(codeKey)) return false;
  const firstLookalike = features.codeKeys.find((key) => areLookalikes(key, codeKey));
  return firstLookalike === undefined || isPartOf(firstLookalike, codeKey);
}

/** The product's own code: the certain one, or else the longest that no earlier code resembles. */
export function getMainCodeKey(features: ProductFeatures): string | null {
  const ownKeys = features.codeKeys.filter((key) => hasOwnCode(features, key));
  return features.styleCodeKey ?? ownKeys.sort((a, b) => b.length - a.length)[0] ?? null;
}

export function compareCodes(piece: ProductFeatures, listing: ProductFeatures): CodeAgreement {
  const pieceKey = getMainCodeKey(piece);
  const listingKey = getMainCodeKey(listing);
  if (pieceKey !== null && hasOwnCode(listing, pieceKey)) {
    // Beside the listing's own code, a short one may be a frequency or the model that inspired it.
    const ownKey = listing.styleCodeKey ?? pieceKey;
    const isOutranked = areLookalikes(ownKey, pieceKey) || pieceKey.length < MIN_SECOND_CODE_LENGTH;
    if (ownKey === pieceKey || !isOutranked) return 'same';
  }
  if (listingKey === null || pieceKey === null) return 'unknown';
  if (piece.styleCodeKey === null && hasOwnCode(piece, listingKey)) return 'same';
  // A shortened reference, such as 5711/1A for 5711/1A-010, neither confirms nor contradicts.
  if (isPartOf(pieceKey, listingKey)) return 'unknown';
  // Nor does a short code of another scheme, which is usually the model's name.
  const hasShortCode = Math.min(pieceKey.length, listingKey.length) <= MAX_MODEL_CODE_LENGTH;
  const areBothCertain = piece.styleCodeKey !== null && listing.styleCodeKey !== null;
  return hasShortCode && !areBothCertain && !areLookalikes(pieceKey, listingKey)
    ? 'unknown'
    : 'different';
}
