import type { Category, ExtractedListing } from '@worthrobe/contract';
import { CATEGORY_LABELS, CONDITION_LABELS, formatDate, formatMoney } from '@worthrobe/valuation';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import {
  Badge,
  CardSection,
  DividedCard,
  FactRow,
  Row,
  Skeleton,
  Stack,
  Text,
} from '../../components';
import { useBreakpoints } from '../../theme';
import { UnconfirmedBadge } from '../estimates/EvidenceBadges';
import { PieceImage } from '../pieces/PieceImage';
import { joinFacts } from '../pieces/piece-text';

const IMAGE_SIZE = 96;
const SMALL_IMAGE_SIZE = 64;

const PRICE_LABELS: Record<ExtractedListing['state'], string> = {
  ask: 'Asking price',
  sold: 'Sold for',
  ended: 'Last asking price, listing ended',
};

interface ProductHeadingProps {
  name: string;
  brand: string | null;
  category: Category | null;
  colorway?: string | null;
  photoKey?: string | null;
}

export function ProductHeading({
  name,
  brand,
  category,
  colorway,
  photoKey,
}: ProductHeadingProps): ReactElement {
  const { isNarrow, isLargeText } = useBreakpoints();
  const isCompact = isNarrow || isLargeText;
  const piece = {
    name,
    colorway,
    category: category ?? 'other',
    photoKeys: photoKey ? [photoKey] : [],
  };
  const facts = joinFacts([brand, category ? CATEGORY_LABELS[category] : null]);
  return (
    <CardSection>
      <Row gap="md">
        <PieceImage piece={piece} size={isCompact ? SMALL_IMAGE_SIZE : IMAGE_SIZE} />
        <Stack gap="xs" fill>
          <Text variant={isCompact ? 'bodyStrong' : 'subheading'} numberOfLines={4}>
            {name}
          </Text>
          {facts === '' ? null : (
            <Text variant="footnote" color="textSecondary">
              {facts}
            </Text>
          )}
        </Stack>
      </Row>
    </CardSection>
  );
}

function ListingPrice({ listing }: { listing: ExtractedListing }): ReactElement {
  const { priceCents, currency, state, saleDate } = listing;
  if (priceCents === null || currency === null) {
    return (
      <Text variant="footnote" color="textSecondary">
        We found no price on this page. You can add one to the source later.
      </Text>
    );
  }
  return (
    <Stack gap="xs">
      <Text variant="caption">
        {joinFacts([PRICE_LABELS[state], saleDate ? formatDate(saleDate) : null])}
      </Text>
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="title" role="none">
          {formatMoney(priceCents, currency)}
        </Text>
        <Stack>
          {listing.priceConfirmed ? (
            <Badge label="Shown on the page" tone="accent" icon={Check} />
          ) : (
            <UnconfirmedBadge />
          )}
        </Stack>
      </Row>
    </Stack>
  );
}

interface ListingPreviewProps {
  listing: ExtractedListing;
  photoKey: string | null;
}

export function ListingPreview({ listing, photoKey }: ListingPreviewProps): ReactElement {
  const details = Object.entries({
    'Style code': listing.styleCode,
    Colorway: listing.colorway,
    Size: listing.size,
    Condition: listing.condition ? CONDITION_LABELS[listing.condition] : null,
  });
  return (
    <DividedCard>
      <ProductHeading
        name={listing.title}
        brand={listing.brand}
        category={listing.category}
        colorway={listing.colorway}
        photoKey={photoKey}
      />
      <CardSection>
        <ListingPrice listing={listing} />
      </CardSection>
      {details.map(([label, value]) =>
        value ? <FactRow key={label} label={label} value={value} /> : null,
      )}
    </DividedCard>
  );
}

export function ListingPreviewSkeleton(): ReactElement {
  return (
    <DividedCard accessible role="progressbar" aria-label="Reading the page">
      <CardSection>
        <Row gap="md">
          <Skeleton width={IMAGE_SIZE} height={IMAGE_SIZE} />
          <Stack gap="sm" fill>
            <Skeleton height={18} />
            <Skeleton width="70%" height={18} />
            <Skeleton width="45%" height={12} />
          </Stack>
        </Row>
      </CardSection>
      <CardSection>
        <Skeleton width="30%" height={12} />
        <Skeleton width="40%" height={30} />
      </CardSection>
    </DividedCard>
  );
}
