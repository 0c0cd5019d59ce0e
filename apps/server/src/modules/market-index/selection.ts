import type { Match } from '@worthrobe/contract';
import { MIN_EXACT_PRICE_COUNT } from '@worthrobe/valuation';
import {
  extractFeatures,
  findWearConflict,
  getFitSize,
  getWear,
  listNeighboringSizes,
  type ProductDescription,
} from '../../analysis/product-matching';
import type { IndexReader } from './index-reader';
import {
  type ChoiceContext,
  chooseListings,
  getCurrentPriceType,
  isImportedSale,
  MAX_HALF_SIZE_STEP_COUNT,
  MAX_SALE_COUNT,
  removeDuplicatePages,
} from './listing-choice';
import type { MatchedProduct } from './product-search';
import type { ListingRow } from './tables';

export interface SelectionOptions {
  /** Listings dated later are left out. */
  today: string;
  /** The pages that the piece already has as its own sources. */
  excludedUrlHashes?: readonly (string | null)[];
  /** Listings that the owner marked "Not my piece". */
  similarListingIds?: readonly string[];
}

type ListingField = 'url' | 'urlHash' | 'title' | 'size' | 'condition' | 'observedAt';
type PriceField = 'priceCents' | 'currency' | 'priceType' | 'priceConfirmed' | 'priceDate';

export interface SelectedListing extends Pick<ListingRow, ListingField | PriceField> {
  listingId: string;
  match: Match;
  matchReason: string;
  isOtherSize: boolean;
}

const MAX_SIMILAR_PRODUCT_COUNT = 5;
const MAX_SIMILAR_LISTING_COUNT = 5;
export const NOT_MY_PIECE_REASON = 'You said this is not your piece';

function loadListings(
  indexReader: IndexReader,
  products: readonly MatchedProduct[],
  { today, fitSize }: ChoiceContext,
): Promise<readonly ListingRow[]> {
  const listIds = (matched: readonly MatchedProduct[]): string[] =>
    matched.map(({ productId }) => productId);
  const sameProducts = products.filter(
    ({ match, comparison }) => match === 'exact' || comparison.isSameProduct,
  );
  const otherProducts = products.filter((product) => !sameProducts.includes(product));
  return indexReader.listNewestListings({
    latestDate: today,
    deepProductIds: listIds(sameProducts),
    deepLimit: MAX_SALE_COUNT,
    fitSizes: fitSize === null ? [] : listNeighboringSizes(fitSize, MAX_HALF_SIZE_STEP_COUNT),
    shallowProductIds: listIds(otherProducts),
    shallowLimit: MIN_EXACT_PRICE_COUNT,
  });
}

/** Fills up from the closest group, and stops at the first group that completes three prices. */
function chooseSimilarListings(
  groups: readonly ListingRow[][],
  context: ChoiceContext,
): ListingRow[] {
  const chosen: ListingRow[] = [];
  for (const group of groups) {
    if (chosen.length >= MIN_EXACT_PRICE_COUNT) break;
    const listings = chooseListings(group, context);
    const sales = listings.filter((listing) => listing.isSale);
    // Similar sales and asks share one median, so asks are left out where sales suffice.
    const prices = sales.length >= MIN_EXACT_PRICE_COUNT ? sales : listings;
    chosen.push(...prices.slice(0, MAX_SIMILAR_LISTING_COUNT - chosen.length));
  }
  return chosen;
}

/** The index's evidence for a piece: its best exact listings, then the closest similar ones. */
export async function selectListings(
  indexReader: IndexReader,
  piece: ProductDescription,
  { today, excludedUrlHashes = [], similarListingIds = [] }: SelectionOptions,
): Promise<SelectedListing[]> {
  const features = extractFeatures(piece);
  const fitSize = getFitSize(piece, features.category);
  const context = { today, fitSize, condition: piece.condition ?? null };

  const matched = await indexReader.findMatchingProducts(features);
  const exactProducts = matched.filter(({ match }) => match === 'exact');
  const similarProducts = matched
    .filter(({ match }) => match === 'similar')
    .slice(0, MAX_SIMILAR_PRODUCT_COUNT);
  const products = [...exactProducts, ...similarProducts];
  if (products.length === 0) return [];

  const loaded = await loadListings(indexReader, products, context);
  const listings = removeDuplicatePages(loaded, excludedUrlHashes);
  // The owner's mark follows a page to the listing that replaces it, such as an approved one.
  const disownedPages = loaded
    .filter((listing) => similarListingIds.includes(listing.id) && !isImportedSale(listing))
    .flatMap(({ urlHash }) => urlHash ?? []);
  const disowned = listings.filter(
    ({ id, urlHash }) =>
      similarListingIds.includes(id) || (urlHash !== null && disownedPages.includes(urlHash)),
  );
  const getWearConflict = ({ wear }: ListingRow): string | null =>
    findWearConflict(getWear(piece.condition), wear);
  const listListings = (
    group: readonly MatchedProduct[],
    hasWearConflict: boolean,
  ): ListingRow[] => {
    const productIds = new Set(group.map(({ productId }) => productId));
    return listings.filter(
      (listing) =>
        productIds.has(listing.productId) &&
        !disowned.includes(listing) &&
        (getWearConflict(listing) !== null) === hasWearConflict,
    );
  };

  const exactListings = chooseListings(listListings(exactProducts, false), context);
  const similarGroups = [
    listListings(exactProducts, true),
    ...[false, true].flatMap((hasWearConflict) =>
      similarProducts.map((product) => listListings([product], hasWearConflict)),
    ),
  ];

  const getReason = (listing: ListingRow): string => {
    if (disowned.includes(listing)) return NOT_MY_PIECE_REASON;
    const product = products.find(({ productId }) => productId === listing.productId);
    return (product?.match === 'exact' ? getWearConflict(listing) : null) ?? product?.reason ?? '';
  };
  return [...exactListings, ...chooseSimilarListings(similarGroups, context), ...disowned].map(
    (listing) => {
      return {
        listingId: listing.id,
        url: listing.url,
        urlHash: listing.urlHash,
        title: listing.title,
        size: listing.size,
        condition: listing.condition,
        observedAt: listing.observedAt,
        priceCents: listing.priceCents,
        currency: listing.currency,
        priceConfirmed: listing.priceConfirmed,
        priceDate: listing.priceDate,
        priceType: getCurrentPriceType(listing, today),
        match: exactListings.includes(listing) ? 'exact' : 'similar',
        matchReason: getReason(listing),
        isOtherSize: fitSize !== null && listing.fitSize !== null && listing.fitSize !== fitSize,
      };
    },
  );
}
