import { hasNickname } from './model-names';
import { isBagSizeWord } from './sizes';
import { areDisjoint, listMissingWords, subtract } from './word-sets';
import type { ProductFeatures } from './product-features';

type ConflictRule = (piece: ProductFeatures, listing: ProductFeatures) => string | null;

const AUDIENCE_REASONS: Record<string, string> = {
  men: "Men's version",
  women: "Women's version",
  kids: "Kids' version",
};

/** A name may leave these out. Any other material must be stated on both sides or on neither. */
const ORDINARY_MATERIALS =
  'steel canvas leather togo epsom clemence swift goatskin lambskin calfskin caviar'.split(' ');

const findAudienceConflict: ConflictRule = (piece, listing) => {
  const getAudience = ({ audiences }: ProductFeatures): string | undefined =>
    audiences.includes('kids') ? 'kids' : audiences[0];
  const pieceAudience = getAudience(piece);
  const listingAudience = getAudience(listing);
  // A sneaker that names no audience is the men's version.
  const defaultAudience = piece.category === 'sneakers' ? 'men' : undefined;
  const audiences = [pieceAudience ?? defaultAudience, listingAudience ?? defaultAudience];
  if (
    audiences[0] === audiences[1] ||
    (audiences.includes(undefined) && !audiences.includes('kids'))
  )
    return null;
  return AUDIENCE_REASONS[listingAudience ?? ''] ?? "The listing doesn't say who it is for";
};

const findNameConflict: ConflictRule = (piece, listing) => {
  const missingWords = listMissingWords(piece.nameWords, listing.words);
  const extraWords = listMissingWords(listing.nameWords, piece.words);
  if (missingWords.length > 0 && extraWords.length > 0) {
    const isOtherBagSize =
      piece.category === 'bag' && [...missingWords, ...extraWords].every(isBagSizeWord);
    return isOtherBagSize ? 'Another size' : 'Another model or colorway';
  }
  if (extraWords.length > 0) return 'May be another version';
  return missingWords.length > 0 ? "The listing doesn't say which version" : null;
};

const findColorConflict: ConflictRule = (piece, listing) => {
  if (piece.colors.length === 0)
    return listing.nameColors.length > 0 ? 'May be another colorway' : null;
  if (listing.colors.length === 0) {
    const isNamedAlike = piece.nameColors.length === 0 && hasNickname(piece);
    return isNamedAlike ? null : "The listing doesn't state the color";
  }
  const isSameColorway =
    piece.colors.join() === listing.colors.join() ||
    (hasNickname(piece) &&
      piece.nameColors.join() === listing.nameColors.join() &&
      !areDisjoint(piece.colors, listing.colors));
  const hasOtherShade =
    listing.colorListWords.length > 0 &&
    listMissingWords(piece.colorListWords, listing.words).length > 0;
  return isSameColorway && !hasOtherShade ? null : 'Another colorway';
};

const findMaterialConflict: ConflictRule = (piece, listing) => {
  const pieceOnly = subtract(piece.materials, listing.materials);
  const listingOnly = subtract(listing.materials, piece.materials);
  const isConflict =
    (pieceOnly.length > 0 && listingOnly.length > 0) ||
    [...pieceOnly, ...listingOnly].some((material) => !ORDINARY_MATERIALS.includes(material));
  return isConflict ? 'Another material' : null;
};

const findCaseSizeConflict: ConflictRule = (piece, listing) => {
  if (piece.category !== 'watch' || piece.size === listing.size) return null;
  return listing.size === null ? "The listing doesn't state the size" : 'Another case size';
};

/** A sneaker's reissue has the original's name and another price. */
const findYearConflict: ConflictRule = (piece, listing) => {
  if (piece.years[0] === listing.years[0]) return null;
  if (listing.years[0] === undefined) return "The listing doesn't state the year";
  return piece.years[0] === undefined
    ? `The ${listing.years[0]} release; add your year`
    : 'Another release year';
};

const CONFLICT_RULES: ConflictRule[] = [
  findNameConflict,
  findColorConflict,
  findAudienceConflict,
  findMaterialConflict,
  (piece, listing) => (areDisjoint(piece.hardware, listing.hardware) ? 'Other hardware' : null),
  findYearConflict,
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
