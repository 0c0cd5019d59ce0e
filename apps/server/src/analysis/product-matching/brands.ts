import type { Category } from '@worthrobe/contract';
import { BRAND_GROUPS, COMMON_WORD_BRAND_NAMES, PARENT_BRANDS } from './brand-list';
import { createPhraseFinder, type PhraseMatch, tokenizeText } from './tokens';

export interface Brand {
  name: string;
  aliases: readonly string[];
  /** The parent's name for a sub-brand (Nike for Jordan), and otherwise `name`. */
  family: string;
  /** What the brand usually makes, the most common category first. */
  categories: readonly Category[];
}

export interface BrandMention extends PhraseMatch<Brand> {
  /** The matched name is also an ordinary word, such as "On" or "Coach". */
  isCommonWord: boolean;
}

export const BRANDS: readonly Brand[] = BRAND_GROUPS.flatMap(({ categories, brands }) =>
  brands.split(/,\s+/).map((entry) => {
    const [name = '', ...aliases] = entry.split('|');
    return { name, aliases, family: PARENT_BRANDS[name] ?? name, categories };
  }),
);

const findBrandPhrases = createPhraseFinder(
  BRANDS.flatMap((brand) =>
    [brand.name, ...brand.aliases]
      .flatMap((name) => [name, name.replace('&', ' and ')])
      .map((name) => [name, brand] as const),
  ),
);

export function findBrandMentions(tokens: readonly string[]): BrandMention[] {
  return findBrandPhrases(tokens).map((match) => ({
    ...match,
    isCommonWord: COMMON_WORD_BRAND_NAMES.has(
      tokens.slice(match.startIndex, match.endIndex).join(' '),
    ),
  }));
}

/** Brands in order of appearance. An ordinary word counts only as the text's first word. */
export function findBrands(text: string): Brand[] {
  const mentions = findBrandMentions(tokenizeText(text)).filter(
    (mention) => !mention.isCommonWord || mention.startIndex === 0,
  );
  return [...new Set(mentions.map((mention) => mention.value))];
}

/** The first brand in the text, or its sub-brand: "Nike Air Jordan 1" is Jordan. */
export function findBrand(text: string): Brand | null {
  const [firstBrand, ...otherBrands] = findBrands(text);
  if (firstBrand === undefined) return null;
  return otherBrands.find((brand) => brand.family === firstBrand.name) ?? firstBrand;
}

/** The known brand that a whole brand field names: "HERMES" and "YSL" resolve, "Coach House" not. */
export function resolveBrand(name: string): Brand | null {
  const tokens = tokenizeText(name);
  const [mention] = findBrandMentions(tokens);
  if (mention?.startIndex !== 0) return null;
  return mention.isCommonWord && mention.endIndex < tokens.length ? null : mention.value;
}

/** Equal for all spellings of a brand and for its sub-brands, whether or not it is known. */
export function getBrandKey(name: string): string {
  return tokenizeText(resolveBrand(name)?.family ?? name).join('');
}
