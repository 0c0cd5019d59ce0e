export { extractListing, type PageExtraction, type PageInput } from './extract-listing';
export { pageExtractionTask } from './page-extraction-task';
export { suggestFromUrl } from './url-suggestion';
