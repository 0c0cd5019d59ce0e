import {
  buildSearchQuery,
  compareCloseness,
  getCodeLabel,
  getMainCodeKey,
  getWatchDescriptionKey,
  matchProduct,
  type ProductFeatures,
  type ProductMatch,
  toCodeSearchKey,
} from '../../analysis/product-matching';
import type { Executor } from '../../infrastructure/database';
import { MAX_IDENTITY_MATCH_COUNT } from './key-lookup';
import { type Candidate, findCandidates, MAX_LISTING_COUNT } from './product-candidates';

export type MatchedProduct = Candidate & ProductMatch;

const MAX_FAMILY_CODE_LENGTH = 5;

function listDistinct(values: readonly (string | null | undefined)[]): string[] {
  return [...new Set(values.flatMap((value) => value ?? []))];
}

function replaceCode(features: ProductFeatures, styleCodeKey: string | null): ProductFeatures {
  const codeKeys = listDistinct([styleCodeKey]);
  return { ...features, styleCodeKey, codeKeys, candidateCodeKeys: codeKeys };
}

/** The index shows that a name is ambiguous when the products that have it differ from each other. */
function findAmbiguity(piece: ProductFeatures, candidates: readonly Candidate[]): string | null {
  const namedPiece = { ...replaceCode(piece, null), barcode: null };
  const namesakes = candidates
    .map(({ features }) => features)
    .filter((features) => matchProduct(namedPiece, features).match === 'exact');
  const hasVariants = (
    getValue: (features: ProductFeatures) => string | null | undefined,
  ): boolean => listDistinct([piece, ...namesakes].map(getValue)).length > 1;

  if (hasVariants((features) => features.styleCodeKey)) {
    return `Several versions have this name; only the ${getCodeLabel(piece.category)} tells them apart`;
  }
  return hasVariants((features) => features.colors[0]) ? 'Several colorways have this name' : null;
}

/** A short code that the index's longer codes contain, as 49150/B01A-9097 does 49150, names a family. */
function isFamilyCode(
  { styleCodeKey }: ProductFeatures,
  candidates: readonly Candidate[],
): boolean {
  if (styleCodeKey === null || styleCodeKey.length > MAX_FAMILY_CODE_LENGTH) return false;
  const memberKeys = listDistinct(candidates.map(({ features }) => features.styleCodeKey)).filter(
    (key) => key.includes(styleCodeKey) && key.length >= 2 * styleCodeKey.length,
  );
  return memberKeys.length > 1;
}

/** A piece with a full name but no code also matches the listings that share only that name's code. */
async function matchByInferredCode(
  executor: Executor,
  piece: ProductFeatures,
  namesakes: readonly MatchedProduct[],
): Promise<MatchedProduct[]> {
  const [styleCodeKey] = listDistinct(namesakes.map(({ features }) => features.styleCodeKey));
  if (styleCodeKey === undefined || getMainCodeKey(piece) !== null) return [];
  return (await findCandidates(executor, { identityKeys: [toCodeSearchKey(styleCodeKey)] }))
    .map((candidate) => ({
      ...candidate,
      ...matchProduct(replaceCode(piece, styleCodeKey), candidate.features),
    }))
    .filter(({ match }) => match === 'exact')
    .map((product) => ({ ...product, reason: 'Has the style code of your model and colorway' }));
}

/**
 * A watch listed without a reference number has the piece's when its name, size, colors and
 * materials are those of at least two listings with that number, and of none with another.
 */
async function matchByWatchDescription(
  executor: Executor,
  piece: ProductFeatures,
  matched: readonly MatchedProduct[],
): Promise<MatchedProduct[]> {
  const { styleCodeKey } = piece;
  const identityKeys = listDistinct(
    matched
      .filter(({ match, features }) => match === 'exact' && features.styleCodeKey === styleCodeKey)
      .map(({ features }) => getWatchDescriptionKey(features)),
  );
  if (styleCodeKey === null || identityKeys.length === 0) return [];
  const candidates = await findCandidates(executor, { identityKeys });
  // A capped result may lack the listing with another reference number.
  if (candidates.length === MAX_IDENTITY_MATCH_COUNT) return [];

  const candidateKeys = candidates.map(({ features }) => getWatchDescriptionKey(features));
  return identityKeys
    .flatMap((key) => {
      const alike = candidates.filter((_candidate, index) => candidateKeys[index] === key);
      const numbered = alike.filter(({ features }) => features.styleCodeKey !== null);
      const listingCount = numbered.reduce((sum, candidate) => sum + candidate.listingCount, 0);
      const isUnanimous = numbered.every(({ features }) => features.styleCodeKey === styleCodeKey);
      return isUnanimous && listingCount >= MAX_LISTING_COUNT ? alike : [];
    })
    .filter(
      ({ features }) =>
        features.styleCodeKey === null &&
        features.codeKeys.every((key) => styleCodeKey.includes(key)),
    )
    .map((candidate) => ({
      ...candidate,
      ...matchProduct(piece, replaceCode(candidate.features, styleCodeKey)),
    }))
    .filter(({ match }) => match === 'exact')
    .map((product) => ({
      ...product,
      reason: 'Described like the listings of your reference number',
    }));
}

function demoteProducts(products: readonly MatchedProduct[], reason: string): MatchedProduct[] {
  return products.map((product) => ({ ...product, match: 'similar', reason }));
}

/** The matches that change once all candidates are seen together. */
async function reviseMatches(
  executor: Executor,
  piece: ProductFeatures,
  matched: readonly MatchedProduct[],
): Promise<MatchedProduct[]> {
  const exact = matched.filter(({ match }) => match === 'exact');
  if (isFamilyCode(piece, matched)) {
    return demoteProducts(exact, `Add your full ${getCodeLabel(piece.category)} to compare`);
  }
  const namesakes = exact.filter(({ comparison }) => comparison.decidedBy === 'name');
  const ambiguity = namesakes.length > 0 ? findAmbiguity(piece, matched) : null;
  if (ambiguity !== null) return demoteProducts(namesakes, ambiguity);
  return piece.category === 'watch'
    ? matchByWatchDescription(executor, piece, matched)
    : matchByInferredCode(executor, piece, namesakes);
}

/** The exact and similar products that have listings, the closest first. */
export async function findMatchingProducts(
  executor: Executor,
  piece: ProductFeatures,
): Promise<MatchedProduct[]> {
  const matched = (await findCandidates(executor, buildSearchQuery(piece))).map((candidate) => ({
    ...candidate,
    ...matchProduct(piece, candidate.features),
  }));

  const revised = await reviseMatches(executor, piece, matched);

  return [
    ...new Map([...matched, ...revised].map((product) => [product.productId, product])).values(),
  ]
    .filter(({ match, listingCount }) => match !== 'excluded' && listingCount > 0)
    .sort(
      (left, right) =>
        compareCloseness(left, right) || left.productId.localeCompare(right.productId),
    );
}
