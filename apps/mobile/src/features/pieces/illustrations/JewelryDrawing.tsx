import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';
import { HIGHLIGHT, SHADOW, type DrawingColors } from './illustration-palette';

export function JewelryDrawing({ main, second, trim }: DrawingColors): ReactElement {
  return (
    <>
      <Ellipse cx={100} cy={170} rx={42} ry={5} fill={SHADOW} opacity={0.28} />
      <Circle cx={100} cy={122} r={41} fill="none" stroke={second} strokeWidth={11} />
      <Circle
        cx={100}
        cy={122}
        r={36.5}
        fill="none"
        stroke={SHADOW}
        strokeOpacity={0.2}
        strokeWidth={2}
      />
      <Path
        d="M62 104a42 42 0 0 0 6 45"
        fill="none"
        stroke={HIGHLIGHT}
        strokeOpacity={0.55}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
      <Path d="M80 66h40l-8 20H88z" fill={trim} />
      <Path d="M82 32h36l15 18-33 33-33-33z" fill={main} />
      <Path d="M82 32l6 18 12-18 12 18 6-18 15 18H67z" fill={HIGHLIGHT} opacity={0.3} />
      <Path d="M88 50h24l-12 33z" fill={HIGHLIGHT} opacity={0.22} />
      <Path d="M112 50h21l-33 33z" fill={SHADOW} opacity={0.18} />
    </>
  );
}
