import { areDisjoint, listMissingWords, subtract } from './word-sets';
import type { ProductFeatures } from './product-features';

type ConflictRule = (piece: ProductFeatures, listing: ProductFeatures) => string | null;

const AUDIENCE_REASONS: Record<string, string> = {
  men: "Men's version",
  women: "Women's version",
  kids: "Kids' version",
};

/** These multiply a price, so they must be stated on both sides or on neither. */
const PRECIOUS_MATERIALS = ['diamond', 'crocodile', 'alligator', 'ostrich', 'lizard', 'python'];

const findAudienceConflict: ConflictRule = (piece, listing) => {
  const getAudience = ({ audiences }: ProductFeatures): string | undefined =>
    audiences.includes('kids') ? 'kids' : audiences[0];
  const pieceAudience = getAudience(piece);
  const listingAudience = getAudience(listing);
  if (pieceAudience === listingAudience) return null;
  if (pieceAudience === 'kids' && listingAudience === undefined) return 'Adult version';
  const isConflict = listingAudience === 'kids' || pieceAudience !== undefined;
  return isConflict ? (AUDIENCE_REASONS[listingAudience ?? ''] ?? null) : null;
};

const findNameConflict: ConflictRule = (piece, listing) => {
  const missingWords = listMissingWords(piece, listing);
  const extraWords = listMissingWords(listing, piece);
  if (missingWords.length > 0 && extraWords.length > 0) return 'Another model or colorway';
  if (extraWords.length > 0) return 'May be another version';
  return missingWords.length > 0 ? "The listing doesn't say which version" : null;
};

const findColorConflict: ConflictRule = (piece, listing) => {
  if (piece.colors.length === 0 && listing.colors.length === 0) return null;
  if (listing.colors.length === 0) {
    return piece.nameColors.length > 0 ? "The listing doesn't state the color" : null;
  }
  const isConflict =
    subtract(piece.nameColors, listing.colors).length > 0 ||
    subtract(listing.nameColors, piece.colors).length > 0 ||
    (piece.colors.length > 0 && piece.colors[0] !== listing.colors[0]) ||
    (subtract(piece.colors, listing.colors).length > 0 &&
      subtract(listing.colors, piece.colors).length > 0);
  return isConflict ? 'Another colorway' : null;
};

const findMaterialConflict: ConflictRule = (piece, listing) => {
  const pieceOnly = subtract(piece.materials, listing.materials);
  const listingOnly = subtract(listing.materials, piece.materials);
  const isConflict =
    (pieceOnly.length > 0 && listingOnly.length > 0) ||
    [...pieceOnly, ...listingOnly].some((material) => PRECIOUS_MATERIALS.includes(material));
  return isConflict ? 'Another material' : null;
};

const findCaseSizeConflict: ConflictRule = (piece, listing) => {
  if (piece.category !== 'watch' || piece.size === listing.size) return null;
  return listing.size === null ? "The listing doesn't state the size" : 'Another case size';
};

const CONFLICT_RULES: ConflictRule[] = [
  findNameConflict,
  findColorConflict,
  findAudienceConflict,
  findMaterialConflict,
  (piece, listing) => (areDisjoint(piece.hardware, listing.hardware) ? 'Other hardware' : null),
  (piece, listing) => (areDisjoint(piece.years, listing.years) ? 'Another release year' : null),
  findCaseSizeConflict,
];

/** Why two descriptions with no shared identifier may differ, in the user's words; else null. */
export function findAttributeConflict(
  piece: ProductFeatures,
  listing: ProductFeatures,
): string | null {
  for (const findConflict of CONFLICT_RULES) {
    const reason = findConflict(piece, listing);
    if (reason !== null) return reason;
  }
  return null;
}
