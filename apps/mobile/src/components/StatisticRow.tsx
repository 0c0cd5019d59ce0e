import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, SPACING, useBreakpoints, type ColorName } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';

export interface Statistic {
  label: string;
  value: string;
  /** Smaller text beside the value. */
  detail?: string;
  color?: ColorName;
}

/** A child of a DividedCard. Cells wrap onto further lines, so a figure is never truncated. */
export function StatisticRow({ statistics }: { statistics: readonly Statistic[] }): ReactElement {
  const styles = useStyles();
  const { isNarrow } = useBreakpoints();
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value, detail, color }) => (
        <View
          key={label}
          accessible
          aria-label={[`${label}: ${value}`, detail].filter(Boolean).join(', ')}
          style={[styles.cell, isNarrow ? styles.narrowCell : null]}
        >
          <Text variant="caption">{label}</Text>
          <Row gap="xs" align="baseline" wrap>
            <Text variant="subheading" color={color}>
              {value}
            </Text>
            {detail ? (
              <Text variant="mono" color={color ?? 'textSecondary'}>
                {detail}
              </Text>
            ) : null}
          </Row>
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
  narrowCell: { paddingLeft: SPACING.md, paddingRight: SPACING.xs },
}));
