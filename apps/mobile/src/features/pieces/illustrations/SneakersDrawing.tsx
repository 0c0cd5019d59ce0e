import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { IVORY, SHADOW, type DrawingColors } from './illustration-palette';

export function SneakersDrawing({ main, second, trim }: DrawingColors): ReactElement {
  return (
    <>
      <Ellipse cx={102} cy={151} rx={80} ry={5} fill={SHADOW} opacity={0.28} />
      <Path
        d="M25 132C21 112 24 92 27 62c0-5 4-7 8-5 10 5 22 4 33-3l6-6c3-3 8-1 9 3 5 22 24 40 52 52 14 5 32 6 41 13 5 4 6 10 5 16z"
        fill={second}
      />
      <Path
        d="M27 62c0-5 4-7 8-5 10 5 22 4 33-3l7 22c-14 9-32 11-50 7z"
        fill={trim}
        stroke={SHADOW}
        strokeOpacity={0.22}
        strokeWidth={1}
      />
      <Path
        d="M24 100c16-1 30 10 36 32H25c-2-11-2-21-1-32z"
        fill={main}
        stroke={SHADOW}
        strokeOpacity={0.22}
        strokeWidth={1}
      />
      <Path
        d="M68 54l10-3c6 24 25 43 53 54l-9 27h-17l6-20C90 101 74 81 68 54z"
        fill={main}
        stroke={SHADOW}
        strokeOpacity={0.22}
        strokeWidth={1}
      />
      <Path
        d="M125 122c18 3 38 2 52-5 4 4 5 9 4 15h-59z"
        fill={main}
        stroke={SHADOW}
        strokeOpacity={0.22}
        strokeWidth={1}
      />
      <G stroke={trim} strokeWidth={3.2} strokeLinecap="round">
        <Path d="M79 66l9-5M85 77l10-6M93 87l9-7M102 95l8-8M112 102l7-8M122 107l6-8" />
      </G>
      <G fill={SHADOW} opacity={0.25}>
        <Circle cx={142} cy={112} r={1} />
        <Circle cx={149} cy={113} r={1} />
        <Circle cx={156} cy={114} r={1} />
        <Circle cx={139} cy={117} r={1} />
        <Circle cx={146} cy={118} r={1} />
        <Circle cx={153} cy={119} r={1} />
        <Circle cx={163} cy={116} r={1} />
      </G>
      <Path
        d="M52 92c9 11 16 24 19 39M62 89c9 12 17 26 20 42"
        fill="none"
        stroke={SHADOW}
        strokeOpacity={0.2}
        strokeDasharray="2.5 2.5"
      />
      <Path d="M22 140h161v2c0 4-4 7-9 7H29c-4 0-7-3-7-7z" fill={main} />
      <Path d="M24 130h156c3 0 4 3 4 6s-1 7-3 7H23c-2 0-2-3-2-6s0-7 3-7z" fill={IVORY} />
      <Path d="M27 134h151" stroke={SHADOW} strokeOpacity={0.2} strokeDasharray="3 2.5" />
    </>
  );
}
