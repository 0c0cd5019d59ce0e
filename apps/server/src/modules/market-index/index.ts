export {
  findProductsByBarcode,
  findProductsByStyleCode,
  getProductsByIds,
  searchProducts,
} from './catalog-queries';
export { createIndexReader, type IndexReader } from './index-reader';
export { listingImageJob } from './jobs';
export {
  getListingImage,
  type ListingInput,
  removeApprovedListing,
  saveApprovedListing,
} from './listing-storage';
export { getCurrentPriceType } from './listing-choice';
export { NOT_MY_PIECE_REASON, type SelectedListing, selectListings } from './selection';
export { fetchSitePages, hasSitePagesToFetch } from './sites/page-fetching';
export { listings, products } from './tables';
export { hashUrl, isMarketplaceItemUrl } from './urls';
export { addSite, hasListedSites } from './sites/site-list';
