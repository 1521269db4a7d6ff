import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/lib/point';
import { applyPinch, NO_ZOOM, type Zoom } from '@/lib/zoom';

const MAX_ZOOM_FACTOR = 6;
const DOUBLE_TAP_ZOOM_FACTOR = 2.5;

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
  const zoom = useSharedValue(NO_ZOOM);

  function computeZoom(scaleChange: number, focus: Point, previousFocus: Point): Zoom {
    'worklet';
    const viewCenter = { x: width / 2, y: height / 2 };
    const change = { scaleChange, focus, previousFocus };
    return applyPinch(zoom.get(), viewCenter, change, MAX_ZOOM_FACTOR);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focus = { x: focalX, y: focalY };
      zoom.set(computeZoom(scaleChange, focus, focus));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().factor > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ x, y, changeX, changeY }) =>
      zoom.set(computeZoom(1, { x, y }, { x: x - changeX, y: y - changeY })),
    );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const scaleChange = (isZoomed ? 1 : DOUBLE_TAP_ZOOM_FACTOR) / zoom.get().factor;
      zoom.set(withTiming(computeZoom(scaleChange, { x, y }, { x, y })));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const transformStyle = useAnimatedStyle(() => {
    const { factor, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: factor }] };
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
