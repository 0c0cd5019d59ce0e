import { isDeepStrictEqual } from 'node:util';
import { LIMITS } from '@worthrobe/contract';
import { suggestFromUrl } from '../../analysis/page-extraction';
import {
  compareProducts,
  EXCLUSION_REASONS,
  extractFeatures,
  isSameProduct,
  matchListing,
  type ListingMatch,
  type ProductDescription,
} from '../../analysis/product-matching';
import { NOT_MY_PIECE_REASON } from '../market-index';
import { getDomain } from './source-queries';
import type { SourceRow } from './tables';

const MARKED_SIMILAR_REASON = 'Marked as a similar product';
const OTHER_NAME_REASON = 'Named differently from yours';
const UNREAD_PAGE_REASON = 'The page could not be compared';
const CHANGED_PIECE_REASON = 'Submitted before the piece changed';

type MatchColumns = Pick<SourceRow, 'match' | 'matchReason' | 'isOtherSize'> &
  Partial<Pick<SourceRow, 'status' | 'rejectionReason' | 'approval' | 'listingId' | 'revision'>>;

/** What the page says about the product, or what its URL says when the page was not read. */
export function describeListing(row: SourceRow): ProductDescription {
  const { extracted } = row;
  if (extracted) {
    const { title, brand, category, colorway, styleCode, barcode, size, condition } = extracted;
    return { title, brand, category, colorway, styleCode, barcode, size, condition };
  }
  const url = row.redirectUrl ?? row.url;
  const { name, ...identity } = suggestFromUrl(url);
  const title = name ?? getDomain(url) + new URL(url).pathname.replace(/\/$/, '');
  return { ...identity, title: title.slice(0, LIMITS.maxSourceTitleLength) };
}

/**
 * The owner chose this listing, so a name that merely differs, such as a nickname, makes it
 * similar. Another brand, code or category, a replica or an accessory still excludes it.
 */
function matchChosenListing(
  product: ProductDescription,
  listing: ProductDescription,
): ListingMatch {
  const result = matchListing(product, listing);
  const [pieceFeatures, listingFeatures] = [extractFeatures(product), extractFeatures(listing)];
  const differsByNameOnly =
    result.match === 'excluded' &&
    !Object.values(EXCLUSION_REASONS).includes(result.reason) &&
    compareProducts(pieceFeatures, listingFeatures).decidedBy === 'name' &&
    (listingFeatures.category ?? pieceFeatures.category) === pieceFeatures.category;
  return differsByNameOnly ? { ...result, match: 'similar', reason: OTHER_NAME_REASON } : result;
}

function matchPieceLink(row: SourceRow, product: ProductDescription): MatchColumns {
  const { match, reason, isOtherSize } = matchChosenListing(product, describeListing(row));
  const isMarkedSimilar = row.submitted.match === 'similar';
  const isExact = match === 'exact' && !isMarkedSimilar;
  return {
    match: isExact ? 'exact' : 'similar',
    matchReason: isExact ? null : isMarkedSimilar ? NOT_MY_PIECE_REASON : reason,
    isOtherSize,
    status: match === 'excluded' ? 'rejected' : 'active',
    rejectionReason: match === 'excluded' ? reason : null,
  };
}

function matchSubmission(row: SourceRow, product: ProductDescription): MatchColumns {
  const { match, reason, isOtherSize } = matchListing(product, describeListing(row));
  const chosenMatch = row.approval?.match ?? row.submitted.match;
  const pageReason = match !== 'exact' && row.extracted !== null ? reason : null;
  if ((chosenMatch ?? match) === 'exact') {
    // Until the decision, the moderator must see where the page contradicts the submitter.
    return { match: 'exact', matchReason: row.approval ? null : pageReason, isOtherSize };
  }

  const fallbackReason = chosenMatch ? MARKED_SIMILAR_REASON : UNREAD_PAGE_REASON;
  return { match: 'similar', matchReason: pageReason ?? fallbackReason, isOtherSize };
}

/** The moderator's match was for the earlier product, so it no longer holds. */
function matchAfterProductChange(
  row: SourceRow,
  approvedProduct: ProductDescription,
  product: ProductDescription,
): MatchColumns {
  const listing = row.extracted ? describeListing(row) : approvedProduct;
  const { match, reason, isOtherSize } = matchChosenListing(product, listing);
  if (match === 'similar') return { match, matchReason: reason, isOtherSize };
  if (match === 'exact') {
    // An unread page is known to be the earlier product only if the moderator said so.
    return row.extracted || row.approval?.match === 'exact'
      ? { match, matchReason: null, isOtherSize }
      : { match: 'similar', matchReason: MARKED_SIMILAR_REASON, isOtherSize };
  }

  // The price of an unrelated product would give a wrong estimate, so it returns to review.
  return {
    match: 'similar',
    matchReason: CHANGED_PIECE_REASON,
    isOtherSize,
    status: 'pending',
    approval: null,
    listingId: null,
    revision: row.revision + 1,
  };
}

function hasIdentifierConflict(row: SourceRow, product: ProductDescription): boolean {
  if (row.extracted === null) return false;
  const comparison = compareProducts(
    extractFeatures(product),
    extractFeatures(describeListing(row)),
  );
  return comparison.decidedBy !== 'name' && !comparison.isSameProduct;
}

/** An added brand or code makes the piece another product when the page shows a different one. */
function isApprovalOutdated(
  row: SourceRow,
  approvedProduct: ProductDescription,
  product: ProductDescription,
): boolean {
  if (isDeepStrictEqual(approvedProduct, product)) return false;
  return (
    !isSameProduct(approvedProduct, product) ||
    (hasIdentifierConflict(row, product) && !hasIdentifierConflict(row, approvedProduct))
  );
}

/** Whether the piece has changed since the source's match was derived. */
export function isMatchStale({ matchedProduct }: SourceRow, product: ProductDescription): boolean {
  return matchedProduct !== null && !isDeepStrictEqual(matchedProduct, product);
}

/** The match of a submitted source or of the piece's own link. */
export function deriveMatch(row: SourceRow, product: ProductDescription): MatchColumns {
  if (row.origin === 'research') return matchPieceLink(row, product);
  if (row.approval && isApprovalOutdated(row, row.approval.product, product)) {
    return matchAfterProductChange(row, row.approval.product, product);
  }
  // An approval applies to the piece as the moderator saw it, so a changed piece is a new revision.
  const isChangedUnderReview = row.status === 'pending' && isMatchStale(row, product);
  return {
    ...matchSubmission(row, product),
    revision: row.revision + Number(isChangedUnderReview),
  };
}
