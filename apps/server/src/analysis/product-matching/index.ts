export { normalizeBarcode } from './barcodes';
export {
  type Brand,
  type BrandMention,
  BRANDS,
  findBrand,
  findBrandMentions,
  findBrands,
  getBrandKey,
  resolveBrand,
} from './brands';
export { inferCategory } from './categories';
export { type ColorName, findColors } from './colors';
export { findSize, listNeighboringSizes, normalizeSize } from './sizes';
export { findStyleCodes, normalizeStyleCode, type StyleCodeMatch } from './style-codes';
export { tokenizeText } from './tokens';
export { getMainCodeKey } from './code-comparison';
export { EXCLUSION_REASONS } from './exclusions';
export {
  compareCloseness,
  findWearConflict,
  getFitSize,
  getWear,
  type ListingMatch,
  matchListing,
  matchProduct,
  type ProductMatch,
  type Wear,
} from './listing-match';
export { getCodeLabel, getIdentityHint, isSameProduct } from './piece-identity';
export { compareProducts } from './product-comparison';
export { describePiece, type PieceIdentity, type ProductDescription } from './product-description';
export { extractFeatures, type ProductFeatures, removeFitSize } from './product-features';
export {
  buildSearchQuery,
  getWatchDescriptionKey,
  listIndexKeys,
  type SearchQuery,
  toBarcodeSearchKey,
  toCodeSearchKey,
} from './search-keys';
