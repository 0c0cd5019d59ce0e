import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useBreakpoints } from '../../theme';
import { computeChartGeometry, computeValueDomain } from './chart/chart-geometry';
import { PLOT_INSET } from './chart/chart-layout';
import { summarizeChart } from './chart/chart-summary';
import { ChartLines } from './chart/ChartLines';
import { createSnapshotPoint } from './chart-points';
import { selectRangeSnapshots, useClosetHistory } from './use-closet-history';

const HEIGHT = 56;

/** The last six months of the total estimate. Renders nothing without a line or room for it. */
export function ClosetSparkline({ closetId }: { closetId: string }): ReactElement | null {
  const { data: history } = useClosetHistory(closetId);
  const { isNarrow, isLargeText } = useBreakpoints();
  const width = isNarrow ? 84 : 116;

  const chart = useMemo(() => {
    const snapshots = history ? selectRangeSnapshots(history, '6M') : [];
    const points = snapshots.map((snapshot) => ({
      ...createSnapshotPoint(snapshot),
      paidCents: null,
    }));
    const plotArea = { left: 1, right: width - PLOT_INSET, top: PLOT_INSET, bottom: HEIGHT - 1 };
    const geometry = computeChartGeometry(points, computeValueDomain(points), plotArea);
    return { geometry, summary: summarizeChart(points), lastIndex: points.length - 1 };
  }, [history, width]);

  if (isLargeText || chart.geometry.estimatePath === '') return null;
  return (
    <View accessible role="img" aria-label={chart.summary}>
      <Svg width={width} height={HEIGHT}>
        <ChartLines geometry={chart.geometry} markedIndex={chart.lastIndex} />
      </Svg>
    </View>
  );
}
