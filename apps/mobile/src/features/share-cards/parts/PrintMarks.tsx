import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { useInk } from './Surface';

const BAR_COUNT = 36;

export function Rule({
  thickness = 1,
  isStrong = false,
}: {
  thickness?: number;
  isStrong?: boolean;
}): ReactElement {
  const ink = useInk();
  return <View style={{ height: thickness, backgroundColor: isStrong ? ink.text : ink.line }} />;
}

/** An SVG line, because iOS cannot dash one side of a border. */
export function DashedRule(): ReactElement {
  return (
    <View style={styles.dashedRule}>
      <Svg width="100%" height={2}>
        <Line x1={0} y1={1} x2="100%" y2={1} stroke={useInk().soft} strokeDasharray="4 3" />
      </Svg>
    </View>
  );
}

/** Decoration that encodes nothing; `seed` only varies the pattern. */
export function Barcode({
  seed,
  width,
  height,
}: {
  seed: string;
  width: number;
  height: number;
}): ReactElement {
  let path = '';
  let offset = 0;
  for (let index = 0; index < BAR_COUNT; index++) {
    const pattern = seed.charCodeAt(index % seed.length) + index * index;
    const barWidth = 1 + (pattern % 3);
    path += `M${offset} 0h${barWidth}v1h-${barWidth}z`;
    offset += barWidth + 1 + ((pattern >> 2) % 2);
  }
  return (
    <Svg width={width} height={height} viewBox={`0 0 ${offset - 1} 1`} preserveAspectRatio="none">
      <Path d={path} fill={useInk().text} />
    </Svg>
  );
}

const styles = StyleSheet.create({ dashedRule: { height: 2 } });
