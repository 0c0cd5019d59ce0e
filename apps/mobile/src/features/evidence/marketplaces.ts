import type { Category, Piece } from '@worthrobe/contract';
import { normalizeSearchText } from '@worthrobe/valuation';

interface Marketplace {
  name: string;
  description: string;
  searchUrlPrefix: string;
  /** Omitted for a marketplace that lists everything. */
  categories?: readonly Category[];
}

interface MarketplaceSearch extends Pick<Marketplace, 'name' | 'description'> {
  url: string;
}

const MARKETPLACES: readonly Marketplace[] = [
  {
    name: 'eBay sold',
    description: 'Completed sales, the best evidence',
    searchUrlPrefix: 'https://www.ebay.com/sch/i.html?LH_Sold=1&LH_Complete=1&_nkw=',
  },
  {
    name: 'StockX',
    description: 'Recent sales and asks for new pieces',
    searchUrlPrefix: 'https://stockx.com/search?s=',
    categories: ['sneakers', 'apparel', 'accessory', 'other'],
  },
  {
    name: 'GOAT',
    description: 'Asking prices, new and used',
    searchUrlPrefix: 'https://www.goat.com/search?query=',
    categories: ['sneakers'],
  },
  {
    name: 'Chrono24',
    description: 'Asking prices from dealers and owners',
    searchUrlPrefix: 'https://www.chrono24.com/search/index.htm?dosearch=true&query=',
    categories: ['watch'],
  },
  {
    name: 'Grailed',
    description: 'Asking prices for designer clothes and streetwear',
    searchUrlPrefix: 'https://www.grailed.com/shop?query=',
    categories: ['sneakers', 'apparel'],
  },
  {
    name: 'Vestiaire Collective',
    description: 'Asking prices for pre-owned designer pieces',
    searchUrlPrefix: 'https://www.vestiairecollective.com/search/?q=',
    categories: ['bag', 'jewelry', 'apparel', 'accessory'],
  },
  {
    name: 'The RealReal',
    description: 'Consignment prices',
    searchUrlPrefix: 'https://www.therealreal.com/products?keywords=',
    categories: ['watch', 'bag', 'jewelry', 'accessory'],
  },
];

type SearchedPiece = Pick<Piece, 'name' | 'brand' | 'colorway' | 'styleCode' | 'category'>;

/** Sellers of sneakers and watches quote the code; sellers of other pieces seldom do. */
function buildSearchText({ name, brand, colorway, styleCode, category }: SearchedPiece): string {
  if (styleCode && (category === 'sneakers' || category === 'watch')) {
    return [brand, styleCode].filter(Boolean).join(' ');
  }
  const omitIfInName = (text: string | null): string | null =>
    text && !normalizeSearchText(name).includes(normalizeSearchText(text)) ? text : null;
  return [omitIfInName(brand), name, omitIfInName(colorway)].filter(Boolean).join(' ');
}

export function listMarketplaceSearches(piece: SearchedPiece): MarketplaceSearch[] {
  const query = encodeURIComponent(buildSearchText(piece));
  return MARKETPLACES.filter(({ categories }) => categories?.includes(piece.category) ?? true).map(
    ({ name, description, searchUrlPrefix }) => ({
      name,
      description,
      url: searchUrlPrefix + query,
    }),
  );
}
