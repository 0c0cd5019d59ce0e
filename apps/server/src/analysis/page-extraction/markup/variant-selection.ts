import { toText, type JsonObject } from './json-values';
import { toComparisonKey } from '../text-similarity';

const MIN_IDENTIFIER_LENGTH = 5;

function scoreVariantUrl(variantUrl: string | undefined, pageUrl: URL): number {
  const url = variantUrl === undefined ? null : URL.parse(variantUrl, pageUrl.origin);
  if (!url) return 0;
  const parameters = [...url.searchParams];
  const matchCount = parameters.filter(
    ([name, value]) => pageUrl.searchParams.get(name) === value,
  ).length;
  return 2 * matchCount + (url.pathname === pageUrl.pathname ? 1 : 0);
}

function scoreVariant(variant: JsonObject, offerUrl: string | undefined, pageUrl: URL): number {
  const urlKey = toComparisonKey(pageUrl.pathname + pageUrl.search);
  const identifiers = [variant.sku, variant.mpn].map((value) =>
    toComparisonKey(toText(value) ?? ''),
  );
  const hasIdentifier = identifiers.some(
    (identifier) => identifier.length >= MIN_IDENTIFIER_LENGTH && urlKey.includes(identifier),
  );
  const size = toText(variant.size);
  const hasSize = [...pageUrl.searchParams].some(
    ([name, value]) => /size/i.test(name) && value === size,
  );
  const urlScore = scoreVariantUrl(toText(variant.url) ?? offerUrl, pageUrl);
  return urlScore + (hasIdentifier ? 2 : 0) + (hasSize ? 2 : 0);
}

/** The variants that the URL fits best: all of them when it names none. */
export function selectVariants(
  variants: JsonObject[],
  pageUrl: URL,
  getOfferUrl: (variant: JsonObject) => string | undefined = () => undefined,
): JsonObject[] {
  const identities = variants.map((variant) =>
    [variant.url ?? getOfferUrl(variant), variant.sku, variant.mpn, variant.size]
      .map(toText)
      .join(''),
  );
  // Offers that do not identify themselves differently are not variants.
  if (new Set(identities.filter(Boolean)).size < 2) return variants;

  const scores = variants.map((variant) => scoreVariant(variant, getOfferUrl(variant), pageUrl));
  const bestScore = scores.reduce((best, score) => Math.max(best, score), 0);
  return variants.filter((_, index) => scores[index] === bestScore);
}
