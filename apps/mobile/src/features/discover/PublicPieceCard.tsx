import type { PublicPiece } from '@worthrobe/contract';
import { formatPercent, getEvidenceLabels } from '@worthrobe/valuation';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Row, Text, Touchable } from '../../components';
import { SPACING } from '../../theme';
import { EvidenceBadges } from '../estimates/EvidenceBadges';
import { ProfitText } from '../estimates/ProfitText';
import { formatEstimateValue } from '../pieces/piece-text';
import { PieceImage } from '../pieces/PieceImage';
import { computePublicProfit, describePublicPaid } from './public-piece-text';
import type { WishlistSaver } from './use-wishlist-saver';

interface PublicPieceCardProps {
  piece: PublicPiece;
  subtitle: string;
  saver: WishlistSaver;
  onPress: () => void;
}

export function PublicPieceCard({
  piece,
  subtitle,
  saver,
  onPress,
}: PublicPieceCardProps): ReactElement {
  const saveState = saver.getSaveState(piece);
  const isSaved = saveState === 'saved';
  const value = typeof piece.estimate?.valueCents === 'number' ? formatEstimateValue(piece) : null;
  const paid = describePublicPaid(piece);
  const profit = computePublicProfit(piece);
  const spokenFacts = [
    piece.name,
    subtitle,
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
          <Text variant="footnote" color="textSecondary" numberOfLines={1} style={styles.shrinking}>
            {subtitle}
          </Text>
          {value ? <Text variant="figure">{value}</Text> : null}
        </Row>
        {paid ? (
          <Row align="baseline" justify="space-between" wrap>
            <Text variant="footnote" color="textSecondary" style={styles.shrinking}>
              {paid}
            </Text>
            {profit ? <ProfitText profit={profit} unit="percent" /> : null}
          </Row>
        ) : null}
        <EvidenceBadges estimate={piece.estimate} style={styles.badges} />
      </Touchable>
      {saveState === 'own' ? null : (
        <IconButton
          icon={isSaved ? BookmarkCheck : Bookmark}
          label={isSaved ? `Open your saved ${piece.name}` : `Save ${piece.name} to Wishlist`}
          variant={isSaved ? 'accent' : 'outline'}
          isLoading={saveState === 'saving'}
          onPress={() => saver.saveOrOpenCopy(piece)}
          style={styles.saveButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  image: { marginBottom: SPACING.xs },
  shrinking: { flexShrink: 1 },
  badges: { marginTop: 2 },
  saveButton: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
