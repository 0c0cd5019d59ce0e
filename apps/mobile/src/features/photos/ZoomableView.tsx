import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../../theme';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableViewProps {
  width: number;
  height: number;
  /** A drag pans only while zoomed, so that it otherwise reaches the parent's scroll view. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Zooms on a pinch or a double tap. */
export function ZoomableView(props: ZoomableViewProps): ReactElement {
  const { width, height, isZoomed, onZoomChange, children } = props;
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function clampOffset(x: number, y: number): { x: number; y: number } {
    'worklet';
    const overflow = (scale.get() - 1) / 2;
    return {
      x: clamp(x, -width * overflow, width * overflow),
      y: clamp(y, -height * overflow, height * overflow),
    };
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y } = clampOffset(offset.get().x, offset.get().y);
      offset.set({ x: x + changeX, y: y + changeY });
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(16)
    .onStart(({ x, y }) => {
      const zoomsIn = scale.get() === 1;
      // Keeps the tapped point under the finger.
      const shift = DOUBLE_TAP_SCALE - 1;
      if (zoomsIn) offset.set({ x: (width / 2 - x) * shift, y: (height / 2 - y) * shift });
      scale.set(withTiming(zoomsIn ? DOUBLE_TAP_SCALE : 1, { duration: MOTION_DURATION_MS }));
      scheduleOnRN(onZoomChange, zoomsIn);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get().x, offset.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
