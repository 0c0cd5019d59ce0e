import { useMemo, useState } from 'react';
import { Animated, PanResponder, type GestureResponderHandlers } from 'react-native';
import { MOTION_DURATION_MS } from '../theme';

const CLOSE_DISTANCE = 60;
/** Points per millisecond. */
const CLOSE_VELOCITY = 0.6;

interface DragToClose {
  dragHandlers: GestureResponderHandlers;
  dragOffset: Animated.Value;
}

/** For a sheet's header only: the modal's own swipe gesture blocks the scrolling of its content. */
export function useDragToClose(close: () => void): DragToClose {
  const [dragOffset] = useState(() => new Animated.Value(0));
  const dragHandlers = useMemo(() => {
    const resetOffset = (): void =>
      Animated.timing(dragOffset, {
        toValue: 0,
        duration: MOTION_DURATION_MS,
        useNativeDriver: false,
      }).start();
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, { dy }) => dragOffset.setValue(Math.max(dy, 0)),
      onPanResponderRelease: (_event, { dy, vy }) =>
        dy > CLOSE_DISTANCE || vy > CLOSE_VELOCITY ? close() : resetOffset(),
      onPanResponderTerminate: resetOffset,
    }).panHandlers;
  }, [close, dragOffset]);
  return { dragHandlers, dragOffset };
}
