import { useRef, useState, type ReactNode } from 'react';
import {
  Animated,
  StyleSheet,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
} from 'react-native';

const MAX_SCALE = 6;
// Without `touchAction`, a browser would zoom the whole page as well.
const gestureAreaStyle = { overflow: 'hidden', touchAction: 'pan-x' } as const;

interface Pinch {
  distance: number;
  /** The point between the fingers, from the centre of the window. */
  x: number;
  y: number;
}

/** Enlarges its content around two fingers for as long as they stay down. */
export function PinchZoom({ children }: { children: ReactNode }): ReactNode {
  const { width, height } = useWindowDimensions();
  const [scale] = useState(() => new Animated.Value(1));
  const [offset] = useState(() => new Animated.ValueXY());
  const initialPinch = useRef<Pinch | null>(null);

  function readPinch({ nativeEvent: { touches } }: GestureResponderEvent): Pinch | null {
    const [first, second] = touches;
    if (!first || !second) return null;
    return {
      distance: Math.max(1, Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY)),
      x: (first.pageX + second.pageX - width) / 2,
      y: (first.pageY + second.pageY - height) / 2,
    };
  }

  function followPinch(event: GestureResponderEvent): void {
    const pinch = readPinch(event);
    if (!pinch) return;
    initialPinch.current ??= pinch;
    const { distance, x, y } = initialPinch.current;
    const factor = Math.min(Math.max(pinch.distance / distance, 1), MAX_SCALE);
    scale.setValue(factor);
    offset.setValue({ x: pinch.x - x * factor, y: pinch.y - y * factor });
  }

  function resetZoom(): void {
    initialPinch.current = null;
    const config = { duration: 150, useNativeDriver: false };
    Animated.timing(scale, { ...config, toValue: 1 }).start();
    Animated.timing(offset, { ...config, toValue: { x: 0, y: 0 } }).start();
  }

  const isPinch = (event: GestureResponderEvent): boolean => readPinch(event) !== null;
  return (
    <View
      onStartShouldSetResponder={isPinch}
      onMoveShouldSetResponder={isPinch}
      // Returning true keeps Android's scroll view from taking over the gesture.
      onResponderGrant={() => true}
      onResponderTerminationRequest={() => false}
      onResponderMove={followPinch}
      onResponderRelease={resetZoom}
      onResponderTerminate={resetZoom}
      style={[StyleSheet.absoluteFill, gestureAreaStyle]}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { transform: [...offset.getTranslateTransform(), { scale }] },
        ]}
      >
        {children}
      </Animated.View>
    </View>
  );
}
