import type { Category } from '@worthrobe/contract';
import { LRUCache } from 'lru-cache';
import { normalizeBarcode } from './barcodes';
import { findBrand, findBrands, getBrandKey } from './brands';
import { inferCategory } from './categories';
import { findCodeMentions } from './code-mentions';
import { findColors } from './colors';
import { type ExclusionKind, findExclusion } from './exclusions';
import { parseField, parseTitle, type Term, type Zone } from './name-parsing';
import type { ProductDescription } from './product-description';
import { findSize, isBagSizeWord, normalizeSize, removeSizes } from './sizes';
import { findStyleCodes, normalizeStyleCode } from './style-codes';
import { tokenizeText } from './tokens';
import { VARIANT_WORDS } from './vocabulary';
import { areDisjoint } from './word-sets';

/** A description reduced to what decides which product it is. All text is canonical. */
export interface ProductFeatures {
  category: Category | null;
  /** The stated brand first, then the others that the title names. */
  brandKeys: string[];
  barcode: string | null;
  /** The code from the style code field, or else the title's first in its brand's format. */
  styleCodeKey: string | null;
  /** Everything that looks like a code, the product's own most likely first. */
  codeKeys: string[];
  candidateCodeKeys: string[];
  /** The words that start the name: the model, and often the colorway. */
  headWords: string[];
  /** `headWords` and the rest of the name. */
  nameWords: string[];
  /** The other words of a list such as "Black/Gym Red". */
  colorListWords: string[];
  /** All of the above, the brands, and the words of the shop's text. */
  words: string[];
  /** The colors outside a list of colors and the shop's text. */
  nameColors: string[];
  colors: string[];
  dialColors: string[];
  hasColorwayField: boolean;
  materials: string[];
  hardware: string[];
  alterations: string[];
  audiences: string[];
  years: string[];
  size: string | null;
  exclusion: ExclusionKind | null;
}

/** Longer text is a page's boilerplate, and would only slow the patterns down. */
const MAX_TITLE_LENGTH = 300;
const MIN_STYLE_CODE_LENGTH = 3;

/** In these categories the noun is part of the name: a Love ring is no Love bracelet. */
export const NOUN_CATEGORIES: readonly (Category | null)[] = ['jewelry', 'apparel', 'accessory'];

function listValues(terms: readonly Term[], ...kinds: Term['kind'][]): string[] {
  return [...new Set(terms.filter((term) => kinds.includes(term.kind)).map((term) => term.value))];
}

/** Null for a placeholder, and for a model number such as "1950" in "Luminor 1950". */
function getStatedCodeKey(
  { styleCode, model }: ProductDescription,
  brand: string | null,
): string | null {
  const key = normalizeStyleCode(styleCode ?? '', brand);
  const isModelNumber =
    /^\d{1,3}$/.test(key) || (/^\d{4}$/.test(key) && tokenizeText(model ?? '').includes(key));
  const isPlaceholder = key.length < MIN_STYLE_CODE_LENGTH || /^(?:0+|\D+)$/.test(key);
  return isModelNumber || isPlaceholder ? null : key;
}

/** The certain codes, best first: a known format before an unknown one, a field before the title. */
function listCertainCodeKeys(
  description: ProductDescription,
  brand: string | null,
  formattedKeys: readonly string[],
): string[] {
  const statedKey = getStatedCodeKey(description, brand);
  // A title can give a family before the full reference: "RM 011 RM 11-03".
  const titleKey = formattedKeys.findLast((key) => key.startsWith(formattedKeys[0] ?? key)) ?? null;
  const isStatedKeyFormatted = findStyleCodes(description.styleCode ?? '', brand).length > 0;
  return (isStatedKeyFormatted ? [statedKey] : [titleKey, statedKey]).filter((key) => key !== null);
}

/** A bag's size is part of its name, as in "Speedy 30". Measurements are not. */
function listBagSizeWords(size: string): string[] {
  const tokens = tokenizeText(size.replace(/\s?cm\b/i, ''));
  return tokens.length === 1 && tokens.every(isBagSizeWord) ? tokens : [];
}

