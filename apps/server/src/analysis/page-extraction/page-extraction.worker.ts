import { extractListing } from './extract-listing';

export default extractListing;
