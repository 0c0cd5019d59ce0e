import type { PublicPiece } from '@worthrobe/contract';
import {
  CONFIDENCE_LABELS,
  formatPercent,
  getEvidenceLabels,
  MISSING_VALUE,
} from '@worthrobe/valuation';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Text, Touchable } from '../../components';
import { SPACING, useBreakpoints } from '../../theme';
import { EvidenceBadges } from '../estimates/EvidenceBadges';
import { ProfitText } from '../estimates/ProfitText';
import { formatEstimateValue } from '../pieces/piece-text';
import { PieceImage } from '../pieces/PieceImage';
import { computePublicProfit, describePublicPaid } from './public-piece-text';
import { SaveButton } from './SaveButton';
import type { WishlistSaver } from './use-wishlist-saver';

interface PublicPieceCardProps {
  piece: PublicPiece;
  subtitle: string;
  /** How long ago the piece was added. */
  age?: string;
  saver: WishlistSaver;
  onPress: () => void;
}

export function PublicPieceCard({
  piece,
  subtitle,
  age,
  saver,
  onPress,
}: PublicPieceCardProps): ReactElement {
  const { isNarrow } = useBreakpoints();
  const value = typeof piece.estimate?.valueCents === 'number' ? formatEstimateValue(piece) : null;
  const paid = describePublicPaid(piece);
  const profit = computePublicProfit(piece);
  const spokenFacts = [
    piece.name,
    subtitle,
    age,
    value ? `estimate ${value}` : null,
    ...getEvidenceLabels(piece.estimate),
    paid,
    profit ? formatPercent(profit.percent) : null,
  ];

  return (
    <View>
      <Touchable
        aria-label={spokenFacts.filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.card}
      >
        <PieceImage piece={piece} style={styles.image} />
        <Text variant="bodyStrong" numberOfLines={1}>
          {piece.name}
        </Text>
        <Row gap="sm" align="baseline" justify="space-between">
          <Row align="baseline" style={styles.shrinking}>
            <Text
              variant="footnote"
              color="textSecondary"
              numberOfLines={1}
              style={styles.shrinking}
            >
              {subtitle}
            </Text>
            {age && !isNarrow ? (
              <Text variant="footnote" color="textSecondary">{`\u00a0· ${age}`}</Text>
            ) : null}
          </Row>
          <Text variant="figure" color={value === null ? 'textSecondary' : 'text'}>
            {value ?? MISSING_VALUE}
          </Text>
        </Row>
        {paid ? (
          <Row align="baseline" justify="space-between" wrap>
            <Text variant="footnote" color="textSecondary" style={styles.shrinking}>
              {paid}
            </Text>
            {profit ? <ProfitText profit={profit} unit="percent" /> : null}
          </Row>
        ) : null}
        {/* This label's badge is wider than a narrow phone's column. */}
        {isNarrow && value === null ? (
          <Text variant="small" color="textSecondary" style={styles.plainLabel}>
            {CONFIDENCE_LABELS.none}
          </Text>
        ) : (
          <EvidenceBadges estimate={piece.estimate} style={styles.badges} />
        )}
      </Touchable>
      <SaveButton piece={piece} saver={saver} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  image: { marginBottom: SPACING.xs },
  shrinking: { flexShrink: 1 },
  badges: { marginTop: 2 },
  plainLabel: { marginTop: 5 },
});
