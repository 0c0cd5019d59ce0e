import { useEffect, type ReactElement } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADII, useTheme } from '../theme';
import { Row, Stack } from './Stack';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width = '100%',
  height = 14,
  radius = RADII.control,
  style,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);

  const shape = { width, height, borderRadius: radius, backgroundColor: colors.surfaceVariant };
  return <Animated.View style={[shape, style, pulseStyle]} />;
}

export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  return (
    <Stack gap="xl" accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md">
          <Skeleton width={68} height={68} />
          <Stack gap="sm" fill>
            <Skeleton width="75%" />
            <Skeleton width="50%" height={12} />
            <Skeleton width="35%" height={18} />
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}
