import { useId, type ReactElement } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../../../theme';
import type { ChartGeometry } from './chart-geometry';

const MARKER_RADIUS = 4;

interface ChartLinesProps {
  geometry: ChartGeometry;
  markedIndex: number;
}

/** The estimate's line and area, the dashed price paid and one marker. Render it inside an Svg. */
export function ChartLines({ geometry, markedIndex }: ChartLinesProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const { x: markerX, y: markerY = null } = geometry.positions[markedIndex] ?? {};

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.34} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={geometry.areaPath} fill={`url(#${gradientId})`} />
      <Path d={geometry.paidPath} fill="none" stroke={colors.textSecondary} strokeDasharray="3 4" />
      <Path
        d={geometry.estimatePath}
        fill="none"
        stroke={colors.accentText}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {geometry.isolatedPositions.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={2.5} fill={colors.accentText} />
      ))}
      {markerY === null ? null : (
        <Circle cx={markerX} cy={markerY} r={MARKER_RADIUS} fill={colors.accentText} />
      )}
    </>
  );
}
