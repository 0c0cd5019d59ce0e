import type { ExtractedListing, PriceType } from '@worthrobe/contract';

/** An ended listing did not necessarily sell, so its price is historical. */
export const PRICE_TYPE_BY_LISTING_STATE: Record<ExtractedListing['state'], PriceType> = {
  ask: 'ask',
  sold: 'sold',
  ended: 'historical',
};
