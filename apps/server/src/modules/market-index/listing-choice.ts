import type { Condition } from '@worthrobe/contract';
import { countDaysBetween, MIN_EXACT_PRICE_COUNT } from '@worthrobe/valuation';
import { listNeighboringSizes } from '../../analysis/product-matching';
import type { ListingRow } from './tables';

export interface ChoiceContext {
  today: string;
  fitSize: string | null;
  condition: Condition | null;
}

export const MAX_SALE_COUNT = 15;
export const MAX_HALF_SIZE_STEP_COUNT = 2;

const RECENT_DAY_COUNT = 30;
const MAX_ASK_AGE_DAYS = 90;
const ASK_COUNT_BESIDE_SALES = 3;
const ASK_COUNT_WITHOUT_SALES = 7;

function compareNewestFirst(left: ListingRow, right: ListingRow): number {
  if (left.sortDate !== right.sortDate) return left.sortDate < right.sortDate ? 1 : -1;
  return left.identityHash < right.identityHash ? 1 : -1;
}

export function isImportedSale({ origin, isSale }: ListingRow): boolean {
  return origin === 'import' && isSale;
}

function compareTrust(left: ListingRow, right: ListingRow): number {
  return (
    Number(right.origin === 'approved') - Number(left.origin === 'approved') ||
    Number(right.isSale) - Number(left.isSale) ||
    compareNewestFirst(left, right)
  );
}

/**
 * Keeps one listing for each page, and none for `excludedUrlHashes`. Several imported sales under
 * one URL are a product page's sale history, and all of them stay.
 */
export function removeDuplicatePages(
  listings: readonly ListingRow[],
  excludedUrlHashes: readonly (string | null)[],
): ListingRow[] {
  const listingsByPage = new Map<string, ListingRow[]>();
  for (const listing of listings) {
    const pageKey = listing.urlHash ?? listing.id;
    const pageListings = listingsByPage.get(pageKey) ?? [];
    pageListings.push(listing);
    listingsByPage.set(pageKey, pageListings);
  }
  return [...listingsByPage].flatMap(([pageKey, pageListings]) => {
    const importedSales = pageListings.filter(isImportedSale);
    if (importedSales.length > 1) return importedSales;
    return excludedUrlHashes.includes(pageKey) ? [] : pageListings.sort(compareTrust).slice(0, 1);
  });
}

/** From the listings most like the piece to all of them. A listing of unknown size may fit. */
function listTiers(
  listings: readonly ListingRow[],
  { fitSize, condition }: ChoiceContext,
): ListingRow[][] {
  const newest = listings.toSorted(compareNewestFirst);
  const filterBySize = (stepCount: number): ListingRow[] => {
    if (fitSize === null) return newest;
    const sizes = listNeighboringSizes(fitSize, stepCount);
    return newest.filter((listing) => listing.fitSize === null || sizes.includes(listing.fitSize));
  };
  const sameSize = newest.filter((listing) => fitSize === null || listing.fitSize === fitSize);
  return [
    sameSize.filter((listing) => listing.condition === condition),
    sameSize,
    ...Array.from({ length: MAX_HALF_SIZE_STEP_COUNT + 1 }, (_, stepCount) =>
      filterBySize(stepCount),
    ),
    newest,
  ];
}

/** The newest three, and the others from the same day as the third, whose order is unknown. */
function takeNewestSales(newest: readonly ListingRow[]): ListingRow[] {
  const earliestDate = newest[MIN_EXACT_PRICE_COUNT - 1]?.sortDate ?? '';
  return newest.filter((sale) => sale.sortDate >= earliestDate).slice(0, MAX_SALE_COUNT);
}

/** Recent sales from the closest tier that has three of them; failing that, the newest sales. */
function chooseSales(sales: readonly ListingRow[], context: ChoiceContext): ListingRow[] {
  const recentSales = sales.filter(
    (sale) => countDaysBetween(sale.sortDate, context.today) < RECENT_DAY_COUNT,
  );
  const tier = listTiers(recentSales, context).find(
    ({ length }) => length >= MIN_EXACT_PRICE_COUNT,
  );
  return takeNewestSales(tier ?? sales.toSorted(compareNewestFirst));
}

/** The closest tiers first. Historical prices only fill the places that current asks leave. */
function chooseAsks(
  asks: readonly ListingRow[],
  context: ChoiceContext,
  count: number,
): ListingRow[] {
  const ranked = [...new Set(listTiers(asks, context).flat())];
  const currentAsks = ranked.filter((ask) => getCurrentPriceType(ask, context.today) === 'ask');
  const chosen =
    currentAsks.length >= MIN_EXACT_PRICE_COUNT ? currentAsks : [...currentAsks, ...ranked];
  return [...new Set(chosen)].slice(0, count);
}

/** An ask that was last seen more than 90 days ago is a historical price. */
export function getCurrentPriceType(
  listing: Pick<ListingRow, 'priceType' | 'sortDate'>,
  today: string,
): ListingRow['priceType'] {
  const isOld = countDaysBetween(listing.sortDate, today) > MAX_ASK_AGE_DAYS;
  return listing.priceType === 'ask' && isOld ? 'historical' : listing.priceType;
}

/** The sales and asks that best show what one product sells for today. */
export function chooseListings(
  listings: readonly ListingRow[],
  context: ChoiceContext,
): ListingRow[] {
  const sales = chooseSales(
    listings.filter((listing) => listing.isSale),
    context,
  );
  const askCount = sales.length > 0 ? ASK_COUNT_BESIDE_SALES : ASK_COUNT_WITHOUT_SALES;
  return [
    ...sales,
    ...chooseAsks(
      listings.filter((listing) => !listing.isSale),
      context,
      askCount,
    ),
  ];
}
