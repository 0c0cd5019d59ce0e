import type { CatalogProduct } from '@worthrobe/contract';
import { getBrandKey } from '../../analysis/product-matching';
import {
  findByPhotoKeys,
  findListedProducts,
  type KnownProduct,
  type Searcher,
} from './known-products';
import type { WordSignal } from './label-signals';
import type { ImageMatches } from './tables';

/** An image that more products share is a shop's placeholder or logo. */
const MAX_PRODUCT_COUNT_PER_IMAGE = 2;

export interface ImageSignals {
  duplicates: KnownProduct[];
  /** The most alike first. */
  similar: { product: CatalogProduct; score: number; isClose: boolean }[];
}

export async function findImageSignals(
  searcher: Searcher,
  matches: readonly ImageMatches[],
): Promise<ImageSignals> {
  const similarListings = matches
    .flatMap((match) => match.similarListings)
    .sort((left, right) => right.score - left.score);
  const productsByListing = await findListedProducts(searcher.executor, [
    ...matches.flatMap(({ duplicateListingIds }) => duplicateListingIds),
    ...similarListings.map(({ listingId }) => listingId),
  ]);

  const listedDuplicates = matches.flatMap(({ duplicateListingIds }) => {
    const products = new Set(duplicateListingIds.flatMap((id) => productsByListing.get(id) ?? []));
    return products.size > MAX_PRODUCT_COUNT_PER_IMAGE ? [] : [...products];
  });
  const ownDuplicates = await findByPhotoKeys(
    searcher,
    matches.flatMap(({ duplicatePhotoKeys }) => duplicatePhotoKeys),
  );
  return {
    duplicates: [...ownDuplicates, ...listedDuplicates],
    similar: similarListings.flatMap(({ listingId, ...resemblance }) => {
      const product = productsByListing.get(listingId);
      return product ? { product, ...resemblance } : [];
    }),
  };
}

/** The fraction of a product's colors that the photo shows; 0 without its dominant one. */
function measureColorCoverage(
  { colors: productColors }: KnownProduct,
  colors: readonly string[],
): number {
  const shown = productColors.filter((color) =>
    colors.includes(color === 'silver' ? 'gray' : color),
  );
  if (shown.length === 0 || shown[0] !== productColors[0]) return 0;
  return shown.length / (productColors.length + colors.length - shown.length);
}

/** Ranks the products that the words allow. With no words, only a very close look counts. */
export function rankByLook(
  { similar }: ImageSignals,
  words: WordSignal | null,
  photoColors: readonly string[],
): KnownProduct[] {
  if (words === null) {
    return similar.filter(({ isClose }) => isClose).map(({ product }) => product);
  }
  const { brand, model, colors: printedColors } = words.product;
  if (model === null) {
    return similar
      .map(({ product }) => product)
      .filter((product) => getBrandKey(product.brand ?? '') === getBrandKey(brand ?? ''));
  }

  const colors = printedColors.length > 0 ? printedColors : photoColors;
  const getResemblance = ({ name }: KnownProduct): number =>
    similar.find(({ product }) => product.name === name)?.score ?? 0;
  return words.colorways
    .map((product) => ({ product, coverage: measureColorCoverage(product, colors) }))
    .filter(({ coverage }) => coverage > 0)
    .sort(
      (left, right) =>
        right.coverage - left.coverage ||
        getResemblance(right.product) - getResemblance(left.product),
    )
    .map(({ product }) => product);
}
