import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, SPACING, useBreakpoints, type ColorName } from '../theme';
import { Text } from './Text';

export interface Statistic {
  label: string;
  value: string;
  /** Smaller text beside the value. */
  detail?: string;
  color?: ColorName;
}

/** The average width of a character of a figure, with its share of the cell's padding. */
const CHARACTER_WIDTH = 13;

/** A child of a DividedCard. Cells wrap onto further lines, so a figure is never truncated. */
export function StatisticRow({ statistics }: { statistics: readonly Statistic[] }): ReactElement {
  const styles = useStyles();
  const { isNarrow, contentWidth } = useBreakpoints();
  const { length } = statistics.map(({ value, detail = '' }) => value + detail).join('');
  const isCompact = length * CHARACTER_WIDTH > contentWidth;
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value, detail, color }) => (
        <View
          key={label}
          accessible
          aria-label={[`${label}: ${value}`, detail].filter(Boolean).join(', ')}
          style={[
            styles.cell,
            isNarrow ? styles.narrowCell : null,
            isCompact ? styles.compactCell : null,
          ]}
        >
          <Text variant="caption">{label}</Text>
          <View style={isCompact ? null : styles.inlineFigures}>
            <Text variant={isCompact ? 'figure' : 'subheading'} color={color}>
              {value}
            </Text>
            {detail ? (
              <Text variant="mono" color={color ?? 'textSecondary'}>
                {detail}
              </Text>
            ) : null}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The row's color shows through the gaps as dividers.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 1, backgroundColor: colors.border },
  cell: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: 2,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: 10,
    backgroundColor: colors.surface,
  },
  compactCell: { paddingRight: SPACING.xs },
  inlineFigures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
  narrowCell: { paddingLeft: SPACING.md, paddingRight: SPACING.xs },
}));
