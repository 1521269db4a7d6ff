import { Gesture, type PinchGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { findLabel } from '../model/operations';
import { applyPinch, type Zoom } from '../model/zoom';
import type { Editor } from '../useEditor';

/** Two fingers zoom and pan the photo, unless a selected label takes the pinch. */
export function useZoomGesture(
  { edit, settings, projection: { viewCenter } }: Editor,
  zoom: SharedValue<Zoom>,
): PinchGesture {
  const previousFocus = useSharedValue({ x: 0, y: 0 });
  return Gesture.Pinch()
    .enabled(!findLabel(edit, settings.selectedLabelId))
    .onStart(({ focalX, focalY }) => previousFocus.set({ x: focalX, y: focalY }))
    .onChange(({ focalX, focalY, scaleChange, numberOfPointers }) => {
      // When one finger lifts, the focus jumps to the other.
      if (numberOfPointers < 2) return;
      const focus = { x: focalX, y: focalY };
      const change = { focus, scaleChange, previousFocus: previousFocus.get() };
      zoom.set(applyPinch(zoom.get(), viewCenter, change));
      previousFocus.set(focus);
    });
}
