import { useMemo, type ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Row, Text } from '../../../components';
import { SPACING, useBreakpoints, useTheme } from '../../../theme';
import { findNearestIndex, type ChartPoint } from './chart-geometry';
import { computeChartLayout } from './chart-layout';
import { describeChartPoint } from './chart-summary';
import { ChartLines } from './ChartLines';

/** Axis labels have a fixed space. The readout above the chart follows the font scale in full. */
const MAX_LABEL_FONT_SCALE = 1.15;
/** The advance width of the 12-point monospaced font. */
const LABEL_CHARACTER_WIDTH = 7.2;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ValueChartProps {
  /** Not empty, and sorted by date. */
  points: readonly ChartPoint[];
  height: number;
  selectedIndex: number;
  /** Null when the touch became a scroll. */
  onSelect: (date: string | null) => void;
}

/** Estimate and price paid over time. Touch it, or swipe with a screen reader, to select a day. */
export function ValueChart({
  points,
  height,
  selectedIndex,
  onSelect,
}: ValueChartProps): ReactElement {
  const { colors } = useTheme();
  const { contentWidth: width } = useBreakpoints();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_FONT_SCALE);
  const { plotArea, geometry, valueTicks, dateLabels, summary } = useMemo(
    () =>
      computeChartLayout(points, {
        width,
        height,
        labelCharacterWidth: LABEL_CHARACTER_WIDTH * fontScale,
      }),
    [points, width, height, fontScale],
  );
  const selectedPoint = points[selectedIndex];
  const cursorX =
    selectedIndex < points.length - 1 ? geometry.positions[selectedIndex]?.x : undefined;

  function selectIndex(index: number): void {
    const point = points[index];
    if (point !== undefined) onSelect(point.date);
  }
  const selectTouchedDay = (event: GestureResponderEvent): void =>
    selectIndex(findNearestIndex(geometry.positions, event.nativeEvent.locationX));
  const selectAdjacentDay = (event: AccessibilityActionEvent): void =>
    selectIndex(selectedIndex + (event.nativeEvent.actionName === 'increment' ? 1 : -1));

  const renderLabel = (label: string): ReactElement => (
    <Text
      key={label}
      variant="mono"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
    >
      {label}
    </Text>
  );

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={summary}
      aria-valuetext={selectedPoint ? describeChartPoint(selectedPoint) : undefined}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={selectAdjacentDay}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedDay}
      onResponderMove={selectTouchedDay}
      onResponderTerminate={() => onSelect(null)}
      style={styles.chart}
    >
      <Svg width={width} height={height}>
        {valueTicks.map(({ y }) => (
          <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
        ))}
        {cursorX === undefined ? null : (
          <Line
            x1={cursorX}
            x2={cursorX}
            y1={plotArea.top}
            y2={plotArea.bottom}
            stroke={colors.borderStrong}
          />
        )}
        <ChartLines geometry={geometry} markedIndex={selectedIndex} />
      </Svg>
      {valueTicks.map(({ y, label }) => (
        <View key={y} style={[styles.valueLabel, { top: y - plotArea.top }]}>
          {renderLabel(label)}
        </View>
      ))}
      <Row
        justify={dateLabels.length === 1 ? 'center' : 'space-between'}
        style={{ paddingLeft: plotArea.left }}
      >
        {dateLabels.map(renderLabel)}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // Only the chart itself is a touch target, so that `locationX` is relative to it.
  chart: { gap: SPACING.xs, pointerEvents: 'box-only' },
  valueLabel: { position: 'absolute', left: 0 },
});
