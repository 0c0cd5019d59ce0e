import type { Source } from '@worthrobe/contract';
import { formatCount, formatMoney, selectBasisSources } from '@worthrobe/valuation';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Text } from '../../components';
import { createStyles, RADII, SPACING } from '../../theme';

const AXIS_Y = 23;
const LABEL_FLIP_PERCENT = 70;

interface PriceRangeChartProps {
  estimate: Record<'valueCents' | 'lowCents' | 'highCents', number>;
  sources: readonly Source[];
  paidCents: number | null;
}

/** Plots the price paid, each counted price, the range and the median on one axis. */
export function PriceRangeChart({
  estimate,
  sources,
  paidCents,
}: PriceRangeChartProps): ReactElement {
  const styles = useStyles();
  const { valueCents, lowCents, highCents } = estimate;
  const prices = selectBasisSources(sources)?.sources ?? [];
  const evidenceCents = [valueCents, lowCents, highCents].concat(
    prices.map((source) => source.priceUsdCents),
  );
  const minCents = Math.min(...evidenceCents, paidCents ?? valueCents);
  const spanCents = Math.max(...evidenceCents, paidCents ?? valueCents) - minCents;
  const toPercent = (cents: number): number =>
    spanCents === 0 ? 50 : ((cents - minCents) / spanCents) * 100;
  const getOffset = (cents: number): { left: `${number}%` } => ({ left: `${toPercent(cents)}%` });

  const description = [
    `Price chart of ${formatCount(prices.length, 'price')}`,
    `from ${formatMoney(Math.min(...evidenceCents))} to ${formatMoney(Math.max(...evidenceCents))}`,
    `median ${formatMoney(valueCents)}`,
    ...(paidCents === null ? [] : [`paid ${formatMoney(paidCents)}`]),
  ].join(', ');

  return (
    <View accessible role="img" aria-label={description}>
      <View style={styles.axis} />
      <View style={styles.plot}>
        <View
          style={[styles.range, getOffset(lowCents), { right: `${100 - toPercent(highCents)}%` }]}
        />
        {prices.map((source) => (
          <View
            key={source.id}
            style={[
              styles.price,
              source.priceConfirmed ? null : styles.unconfirmedPrice,
              getOffset(source.priceUsdCents),
            ]}
          />
        ))}
        <View style={[styles.median, getOffset(valueCents)]} />
        {paidCents === null ? null : (
          <>
            <View style={[styles.paidTick, getOffset(paidCents)]} />
            <Text
              variant="small"
              color="textSecondary"
              maxFontSizeMultiplier={1.2}
              style={[
                styles.paidLabel,
                toPercent(paidCents) > LABEL_FLIP_PERCENT
                  ? { right: `${100 - toPercent(paidCents)}%` }
                  : getOffset(paidCents),
              ]}
            >
              Paid
            </Text>
          </>
        )}
      </View>
    </View>
  );
}

function centerOnAxis(width: number, height: number): ViewStyle {
  return {
    position: 'absolute',
    top: AXIS_Y - height / 2,
    width,
    height,
    marginLeft: -width / 2,
    borderRadius: RADII.pill,
  };
}

const useStyles = createStyles(({ colors }) => ({
  axis: {
    position: 'absolute',
    top: AXIS_Y - 1,
    right: 0,
    left: 0,
    height: 2,
    backgroundColor: colors.border,
  },
  plot: { height: AXIS_Y + 11, marginHorizontal: SPACING.md },
  range: {
    position: 'absolute',
    top: AXIS_Y - 8,
    height: 16,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentGlow,
  },
  price: { ...centerOnAxis(8, 8), backgroundColor: colors.accentText },
  unconfirmedPrice: {
    borderWidth: 1.5,
    borderColor: colors.warning,
    backgroundColor: colors.surface,
  },
  median: {
    ...centerOnAxis(15, 15),
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accentText,
  },
  paidTick: { ...centerOnAxis(2, 18), backgroundColor: colors.textSecondary },
  paidLabel: { position: 'absolute', top: 0, paddingHorizontal: 6 },
}));
