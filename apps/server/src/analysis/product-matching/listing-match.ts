import type { Category, Condition, Match } from '@worthrobe/contract';
import { getMainCodeKey } from './code-comparison';
import { findAttributeConflict } from './conflicts';
import { EXCLUSION_REASONS } from './exclusions';
import { listModelWords } from './model-names';
import { describeMissingDetails, getCodeLabel } from './piece-identity';
import { compareProducts, type ProductComparison } from './product-comparison';
import type { ProductDescription } from './product-description';
import { extractFeatures, NOUN_CATEGORIES, type ProductFeatures } from './product-features';
import { findSize, normalizeSize } from './sizes';
import { areDisjoint, subtract } from './word-sets';

export interface ProductMatch {
  match: Match | 'excluded';
  /** In the user's words. */
  reason: string;
  comparison: ProductComparison;
}

export interface ListingMatch extends Omit<ProductMatch, 'comparison'> {
  /** The product is the piece's own, whatever its condition. */
  isSameProduct: boolean;
  isOtherSize: boolean;
}

export type Wear = 'new' | 'used' | 'unknown';

type MatchDecision = Pick<ProductMatch, 'match' | 'reason'>;

const MIN_EXACT_NAME_SCORE = 0.5;

function hasSameModel(piece: ProductFeatures, listing: ProductFeatures): boolean {
  const modelWords = listModelWords(piece);
  const isOtherCategory = areDisjoint(
    [piece.category ?? []].flat(),
    [listing.category ?? []].flat(),
  );
  return (
    !isOtherCategory && modelWords.length > 0 && subtract(modelWords, listing.words).length === 0
  );
}

/** Such a name only describes the piece: any maker's "wool varsity jacket" would price it. */
function isUnbrandedLookalike(piece: ProductFeatures, listing: ProductFeatures): boolean {
  return (
    NOUN_CATEGORIES.includes(piece.category) &&
    piece.brandKeys.length === 0 &&
    listing.brandKeys.length > 0
  );
}

/** Some reference numbers cover every dial of a model. */
function hasOtherDial(piece: ProductFeatures, listing: ProductFeatures): boolean {
  return (
    piece.category === 'watch' &&
    piece.hasColorwayField &&
    areDisjoint(piece.colors, listing.dialColors)
  );
}

function classifyMatch(
  piece: ProductFeatures,
  listing: ProductFeatures,
  { decidedBy, isSameProduct, nameScore }: ProductComparison,
): MatchDecision {
  const codeLabel = getCodeLabel(piece.category);
  if (listing.exclusion !== null && listing.exclusion !== piece.exclusion) {
    return { match: 'excluded', reason: EXCLUSION_REASONS[listing.exclusion] };
  }
  // Shirts and caps that go with a sneaker quote its name and its code.
  if (piece.category === 'sneakers' && ['apparel', 'accessory'].includes(listing.category ?? '')) {
    return { match: 'excluded', reason: EXCLUSION_REASONS.accessory };
  }
  if (decidedBy === 'brand') return { match: 'excluded', reason: 'Another brand' };
  if (decidedBy === 'barcode') return { match: 'exact', reason: 'Same barcode' };
  if (decidedBy === 'code' && isSameProduct) {
    return hasOtherDial(piece, listing)
      ? { match: 'similar', reason: 'Another dial color' }
      : { match: 'exact', reason: `Same ${codeLabel}` };
  }
  if (isUnbrandedLookalike(piece, listing)) {
    return { match: 'excluded', reason: 'Add your brand to compare' };
  }
  if (!hasSameModel(piece, listing)) return { match: 'excluded', reason: 'Another model' };
  if (decidedBy === 'code') {
    const reason = piece.category === 'sneakers' ? 'Another colorway' : `Another ${codeLabel}`;
    return { match: 'similar', reason };
  }

  const missingDetails = describeMissingDetails(piece);
  if (missingDetails !== null) {
    const reason =
      getMainCodeKey(piece) === null
        ? `Add your ${missingDetails} to compare`
        : `The listing doesn't give your ${codeLabel}`;
    return { match: 'similar', reason };
  }
  const conflict =
    findAttributeConflict(piece, listing) ??
    (nameScore < MIN_EXACT_NAME_SCORE ? 'May be another version' : null);
  return conflict === null
    ? { match: 'exact', reason: 'Same brand, model and colorway' }
    : { match: 'similar', reason: conflict };
}

/** Exact needs a shared identifier, or a full name with nothing in doubt. Condition is left aside. */
export function matchProduct(piece: ProductFeatures, listing: ProductFeatures): ProductMatch {
  const comparison = compareProducts(piece, listing);
  const decision = classifyMatch(piece, listing, comparison);
  if (decision.match !== 'exact') return { ...decision, comparison };

  const [alteration] = subtract(listing.alterations, piece.alterations);
  const isPieceAltered = subtract(piece.alterations, listing.alterations).length > 0;
  const reason = alteration ?? (isPieceAltered ? 'Unaltered, unlike yours' : null);
  return reason === null ? { ...decision, comparison } : { match: 'similar', reason, comparison };
}

/** Sorts exact matches first, then the probably same products, then the most alike. */
export function compareCloseness(left: ProductMatch, right: ProductMatch): number {
  return (
    Number(right.match === 'exact') - Number(left.match === 'exact') ||
    Number(right.comparison.isSameProduct) - Number(left.comparison.isSameProduct) ||
    right.comparison.nameScore - left.comparison.nameScore
  );
}

export function getWear(condition: Condition | null | undefined): Wear {
  if (!condition) return 'unknown';
  return condition === 'new' ? 'new' : 'used';
}

/** New against used, where both are known, in the user's words; else null. */
export function findWearConflict(pieceWear: Wear, listingWear: Wear): string | null {
  if (pieceWear === 'used' && listingWear === 'new') return 'New; yours is used';
  return pieceWear === 'new' && listingWear === 'used' ? 'Used; yours is new' : null;
}

/** The size that is worn. A watch's or bag's size belongs to the product, so theirs is null. */
export function getFitSize(
  description: ProductDescription,
  category: Category | null,
): string | null {
  if (category === 'watch' || category === 'bag') return null;
  const sizeCategory = category ?? 'other';
  return normalizeSize(description.size, sizeCategory) ?? findSize(description.title, sizeCategory);
}

function isOtherSize(piece: ProductDescription, listing: ProductDescription): boolean {
  const [pieceSize, listingSize] = [piece, listing].map((description) =>
    getFitSize(description, piece.category ?? null),
  );
  return pieceSize !== null && listingSize !== null && pieceSize !== listingSize;
}

export function matchListing(piece: ProductDescription, listing: ProductDescription): ListingMatch {
  const pieceFeatures = extractFeatures(piece);
  const listingFeatures = extractFeatures(listing, pieceFeatures.category);
  const { match, reason } = matchProduct(pieceFeatures, listingFeatures);
  const wearConflict = findWearConflict(getWear(piece.condition), getWear(listing.condition));
  return {
    ...(match === 'exact' && wearConflict !== null
      ? { match: 'similar', reason: wearConflict }
      : { match, reason }),
    isSameProduct: match === 'exact',
    isOtherSize: isOtherSize(piece, listing),
  };
}
