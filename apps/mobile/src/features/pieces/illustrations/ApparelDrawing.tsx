import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { SHADOW, type DrawingColors } from './illustration-palette';

export function ApparelDrawing({ main, second, trim }: DrawingColors): ReactElement {
  return (
    <>
      <Ellipse cx={100} cy={172} rx={58} ry={5} fill={SHADOW} opacity={0.28} />
      <Path
        d="M60 48C44 54 38 68 34 88l-10 58 22 4 16-62zM140 48c16 6 22 20 26 40l10 58-22 4-16-62z"
        fill={second}
      />
      <Path d="M24 144l23 4-2 12-22-4zM176 144l-23 4 2 12 22-4z" fill={trim} />
      <Path d="M82 38h36l24 11c-4 26 2 66 0 105H58c-2-39 4-79 0-105z" fill={main} />
      <Path d="M84 32h32l5 9-21 19-21-19z" fill={trim} />
      <Path d="M88 37h24l-12 14z" fill={SHADOW} opacity={0.45} />
      <Rect x={59} y={152} width={82} height={14} rx={3} fill={trim} />
      <Path d="M60 157h80M60 161h80" stroke={second} strokeWidth={1.3} />
      <Path d="M100 60v106" stroke={SHADOW} strokeOpacity={0.22} strokeWidth={1} />
      <Path d="M76 116l-7 22M124 116l7 22" stroke={second} strokeWidth={4} strokeLinecap="round" />
      {[72, 90, 108, 126, 144].map((cy) => (
        <Circle key={cy} cx={104} cy={cy} r={2.4} fill={second} />
      ))}
    </>
  );
}
