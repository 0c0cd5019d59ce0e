import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, CardSection, DividedCard } from '../../components';
import { SPACING } from '../../theme';
import { PieceHeading } from '../evidence/PieceHeading';
import { createApprovals, type Review } from './review-drafts';
import { ReviewRow, type ReviewActions } from './ReviewRow';

interface ReviewGroupProps {
  reviews: Review[];
  actions: ReviewActions;
}

/** One product's sources. Its owners can differ in size and condition, so each piece is named. */
export function ReviewGroup({ reviews, actions }: ReviewGroupProps): ReactElement {
  const pricedCount = createApprovals(reviews).length;
  const pieceTexts = reviews.map(({ source }) => JSON.stringify(source.piece));

  return (
    <DividedCard style={styles.card}>
      {reviews.map((review, index) => [
        pieceTexts[index] === pieceTexts[index - 1] ? null : (
          <CardSection key="piece">
            <PieceHeading piece={review.source.piece} />
          </CardSection>
        ),
        <ReviewRow
          key={review.source.id}
          review={review}
          actions={actions}
          isApprovePrimary={pricedCount === 1}
        />,
      ])}
      {pricedCount > 1 ? (
        <CardSection>
          <Button
            label={`Approve all ${pricedCount}`}
            accessibilityLabel={`Approve all ${pricedCount} for ${reviews[0]?.source.piece.name}`}
            onPress={() => actions.onApprove(reviews)}
          />
        </CardSection>
      ) : null}
    </DividedCard>
  );
}

const styles = StyleSheet.create({ card: { marginTop: SPACING.lg } });
