import {
  describeValuedCount,
  formatMoney,
  MISSING_VALUE,
  type ListTotals,
} from '@worthrobe/valuation';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CardSection,
  DividedCard,
  Icon,
  Row,
  Stack,
  StatisticRow,
  Text,
  Touchable,
  type Statistic,
} from '../../components';
import { getMaxFontScale, SPACING, type ColorName } from '../../theme';
import { WeakEvidenceBadges } from '../estimates/WeakEvidenceBadges';

interface SummaryCardProps {
  caption: string;
  /** Null when no piece counts toward it. */
  figure: string | null;
  figureColor?: ColorName;
  /** Says how many pieces the figure covers. */
  coverage: string;
  onPress?: () => void;
  chart?: ReactNode;
  statistics?: Statistic[];
  evidence?: Pick<ListTotals, 'limitedCount' | 'unconfirmedCount'>;
  note: string;
}

type EstimateTotals = Pick<
  ListTotals,
  'totalEstimateCents' | 'valuedCount' | 'pieceCount' | 'limitedCount' | 'unconfirmedCount'
>;

export function getEstimateSummaryProps(
  totals: EstimateTotals,
): Pick<SummaryCardProps, 'figure' | 'coverage' | 'evidence'> {
  return {
    figure: totals.valuedCount > 0 ? formatMoney(totals.totalEstimateCents) : null,
    coverage: describeValuedCount(totals),
    evidence: totals,
  };
}

export function SummaryCard({
  caption,
  figure,
  figureColor,
  coverage,
  onPress,
  chart,
  statistics,
  evidence,
  note,
}: SummaryCardProps): ReactElement {
  const [dollars, cents] = (figure ?? MISSING_VALUE).split('.');
  const headline = (
    <>
      <Stack style={styles.figures}>
        <Text variant="caption">{caption}</Text>
        <Text variant="display" color={figure === null ? 'textSecondary' : figureColor}>
          {dollars}
          {cents ? (
            <Text
              variant="heading"
              maxFontSizeMultiplier={getMaxFontScale('display')}
              color={figureColor ?? 'textSecondary'}
            >
              .{cents}
            </Text>
          ) : null}
        </Text>
        <Row>
          <Text variant="footnote" color="textSecondary" style={styles.figures}>
            {coverage}
          </Text>
          {onPress ? <Icon icon={ChevronRight} size={15} color="textSecondary" /> : null}
        </Row>
      </Stack>
      <View style={styles.chart}>{chart}</View>
    </>
  );

  return (
    <DividedCard>
      {onPress ? (
        <Touchable
          aria-label={[caption, figure, coverage].filter(Boolean).join(', ')}
          accessibilityHint="Opens the pieces that need attention"
          onPress={onPress}
          style={styles.headline}
        >
          {headline}
        </Touchable>
      ) : (
        <View style={styles.headline}>{headline}</View>
      )}
      {statistics ? <StatisticRow statistics={statistics} /> : null}
      <CardSection style={styles.footer}>
        {evidence ? <WeakEvidenceBadges counts={evidence} /> : null}
        <Text variant="footnote" color="textSecondary">
          {note}
        </Text>
      </CardSection>
    </DividedCard>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  // Beside a long figure, the chart loses its oldest part.
  chart: { flex: 1, alignItems: 'flex-end', overflow: 'hidden' },
  figures: { flexShrink: 1 },
  footer: { gap: 6, paddingVertical: 9 },
});
