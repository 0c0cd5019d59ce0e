import type { ReactElement } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';
import { SHADOW, type DrawingColors } from './illustration-palette';

export function BoxDrawing({ main, second, trim }: DrawingColors): ReactElement {
  return (
    <>
      <Ellipse cx={100} cy={158} rx={66} ry={5} fill={SHADOW} opacity={0.28} />
      <Rect x={40} y={82} width={120} height={74} rx={5} fill={main} />
      <Path d="M40 88h120v8H40z" fill={SHADOW} opacity={0.2} />
      <Rect x={33} y={60} width={134} height={30} rx={5} fill={second} />
      <Rect x={78} y={110} width={44} height={26} rx={3} fill={trim} />
      <Path
        d="M85 119h30M85 127h18"
        stroke={SHADOW}
        strokeOpacity={0.35}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </>
  );
}
