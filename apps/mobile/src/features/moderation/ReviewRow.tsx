import { CONDITION_LABELS, formatDate, formatMoney, PRICE_TYPE_LABELS } from '@worthrobe/valuation';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  CardSection,
  DividedCard,
  Icon,
  IconButton,
  Row,
  Stack,
  StatisticRow,
  Text,
  Touchable,
} from '../../components';
import { RADII, SPACING, useBreakpoints } from '../../theme';
import { comparePrices } from '../evidence/price-comparison';
import { useOpenLink } from '../evidence/use-open-link';
import { LINK_ERROR_REASONS } from '../link-import/link-error-reasons';
import { joinFacts } from '../pieces/piece-text';
import { Checkbox } from './Checkbox';
import {
  agreesWithPage,
  canMarkBestOffer,
  isBestOffer,
  type Review,
  type ReviewDraft,
} from './review-drafts';

export interface ReviewActions {
  onChange: (review: Review, changes: ReviewDraft) => void;
  onEdit: (review: Review) => void;
  onReject: (review: Review) => void;
  onApprove: (reviews: Review[]) => void;
}

function describeDoubt({ source }: Review): string | null {
  if (source.extractionErrorCode) return LINK_ERROR_REASONS[source.extractionErrorCode];
  if (source.extracted === null) return 'The page has not been read yet.';
  return source.matchReason
    ? `May not be the same product. The owner reads: “${source.matchReason}”`
    : null;
}

interface ReviewRowProps {
  review: Review;
  actions: ReviewActions;
  /** False where the group has a button that approves all of its rows. */
  isApprovePrimary: boolean;
}

export function ReviewRow({ review, actions, isApprovePrimary }: ReviewRowProps): ReactElement {
  const { isLargeText, isNarrow } = useBreakpoints();
  const openLink = useOpenLink();
  const { source, priceCents, currency, priceType, priceDate } = review;
  const { extracted } = source;
  const doubt = describeDoubt(review);
  const details = joinFacts([
    source.domain,
    priceDate ? formatDate(priceDate) : null,
    extracted?.size,
    extracted?.condition ? CONDITION_LABELS[extracted.condition] : null,
  ]);

  return (
    <CardSection>
      <Touchable
        role="link"
        aria-label={`Open ${source.title}`}
        onPress={() => openLink(source.url)}
      >
        <Row gap="sm" align="flex-start">
          <Stack fill>
            <Text variant="bodyStrong" numberOfLines={2}>
              {source.title}
            </Text>
            <Text variant="small" color="textSecondary">
              {details}
            </Text>
          </Stack>
          <Icon icon={ExternalLink} size={18} color="textSecondary" />
        </Row>
      </Touchable>
      {agreesWithPage(review) && !source.submitted.priceCents ? (
        <Text variant="small" color="accentText">
          Price, type and match were read from the page.
        </Text>
      ) : (
        <DividedCard style={styles.comparison}>
          <StatisticRow statistics={comparePrices(extracted, source.submitted, 'Submitted')} />
        </DividedCard>
      )}
      {doubt ? (
        <Text variant="small" color="warning">
          {doubt}
        </Text>
      ) : null}
      <Row wrap style={styles.checkboxes}>
        <Checkbox
          label="Exact match"
          isChecked={review.match === 'exact'}
          onChange={(isExact) => actions.onChange(review, { match: isExact ? 'exact' : 'similar' })}
        />
        {canMarkBestOffer(review) ? (
          <Checkbox
            label="Best offer accepted"
            isChecked={isBestOffer(review)}
            onChange={(isChecked) =>
              actions.onChange(review, { isBestOffer: isChecked, isPriceSeen: false })
            }
          />
        ) : null}
        {review.isOnPage || priceCents === null || isBestOffer(review) ? null : (
          <Checkbox
            label="I saw this price"
            isChecked={review.isPriceSeen}
            onChange={(isPriceSeen) => actions.onChange(review, { isPriceSeen })}
          />
        )}
      </Row>
      {isBestOffer(review) ? (
        <Text variant="small" color="textSecondary">
          Sold by best offer, so the price stays unconfirmed.
        </Text>
      ) : null}
      <Row gap="sm" wrap>
        <IconButton icon={X} label="Reject" onPress={() => actions.onReject(review)} />
        <IconButton icon={Pencil} label="Edit" onPress={() => actions.onEdit(review)} />
        <Stack style={isLargeText ? styles.stackedDecision : styles.decision}>
          {priceCents === null ? (
            <Button
              label="Add price"
              variant="secondary"
              size="small"
              onPress={() => actions.onEdit(review)}
            />
          ) : (
            <Button
              label={`Approve${isNarrow ? '\n' : ' '}${formatMoney(priceCents, currency)} · ${PRICE_TYPE_LABELS[priceType]}`}
              variant={isApprovePrimary ? 'primary' : 'secondary'}
              size="small"
              onPress={() => actions.onApprove([review])}
            />
          )}
        </Stack>
      </Row>
    </CardSection>
  );
}

const styles = StyleSheet.create({
  comparison: { borderRadius: RADII.control },
  checkboxes: { columnGap: SPACING.lg, marginVertical: -SPACING.xs },
  decision: { flex: 1 },
  stackedDecision: { width: '100%' },
});
