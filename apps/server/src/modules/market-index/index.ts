export {
  findProductsByBarcode,
  findProductsByStyleCode,
  findProductsByWords,
  getProductsByIds,
  searchProducts,
} from './catalog-queries';
export { listingImageJob } from './jobs';
export {
  getListingImage,
  type ListingInput,
  removeApprovedListing,
  saveApprovedListing,
} from './listing-storage';
export { type SelectedListing, selectListings } from './selection';
export { fetchSitePages, hasSitePagesToFetch } from './sites/page-fetching';
export { listings, products } from './tables';
export { canonicalizeUrl, hashUrl } from './urls';