function computeFeatures(
  description: ProductDescription,
  defaultCategory: Category | null,
): ProductFeatures {
  const title = description.title.slice(0, MAX_TITLE_LENGTH);
  const brand = description.brand || (findBrand(title)?.name ?? null);
  const statedCategory = description.category === 'other' ? null : description.category;
  const category = statedCategory ?? inferCategory(title, brand) ?? defaultCategory;
  const sizeCategory = category ?? 'other';
  const hasNounInName = NOUN_CATEGORIES.includes(category);

  const mentions = findCodeMentions(title, brand, category);
  const certainCodeKeys = listCertainCodeKeys(description, brand, mentions.formattedCodeKeys);

  const brandKeys = [brand ?? [], findBrands(title).map(({ name }) => name)]
    .flat()
    .map(getBrandKey);
  const brandTerms = parseField(brand ?? '');
  // An unknown brand's words are not the name; a known sub-brand such as Jordan is.
  const unknownBrandWords = findBrand(brand ?? '') === null ? listValues(brandTerms, 'word') : [];
  const modelText = findCodeMentions(description.model ?? '', brand, category).remainingText;
  const modelTerms = parseField(modelText);
  const titleTerms = parseTitle(removeSizes(mentions.remainingText, sizeCategory), !hasNounInName);
  // Beside a model and a colorway, a title that does not name the model is the owner's nickname.
  const isNickname =
    Boolean(description.colorway) &&
    areDisjoint(listValues(modelTerms, 'word'), listValues(titleTerms, 'word'));
  const terms = [
    ...brandTerms,
    ...modelTerms,
    ...parseField(description.colorway ?? ''),
    ...(isNickname ? titleTerms.filter(({ kind }) => kind !== 'word') : titleTerms),
  ].filter((term) => !unknownBrandWords.includes(term.value));

  const wordKinds: Term['kind'][] = hasNounInName ? ['word', 'category'] : ['word'];
  const filterByZone = (...zones: Zone[]): Term[] =>
    terms.filter((term) => zones.includes(term.zone) || VARIANT_WORDS.has(term.value));
  const nameTerms = filterByZone('head', 'name');
  const sizeWords = category === 'bag' ? listBagSizeWords(description.size ?? '') : [];
  const listWords = (zoneTerms: Term[]): string[] => {
    // In a collaboration, the brands are part of the name.
    const brands = listValues(zoneTerms, 'brand');
    const words = listValues(zoneTerms, ...wordKinds);
    const isCollaboration = new Set([...brands, ...brandKeys]).size > 1;
    return [...new Set([...words, ...(isCollaboration ? brands : []), ...sizeWords])];
  };
  const nameWords = listWords(nameTerms);

  return {
    category,
    brandKeys: [...new Set(brandKeys)],
    barcode: normalizeBarcode(description.barcode ?? ''),
    styleCodeKey: certainCodeKeys[0] ?? null,
    codeKeys: [...new Set([...certainCodeKeys, ...mentions.codeKeys])],
    candidateCodeKeys: [...new Set([...certainCodeKeys, ...mentions.candidateKeys])],
    headWords: listWords(filterByZone('head')),
    nameWords,
    colorListWords: listValues(filterByZone('color_list'), 'word'),
    words: [...new Set([...nameWords, ...listValues(terms, 'brand', ...wordKinds), ...brandKeys])],
    nameColors: listValues(nameTerms, 'color'),
    colors: listValues(terms, 'color'),
    dialColors: findColors(
      `${description.colorway ?? ''} ${/\w+(?= dial)/i.exec(title)?.[0] ?? ''}`,
    ),
    hasColorwayField: Boolean(description.colorway),
    materials: listValues(terms, 'material'),
    hardware: listValues(terms, 'hardware'),
    alterations: listValues(terms, 'alteration'),
    audiences: listValues(terms, 'audience'),
    years: category === 'sneakers' ? listValues(nameTerms, 'year') : [],
    size: normalizeSize(description.size, sizeCategory) ?? findSize(title, sizeCategory),
    exclusion: findExclusion(title, category),
  };
}

/** One research of a piece asks for the same features many times. */
const featuresByDescription = new LRUCache<string, ProductFeatures>({ max: 500 });

/**
 * `defaultCategory` applies when the description neither states nor implies one. Callers share the
 * result, so they must not change it.
 */
export function extractFeatures(
  { title, category, brand, model, colorway, styleCode, barcode, size }: ProductDescription,
  defaultCategory: Category | null = null,
): ProductFeatures {
  const description = { title, category, brand, model, colorway, styleCode, barcode, size };
  const key = JSON.stringify([description, defaultCategory]);
  const features = featuresByDescription.get(key) ?? computeFeatures(description, defaultCategory);
  featuresByDescription.set(key, features);
  return features;
}

/** The size that is worn does not tell products apart; a watch's case size does. */
export function removeFitSize(features: ProductFeatures): ProductFeatures {
  return features.category === 'watch' ? features : { ...features, size: null };
}
