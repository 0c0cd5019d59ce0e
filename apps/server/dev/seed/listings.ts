import { addDays, PRICE_TYPE_BY_LISTING_STATE } from '@worthrobe/valuation';
import { describePiece } from '../../src/analysis/product-matching';
import type { Executor } from '../../src/infrastructure/database';
import { saveApprovedListing } from '../../src/modules/market-index';
import {
  createSampleListingUrl,
  SAMPLE_LISTINGS,
  type SampleListing,
  type SampleShop,
  type SampleSlug,
} from '../sample-shop';
import { createNoise } from './noise';
import { SAMPLE_PRODUCTS, type EvidenceProfile, type SampleProduct } from './products';

export interface SampleOffer extends Partial<SampleListing> {
  state: SampleListing['state'];
  /** The price as a share of the product's value. */
  ratio: number;
  ageDays: number;
}

export const createSale = (ratio: number, ageDays: number): SampleOffer => ({
  state: 'sold',
  ratio,
  ageDays,
});
export const createAsk = (ratio: number, ageDays: number): SampleOffer => ({
  state: 'ask',
  ratio,
  ageDays,
});

const OFFERS_BY_PROFILE: Record<EvidenceProfile, SampleOffer[]> = {
  sales: [createSale(1, 3), createSale(0.94, 9), createSale(1.07, 16), createAsk(1.16, 2)],
  mostlyAsks: [createSale(0.9, 20), createAsk(1, 4), createAsk(1.09, 6)],
  limited: [createSale(0.95, 13), createAsk(1.05, 5)],
  unconfirmed: [{ ...createSale(0.95, 12), isBestOffer: true }, createAsk(1.05, 7)],
  // At the shipped rate, these two prices have a median in whole dollars.
  converted: [
    { ...createSale(1, 12), priceCents: 569_500, isBestOffer: true },
    { ...createAsk(1, 7), priceCents: 500_000, currency: 'EUR' },
  ],
  stale: [createSale(1.02, 160), { state: 'ended', ratio: 0.98, ageDays: 210 }],
  otherSizes: [
    { ...createSale(1, 5), size: 'US 10' },
    { ...createSale(0.93, 11), size: 'US 11' },
    { ...createSale(1.05, 19), size: 'US 11' },
  ],
  newOnly: [
    { ...createSale(1, 6), condition: 'new' },
    { ...createSale(1.06, 15), condition: 'new' },
  ],
  shop: [],
  none: [],
};

/** Prices as sellers write them: $280, $6,150. */
function roundPrice(amount: number): number {
  const step = amount < 1000 ? 10 : 50;
  return Math.round(amount / step) * step;
}

export function createSampleListing(
  product: SampleProduct,
  { ratio, ageDays, ...offer }: SampleOffer,
  today: string,
): SampleListing {
  const { brand, name, category, styleCode, colorway, size, condition, colors } = product;
  const variation = 1 + 0.02 * createNoise(`${name}:${ratio}`);
  return {
    ...{ brand, category, styleCode, colorway, size, condition, colors },
    title: `${name.includes(brand) ? name : `${brand} ${name}`} (sample)`,
    priceCents: roundPrice(product.value * ratio * variation) * 100,
    currency: 'USD',
    saleDate: offer.state === 'sold' ? addDays(today, -ageDays) : null,
    ...offer,
  };
}

interface SamplePage {
  url: string;
  listing: SampleListing;
  date: string;
}

function listPages(product: SampleProduct, shop: SampleShop, today: string): SamplePage[] {
  if (product.evidence === 'shop') {
    return Object.entries<SampleListing>(SAMPLE_LISTINGS)
      .filter(([, listing]) => listing.styleCode === product.styleCode)
      .map(([slug, listing]) => ({
        url: shop.getListingUrl(slug as SampleSlug),
        listing,
        date: listing.saleDate ?? today,
      }));
  }
  return OFFERS_BY_PROFILE[product.evidence].map((offer) => {
    const listing = createSampleListing(product, offer, today);
    const url = createSampleListingUrl(shop.origin, listing);
    return { url, listing, date: addDays(today, -offer.ageDays) };
  });
}

/** The listings live in the market index, so a Refresh finds the same prices again. */
export async function seedMarketIndex(
  executor: Executor,
  shop: SampleShop,
  today: string,
): Promise<void> {
  for (const product of Object.values(SAMPLE_PRODUCTS)) {
    for (const { url, listing, date } of listPages(product, shop, today)) {
      await saveApprovedListing(executor, {
        listing: {
          ...listing,
          url,
          priceType: PRICE_TYPE_BY_LISTING_STATE[listing.state],
          priceConfirmed: listing.isBestOffer !== true,
          priceDate: date,
          observedAt: new Date(date),
        },
        confirmedProduct: describePiece({ ...product, model: null, barcode: null }),
      });
    }
  }
}
