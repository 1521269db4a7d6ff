import { Gesture, type PinchGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { Point } from '@/lib/point';
import { applyPinch, type Zoom } from '@/lib/zoom';

import { findLabel } from '../model/operations';
import { MAX_ZOOM_FACTOR } from '../model/zoom';
import type { Editor } from '../useEditor';

/**
 * Two fingers zoom and pan the photo, unless a selected label takes the pinch. This reads the
 * touches, because fingers that move in parallel never activate a pinch.
 */
export function useZoomGesture(
  { edit, settings, projection: { viewCenter } }: Editor,
  zoom: SharedValue<Zoom>,
): PinchGesture {
  const previousTouches = useSharedValue<{ focus: Point; span: number } | null>(null);
  return Gesture.Pinch()
    .enabled(!findLabel(edit, settings.selectedLabelId))
    .onTouchesDown(() => previousTouches.set(null))
    .onTouchesUp(() => previousTouches.set(null))
    .onTouchesMove(({ allTouches: [first, second] }) => {
      if (!first || !second) return;
      const focus = { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
      const span = Math.max(Math.hypot(first.x - second.x, first.y - second.y), 1);
      const previous = previousTouches.get() ?? { focus, span };
      const change = { focus, previousFocus: previous.focus, scaleChange: span / previous.span };
      zoom.set(applyPinch(zoom.get(), viewCenter, change, MAX_ZOOM_FACTOR));
      previousTouches.set({ focus, span });
    });
}
