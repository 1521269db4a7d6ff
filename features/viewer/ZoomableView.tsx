import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableViewProps {
  /** Panning is enabled only while zoomed, which leaves swipes to the parent list. */
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
}

/** Full-screen content with pinch, double-tap and pan. */
export function ZoomableView({
  isZoomed,
  onZoomChange,
  children,
}: PropsWithChildren<ZoomableViewProps>): ReactNode {
  const { width, height } = useWindowDimensions();
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  function constrainView(
    scale: number,
    x: number,
    y: number,
  ): { scale: number; x: number; y: number } {
    'worklet';
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Keeps the content under the focal point where it is. */
  function zoomAround(
    targetScale: number,
    focalX: number,
    focalY: number,
  ): ReturnType<typeof constrainView> {
    'worklet';
    const { scale, x, y } = view.get();
    const nextScale = clamp(targetScale, 1, MAX_SCALE);
    const growth = nextScale / scale - 1;
    return constrainView(
      nextScale,
      x - (focalX - width / 2 - x) * growth,
      y - (focalY - height / 2 - y) * growth,
    );
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) =>
      view.set(zoomAround(view.get().scale * scaleChange, focalX, focalY)),
    )
    .onEnd(() => scheduleOnRN(onZoomChange, view.get().scale > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = view.get();
      view.set(constrainView(scale, x + changeX, y + changeY));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      view.set(withTiming(zoomAround(isZoomed ? 1 : DOUBLE_TAP_SCALE, x, y)));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction="pan-x">
      <Animated.View style={styles.frame}>
        <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>{children}</Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
