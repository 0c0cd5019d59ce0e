import type { ExtractedListing, SourceChanges } from '@worthrobe/contract';
import { CONDITION_LABELS, formatDate } from '@worthrobe/valuation';
import type { ReactElement } from 'react';
import {
  Card,
  CardSection,
  DividedCard,
  InlineAlert,
  Skeleton,
  StatisticRow,
  Text,
} from '../../components';
import { LINK_ERROR_REASONS } from '../link-import/link-error-reasons';
import { joinFacts } from '../pieces/piece-text';
import { comparePrices, doPricesDiffer, getPagePriceStatistic } from './price-comparison';
import type { LinkExtractionState } from './use-link-extraction';

const PRICE_REQUEST = 'Enter the price below, and say whether it sold.';

function describeOutcome(listing: ExtractedListing, typed: SourceChanges): string {
  if (listing.priceCents === null) return `We found no price on the page. ${PRICE_REQUEST}`;
  if (doPricesDiffer(listing, typed)) {
    return 'Your price differs from the page, so it stays unconfirmed until a moderator sees it.';
  }
  return listing.priceConfirmed
    ? 'The page confirms this price.'
    : "The page doesn't confirm this as the final price, so it will be labelled unconfirmed.";
}

interface PagePreviewProps {
  extraction: LinkExtractionState;
  typed: SourceChanges;
}

export function PagePreview({ extraction, typed }: PagePreviewProps): ReactElement | null {
  if (extraction.status === 'loading') {
    return (
      <Card aria-busy>
        <Text variant="footnote" color="textSecondary">
          Reading the page…
        </Text>
        <Skeleton width="70%" height={16} />
        <Skeleton width="40%" height={24} />
      </Card>
    );
  }
  if (extraction.status === 'unavailable') {
    return <InlineAlert message={`The page can't be checked right now. ${PRICE_REQUEST}`} />;
  }
  if (extraction.status === 'failed') {
    const message = `${LINK_ERROR_REASONS[extraction.errorCode]} ${PRICE_REQUEST}`;
    return <InlineAlert tone="warning" title="Couldn't read that page" message={message} />;
  }
  if (extraction.status !== 'extracted') return null;

  const { listing } = extraction;
  const details = joinFacts([
    listing.styleCode,
    listing.size,
    listing.condition ? CONDITION_LABELS[listing.condition] : null,
    listing.saleDate ? `Sold ${formatDate(listing.saleDate)}` : null,
  ]);
  return (
    <DividedCard>
      <CardSection>
        <Text variant="bodyStrong" numberOfLines={2}>
          {listing.title}
        </Text>
        {details ? (
          <Text variant="small" color="textSecondary">
            {details}
          </Text>
        ) : null}
      </CardSection>
      <StatisticRow
        statistics={
          typed.priceCents
            ? comparePrices(listing, typed, 'You entered')
            : [getPagePriceStatistic(listing)]
        }
      />
      <CardSection>
        <Text variant="footnote" color="textSecondary">
          {describeOutcome(listing, typed)}
        </Text>
      </CardSection>
    </DividedCard>
  );
}
