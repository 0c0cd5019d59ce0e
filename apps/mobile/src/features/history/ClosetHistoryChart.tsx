import { historyRangeSchema, type ClosetHistory, type HistoryRange } from '@worthrobe/contract';
import { describeValuedCount } from '@worthrobe/valuation';
import { useMemo, useState, type ReactElement } from 'react';
import { Row, SegmentedControl, Stack, Text } from '../../components';
import { useBreakpoints } from '../../theme';
import { WeakEvidenceBadges } from '../estimates/WeakEvidenceBadges';
import { useSelectedDay } from './chart/use-selected-day';
import { ValueChart } from './chart/ValueChart';
import { createSnapshotPoint } from './chart-points';
import { MovementBreakdown } from './MovementBreakdown';
import { SnapshotReadout } from './SnapshotReadout';
import { selectRangeSnapshots } from './use-closet-history';

export const CLOSET_CHART_HEIGHT = 200;
/** Leaves room for the evidence labels below the chart. */
const SHORT_CHART_HEIGHT = 136;

const RANGE_NAMES: Record<HistoryRange, string> = {
  '1M': '1M, one month',
  '6M': '6M, six months',
  '1Y': '1Y, one year',
  All: 'All time',
};
const RANGE_OPTIONS = historyRangeSchema.options.map((range) => ({
  value: range,
  label: range,
  accessibilityLabel: RANGE_NAMES[range],
}));

interface ClosetHistoryChartProps {
  closetName: string;
  /** Has at least one snapshot. */
  history: ClosetHistory;
}

export function ClosetHistoryChart({ closetName, history }: ClosetHistoryChartProps): ReactElement {
  const chartHeight = useBreakpoints().isShort ? SHORT_CHART_HEIGHT : CLOSET_CHART_HEIGHT;
  const [range, setRange] = useState<HistoryRange>('6M');
  const snapshots = useMemo(() => selectRangeSnapshots(history, range), [history, range]);
  const points = useMemo(() => snapshots.map(createSnapshotPoint), [snapshots]);
  const selection = useSelectedDay(points);
  const snapshot = snapshots[selection.selectedIndex] ?? history.snapshots.at(-1);
  const { movement } = history.ranges[range];

  function changeRange(nextRange: HistoryRange): void {
    selection.onSelect(null);
    setRange(nextRange);
  }

  return (
    <>
      {snapshot ? <SnapshotReadout closetName={closetName} snapshot={snapshot} /> : null}
      {points.some((point) => point.estimateCents !== null) ? (
        <ValueChart points={points} height={chartHeight} {...selection} />
      ) : (
        <Stack align="center" justify="center" style={{ minHeight: chartHeight }}>
          <Text color="textSecondary" align="center">
            Nothing was valued in this period.
          </Text>
        </Stack>
      )}
      <Stack gap="sm">
        <SegmentedControl
          label="Period"
          options={RANGE_OPTIONS}
          value={range}
          onChange={changeRange}
        />
        {snapshot ? (
          <>
            <Row gap="sm" justify="space-between" wrap>
              <Text variant="footnote" color="textSecondary">
                {describeValuedCount(snapshot)}
              </Text>
              <Text variant="footnote" color="textSecondary">
                Dashed: paid
              </Text>
            </Row>
            <WeakEvidenceBadges counts={snapshot} />
          </>
        ) : null}
      </Stack>
      {movement ? <MovementBreakdown movement={movement} /> : null}
      <Text variant="footnote" color="textSecondary">
        {history.snapshots.length === 1
          ? 'This is your first snapshot. One is added each day, so the line starts with the next.'
          : 'A snapshot is taken once a day. Changes since then appear in the next one.'}
      </Text>
    </>
  );
}
