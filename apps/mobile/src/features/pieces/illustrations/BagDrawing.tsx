import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { HIGHLIGHT, SHADOW, type DrawingColors } from './illustration-palette';

export function BagDrawing({ main, second, trim }: DrawingColors): ReactElement {
  return (
    <>
      <Ellipse cx={100} cy={166} rx={68} ry={5} fill={SHADOW} opacity={0.28} />
      <Path
        d="M72 78C68 22 132 22 128 78"
        fill="none"
        stroke={second}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path
        d="M50 72h100c4 0 6 2 7 6l11 76c1 6-3 10-8 10H40c-5 0-9-4-8-10l11-76c1-4 3-6 7-6z"
        fill={main}
      />
      <Path d="M40 104l60 24 60-24 1 6-61 24-61-24z" fill={SHADOW} opacity={0.16} />
      <Path
        d="M50 72h100c4 0 6 2 7 6l4 26-56 21c-3 1-7 1-10 0l-56-21 4-26c1-4 3-6 7-6z"
        fill={second}
      />
      <Path
        d="M48 79l-3 22 55 20 55-20-3-22M43 118l-5 40h124l-5-40"
        fill="none"
        stroke={HIGHLIGHT}
        strokeOpacity={0.35}
        strokeDasharray="3 3"
      />
      <Rect
        x={90}
        y={113}
        width={20}
        height={18}
        rx={4}
        fill={trim}
        stroke={SHADOW}
        strokeOpacity={0.22}
        strokeWidth={1}
      />
      <Rect x={95} y={120} width={10} height={4} rx={2} fill={SHADOW} opacity={0.3} />
      <G fill="none" stroke={trim} strokeWidth={2.6}>
        <Circle cx={72} cy={72} r={5} />
        <Circle cx={128} cy={72} r={5} />
      </G>
    </>
  );
}
