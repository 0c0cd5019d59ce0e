import type { ReactElement } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';
import { HIGHLIGHT, SHADOW, type DrawingColors } from './illustration-palette';

export function AccessoryDrawing({ main, second, trim }: DrawingColors): ReactElement {
  return (
    <>
      <Ellipse cx={100} cy={142} rx={70} ry={5} fill={SHADOW} opacity={0.28} />
      <Path
        d="M24 88l24-26c4-4 10-3 13 2M176 88l-24-26c-4-4-10-3-13 2"
        fill="none"
        stroke={second}
        strokeWidth={5}
        strokeLinecap="round"
        opacity={0.7}
      />
      <Path
        d="M18 86c22-7 50-7 72-1 7 2 13 2 20 0 22-6 50-6 72 1v10l-5 3c-1 24-12 33-32 33-22 0-32-14-36-29-4-6-14-6-18 0-4 15-14 29-36 29-20 0-31-9-32-33l-5-3z"
        fill={second}
      />
      <Path
        d="M31 94c12-6 38-6 52 0 1 18-10 31-28 31-17 0-25-9-24-31zM169 94c-12-6-38-6-52 0-1 18 10 31 28 31 17 0 25-9 24-31z"
        fill={main}
      />
      <Path
        d="M42 116l16-21M128 114l15-19"
        stroke={HIGHLIGHT}
        strokeOpacity={0.25}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <G fill={trim}>
        <Rect x={21} y={88} width={7} height={3} rx={1.5} />
        <Rect x={172} y={88} width={7} height={3} rx={1.5} />
      </G>
    </>
  );
}
