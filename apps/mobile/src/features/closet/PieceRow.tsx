import { useNavigation } from '@react-navigation/native';
import type { Piece } from '@worthrobe/contract';
import {
  computeEstimatedProfit,
  computeRealizedProfit,
  CONDITION_LABELS,
  formatDate,
  formatMoney,
  formatPercent,
  formatSignedMoney,
  getEvidenceLabels,
  isApproximate,
  MISSING_VALUE,
  type Profit,
} from '@worthrobe/valuation';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, SplitRow, Stack, Text, Touchable } from '../../components';
import { useIsPiecePending } from '../../sync';
import { SPACING, useBreakpoints } from '../../theme';
import { EvidenceBadges } from '../estimates/EvidenceBadges';
import { getProfitColor } from '../estimates/ProfitText';
import {
  APPROXIMATE_LABEL,
  describePaid,
  formatEstimateValue,
  joinFacts,
} from '../pieces/piece-text';
import { PieceImage } from '../pieces/PieceImage';

const PENDING_LABEL = 'Not synced yet';
const UNIDENTIFIED_LABEL = 'To identify';

interface RowFigures {
  value: string;
  labels: string[];
  profit: Profit | null;
  profitText: string | null;
}

function describeFigures(piece: Piece): RowFigures {
  const { sale } = piece;
  if (sale === null) {
    const profit = computeEstimatedProfit(piece);
    return {
      value: formatEstimateValue(piece),
      labels: getEvidenceLabels(piece.estimate),
      profit,
      profitText: profit ? formatPercent(profit.percent) : null,
    };
  }
  const profit = computeRealizedProfit(piece);
  const qualifier = isApproximate(sale.netUsd) ? APPROXIMATE_LABEL : 'realized';
  return {
    value: formatMoney(sale.salePriceCents, sale.currency),
    labels: [`Sold ${formatDate(sale.saleDate)}`],
    profit,
    profitText: profit ? `${formatSignedMoney(profit.differenceCents)} ${qualifier}` : null,
  };
}

export const PieceRow = memo(function PieceRow({ piece }: { piece: Piece }): ReactElement {
  const navigation = useNavigation();
  const { isNarrow, isLargeText } = useBreakpoints();
  const isPending = useIsPiecePending(piece.id);
  const isUnidentified = piece.status === 'pending_identification';
  const { value, labels, profit, profitText } = describeFigures(piece);
  // An unidentified piece is saved with a default condition that its owner has not chosen.
  const condition = isUnidentified ? null : CONDITION_LABELS[piece.condition];
  const facts = joinFacts([piece.brand, piece.size, condition]);
  const paid = piece.list === 'wishlist' ? null : describePaid(piece);
  const spokenValue = value === MISSING_VALUE ? null : value;
  const spokenParts = [piece.name, facts, spokenValue, ...labels, paid, profitText];

  const status = piece.sale ? (
    <Text variant="footnote" color="textSecondary">
      {labels[0]}
    </Text>
  ) : (
    <EvidenceBadges estimate={piece.estimate} />
  );

  return (
    <Touchable
      aria-label={[...spokenParts, isPending ? PENDING_LABEL : null].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('PieceDetail', { pieceId: piece.id })}
      style={styles.row}
    >
      <PieceImage piece={piece} size={isNarrow ? 56 : 68} />
      <Stack fill style={styles.lines}>
        <SplitRow
          start={
            <Text variant="bodyStrong" numberOfLines={isLargeText ? 4 : 2}>
              {piece.name}
            </Text>
          }
        >
          <Text variant="figure">{value}</Text>
        </SplitRow>
        <SplitRow
          start={
            <Text variant="footnote" color="textSecondary" numberOfLines={isLargeText ? 2 : 1}>
              {facts}
            </Text>
          }
        >
          {paid ? (
            <Text variant="footnote" color="textSecondary">
              {paid}
            </Text>
          ) : null}
        </SplitRow>
        <Stack gap="xs" style={styles.status}>
          <SplitRow
            start={
              isUnidentified && spokenValue === null ? (
                <Badge label={UNIDENTIFIED_LABEL} icon={ScanSearch} tone="accent" />
              ) : (
                status
              )
            }
          >
            {profit ? (
              <Text
                variant="mono"
                color={
                  profitText === MISSING_VALUE
                    ? 'textSecondary'
                    : getProfitColor(profit.differenceCents)
                }
                style={styles.profit}
              >
                {profitText}
              </Text>
            ) : null}
          </SplitRow>
          {isPending ? <Badge label={PENDING_LABEL} icon={CloudUpload} /> : null}
        </Stack>
      </Stack>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, paddingVertical: 11 },
  lines: { gap: 1 },
  profit: { paddingTop: 3 },
  status: { marginTop: SPACING.xs },
});
