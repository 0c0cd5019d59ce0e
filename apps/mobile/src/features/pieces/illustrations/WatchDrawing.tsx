import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { IVORY, SHADOW, type DrawingColors } from './illustration-palette';

const HOUR_ANGLES = Array.from({ length: 12 }, (_, hour) => hour * 30);

export function WatchDrawing({ main, second, trim }: DrawingColors): ReactElement {
  return (
    <>
      <Path d="M80 14h40l6 50H74zM74 136h52l-6 50H80z" fill={second} />
      <Path
        d="M92 14l-1 48M108 14l1 48M91 138l1 48M109 138l-1 48M79 26h42M77 38h46M76 50h48M76 150h48M77 162h46M79 174h42"
        stroke={SHADOW}
        strokeOpacity={0.22}
        strokeWidth={1}
        fill="none"
      />
      <Rect
        x={146}
        y={92}
        width={11}
        height={16}
        rx={3}
        fill={second}
        stroke={SHADOW}
        strokeOpacity={0.22}
        strokeWidth={1}
      />
      <Circle cx={100} cy={102} r={50} fill={SHADOW} opacity={0.25} />
      <Circle cx={100} cy={100} r={50} fill={second} />
      <Circle cx={100} cy={100} r={46} fill={trim} />
      <Circle cx={100} cy={100} r={38} fill={second} />
      <Circle cx={100} cy={100} r={36} fill={main} />
      {HOUR_ANGLES.map((angle) => (
        <G key={angle} transform={`rotate(${angle} 100 100)`} fill={IVORY}>
          {angle % 90 === 0 ? (
            <Rect x={98.2} y={67} width={3.6} height={9} rx={1} />
          ) : (
            <Rect x={99} y={67} width={2} height={6} rx={1} />
          )}
          <Rect x={99.4} y={56} width={1.2} height={4} opacity={0.8} />
        </G>
      ))}
      <Path
        d="M100 100L84 89M100 100l23-17"
        stroke={IVORY}
        strokeWidth={3.4}
        strokeLinecap="round"
      />
      <Path d="M102 93l-10 35" stroke={IVORY} strokeWidth={1} />
      <Circle cx={100} cy={100} r={3.4} fill={second} />
    </>
  );
}
