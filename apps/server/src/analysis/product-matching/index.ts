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
export { COLOR_NAMES, type ColorName, findColors } from './colors';
export { findSize, normalizeSize } from './sizes';
export { findStyleCodes, normalizeStyleCode, type StyleCodeMatch } from './style-codes';
export { tokenizeText } from './tokens';
