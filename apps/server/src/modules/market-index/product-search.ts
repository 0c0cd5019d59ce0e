import { sql } from 'drizzle-orm';
import {
  buildSearchQuery,
  compareCloseness,
  getCodeLabel,
  getMainCodeKey,
  matchProduct,
  type ProductFeatures,
  type ProductMatch,
  type SearchQuery,
  toCodeSearchKey,
} from '../../analysis/product-matching';
import type { Executor } from '../../infrastructure/database';
import { matchSearchKeys } from './key-lookup';
import { products } from './tables';

interface Candidate {
  productId: string;
  features: ProductFeatures;
  hasListings: boolean;
}

export type MatchedProduct = Candidate & ProductMatch;

function findCandidates(executor: Executor, query: Partial<SearchQuery>): Promise<Candidate[]> {
  // LIMIT keeps this an index probe; the planner may turn a plain EXISTS into a scan of listings.
  const hasListings = sql<boolean>`(
    select true from listings where listings.product_id = products.id limit 1
  ) is not null`.as('has_listings');
  return executor
    .select({ productId: products.id, features: products.features, hasListings })
    .from(products)
    .where(matchSearchKeys(products.id, products.searchKeys, query));
}

function isExactByName({ match, comparison }: MatchedProduct): boolean {
  return match === 'exact' && comparison.decidedBy === 'name';
}

function listDistinct(values: readonly (string | null | undefined)[]): string[] {
  return [...new Set(values.flatMap((value) => value ?? []))];
}

/** The index shows that a name is ambiguous when the products that fit it differ from each other. */
function findAmbiguity(
  piece: ProductFeatures,
  namesakes: readonly MatchedProduct[],
): string | null {
  const countVariants = (
    getValue: (features: ProductFeatures) => string | null | undefined,
  ): number => listDistinct(namesakes.map(({ features }) => getValue(features))).length;

  if (countVariants((features) => features.styleCodeKey) > 1) {
    return `Several versions have this name; add your ${getCodeLabel(piece.category)}`;
  }
  if (piece.years.length === 0 && countVariants((features) => features.years[0]) > 1) {
    return 'Released more than once; add the year to your name for it';
  }
  return piece.colors.length === 0 && countVariants((features) => features.colors[0]) > 1
    ? 'Several colorways have this name; add yours'
    : null;
}

/** A piece with a full name but no code also matches the listings that give only its code. */
async function findProductsOfInferredCode(
  executor: Executor,
  piece: ProductFeatures,
  styleCodeKey: string,
): Promise<MatchedProduct[]> {
  const codedPiece = {
    ...piece,
    styleCodeKey,
    codeKeys: [styleCodeKey],
    candidateCodeKeys: [styleCodeKey],
  };
  const candidates = await findCandidates(executor, {
    identityKeys: [toCodeSearchKey(styleCodeKey)],
  });
  return candidates
    .map((candidate) => ({ ...candidate, ...matchProduct(codedPiece, candidate.features) }))
    .filter(({ match }) => match === 'exact')
    .map((product) => ({ ...product, reason: 'Same style code as this model and colorway' }));
}

/** The exact and similar products that have listings, the closest first. */
export async function findMatchingProducts(
  executor: Executor,
  piece: ProductFeatures,
): Promise<MatchedProduct[]> {
  const candidates = await findCandidates(executor, buildSearchQuery(piece));
  const matched = candidates.map((candidate) => ({
    ...candidate,
    ...matchProduct(piece, candidate.features),
  }));

  const namesakes = matched.filter(isExactByName);
  const hasOtherCode = matched.some(
    ({ comparison, features }) =>
      comparison.decidedBy === 'code' &&
      !comparison.isSameProduct &&
      matchProduct({ ...piece, styleCodeKey: null, codeKeys: [], candidateCodeKeys: [] }, features)
        .match === 'exact',
  );
  const ambiguity = hasOtherCode
    ? `Several versions have this name; the listing gives no ${getCodeLabel(piece.category)}`
    : findAmbiguity(piece, namesakes);
  const revised: MatchedProduct[] =
    ambiguity === null
      ? []
      : namesakes.map((product) => ({ ...product, match: 'similar', reason: ambiguity }));

  const [inferredCodeKey] = listDistinct(namesakes.map(({ features }) => features.styleCodeKey));
  const canInferCode =
    ambiguity === null && piece.category !== 'watch' && getMainCodeKey(piece) === null;
  if (canInferCode && inferredCodeKey !== undefined) {
    revised.push(...(await findProductsOfInferredCode(executor, piece, inferredCodeKey)));
  }

  return [
    ...new Map([...matched, ...revised].map((product) => [product.productId, product])).values(),
  ]
    .filter(({ match, hasListings }) => match !== 'excluded' && hasListings)
    .sort(
      (left, right) =>
        compareCloseness(left, right) || left.productId.localeCompare(right.productId),
    );
}
