import { findBrand, resolveBrand } from '../product-matching';
import { isSiteName } from './declared-titles';
import { getMarkupValue } from './markup/page-markup';
import { getElementNames, getElementText, listVisibleLines } from './page';
import type { PageContext } from './page-context';
import { findNamedElements, getSiteName } from './site-rules';
import { toComparisonKey } from './text-similarity';

const MAX_BRAND_LENGTH = 40;
const PLACEHOLDER_PATTERN =
  /^(?:unbranded|generic|none|no brand|unknown|other|n\/?a|null|does not apply|markenlos|sans marque|\W*|\d+|https?:.*)$/i;
/** The words around a brand in a link to its shop: "Visit the Casio Store". */
const BYLINE_PATTERN =
  /^(?:visit the|besuchen? (?:sie )?den|visita lo store di|visiter la boutique|visita la tienda de|by|\p{L}+ ?:)\s*|[ -]store$/giu;
const BRAND_NAME_PATTERN = /\b(?:brand|designer|vendor|manufacturer)\b/;
const SCRIPT_BRAND_PATTERN = /[bB]rand(?:_?[nN]ame)?['"]\s*:\s*"([^"\\]{2,40})"/g;
const NEARBY_LENGTH = 120;

/** An element beside the heading whose class calls it the brand. */
function findNearbyBrand({ page, heading }: PageContext): string | undefined {
  if (!heading) return undefined;
  return (
    listVisibleLines(
      page,
      heading.start,
      NEARBY_LENGTH,
      heading.end - heading.start + NEARBY_LENGTH,
    )
      .flatMap(({ element }) => (element.parent ? [element, element.parent] : [element]))
      .filter((element) => element.end - element.start < MAX_BRAND_LENGTH)
      // A button's class names the site's own brand style.
      .filter((element) => element.tag !== 'button')
      .filter((element) => BRAND_NAME_PATTERN.test(getElementNames(element)))
      .map((element) => getElementText(page, element))[0]
  );
}

/** Analytics data names the brands of other products too, so the title must contain this one. */
function findScriptBrand({ page }: PageContext, title: string): string | undefined {
  const titleKey = toComparisonKey(title);
  for (const { source } of page.scripts) {
    for (const [, brand = ''] of source.matchAll(SCRIPT_BRAND_PATTERN)) {
      const brandKey = toComparisonKey(brand);
      if (brandKey.length > 2 && titleKey.includes(brandKey)) return brand;
    }
  }
  return undefined;
}

export function selectBrand(
  context: PageContext,
  title: string,
  labeledBrand: string | undefined,
): string | null {
  const { page, markup, siteRule } = context;
  const [byline] = findNamedElements(page, siteRule?.brandNames);
  const statedBrand = [
    getMarkupValue(markup, 'brand'),
    byline && getElementText(page, byline),
    labeledBrand,
    findNearbyBrand(context),
  ]
    .map((text) => text?.replace(BYLINE_PATTERN, '').trim() ?? '')
    .find((text) => text.length <= MAX_BRAND_LENGTH && !PLACEHOLDER_PATTERN.test(text));
  const titleBrand = findBrand(title)?.name;
  if (statedBrand === undefined) {
    const siteBrand = resolveBrand(page.meta.get('og:site_name') ?? getSiteName(page.url))?.name;
    return titleBrand ?? siteBrand ?? findScriptBrand(context, title) ?? null;
  }

  const knownBrand = resolveBrand(statedBrand)?.name;
  // Resellers often give their own name as the brand of everything that they list.
  const isReseller =
    isSiteName(page, statedBrand) && !toComparisonKey(title).includes(toComparisonKey(statedBrand));
  return knownBrand ?? (isReseller ? titleBrand : undefined) ?? statedBrand;
}
