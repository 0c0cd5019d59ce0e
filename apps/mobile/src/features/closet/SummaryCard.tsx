import {
  MISSING_VALUE,
  UNCONFIRMED_PRICE_LABEL,
  CONFIDENCE_LABELS,
  type ListTotals,
} from '@worthrobe/valuation';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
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
import { SPACING, type ColorName } from '../../theme';
import { CONFIDENCE_ICONS } from '../estimates/EvidenceBadges';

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

export function SummaryCard({
  caption,
  figure,
  figureColor,
  coverage,
  onPress,
  chart,
  statistics,
  evidence: { limitedCount, unconfirmedCount } = { limitedCount: 0, unconfirmedCount: 0 },
  note,
}: SummaryCardProps): ReactElement {
  const headline = (
    <>
      <Stack style={styles.figures}>
        <Text variant="caption">{caption}</Text>
        <Text variant="display" color={figure === null ? 'textSecondary' : figureColor}>
          {figure ?? MISSING_VALUE}
        </Text>
        <Row>
          <Text variant="footnote" color="textSecondary" style={styles.figures}>
            {coverage}
          </Text>
          {onPress ? <Icon icon={ChevronRight} size={15} color="textSecondary" /> : null}
        </Row>
      </Stack>
      {chart}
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
        {limitedCount + unconfirmedCount > 0 ? (
          <Row gap="xs" wrap>
            {limitedCount > 0 ? (
              <Badge
                label={`${CONFIDENCE_LABELS.limited}: ${limitedCount}`}
                tone="warning"
                icon={CONFIDENCE_ICONS.limited}
              />
            ) : null}
            {unconfirmedCount > 0 ? (
              <Badge
                label={`${UNCONFIRMED_PRICE_LABEL}: ${unconfirmedCount}`}
                tone="warning"
                isDashed
              />
            ) : null}
          </Row>
        ) : null}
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
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  figures: { flexShrink: 1 },
  footer: { gap: 6, paddingVertical: 9 },
});
