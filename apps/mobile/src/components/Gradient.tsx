import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface GradientProps {
  /** Spread evenly from top to bottom. */
  stops: readonly { color: string; opacity?: number }[];
  isDiagonal?: boolean;
  /** By default the gradient fills its parent. */
  style?: StyleProp<ViewStyle>;
}

export function Gradient({
  stops,
  isDiagonal = false,
  style = StyleSheet.absoluteFill,
}: GradientProps): ReactElement {
  const gradientId = useId();
  return (
    <View style={[styles.layer, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={isDiagonal ? 0.5 : 0} y2={1}>
            {stops.map(({ color, opacity = 1 }, index) => (
              <Stop
                key={index}
                offset={index / (stops.length - 1)}
                stopColor={color}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
