import type { ApprovedValues, PendingSource, SourceDecision } from '@worthrobe/contract';
import { PRICE_TYPE_BY_LISTING_STATE } from '@worthrobe/valuation';

/** The moderator's changes to the server's suggestion. */
export type ReviewDraft = Partial<ApprovedValues>;

export interface Review extends Omit<ApprovedValues, 'priceCents'> {
  source: PendingSource;
  priceCents: number | null;
  /** The page's visible text shows this amount and currency. */
  isOnPage: boolean;
}

/** Changes with each edit or undo, which then discards the moderator's draft. */
export function getReviewKey({ id, revision }: Pick<PendingSource, 'id' | 'revision'>): string {
  return `${id}:${revision}`;
}

export function createReview(source: PendingSource, draft: ReviewDraft | undefined): Review {
  const { priceCents, currency, priceType, priceDate, match, extracted } = source;
  const values = {
    priceCents,
    currency,
    priceType,
    priceDate,
    match,
    isPriceSeen: false,
    ...draft,
  };
  const isOnPage =
    extracted?.priceConfirmed === true &&
    extracted.priceCents === values.priceCents &&
    extracted.currency === values.currency;
  return { ...values, source, isOnPage };
}

/** The page shows the same price and type, and the matcher found it to be the same product. */
export function agreesWithPage({ isOnPage, priceType, match, source }: Review): boolean {
  const pagePriceType = source.extracted && PRICE_TYPE_BY_LISTING_STATE[source.extracted.state];
  const isSameProduct = match === 'exact' && source.matchReason === null;
  return isOnPage && priceType === pagePriceType && isSameProduct;
}

/** By the page, or by the moderator. */
export function isBestOffer(review: Review): boolean {
  return review.source.isBestOffer || review.isBestOffer === true;
}

/** Only the moderator can tell when the server could not read the sale on its page. */
export function canMarkBestOffer(review: Review): boolean {
  const isUnreadSale = review.priceType === 'sold' && !review.isOnPage;
  return !review.source.isBestOffer && (isUnreadSale || review.isBestOffer === true);
}

/** A source with no price cannot be approved, and is left out. */
export function createApprovals(reviews: readonly Review[]): SourceDecision[] {
  return reviews.flatMap(({ source, isOnPage, priceCents, ...values }) =>
    priceCents === null
      ? []
      : {
          action: 'approve',
          sourceId: source.id,
          revision: source.revision,
          values: { ...values, priceCents },
        },
  );
}
