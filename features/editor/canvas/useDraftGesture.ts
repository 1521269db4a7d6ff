import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/lib/point';
import type { Zoom } from '@/lib/zoom';

import { mapToSource } from '../model/geometry';
import type { EditOperation } from '../model/operations';
import { applyZoom } from '../model/zoom';
import type { Editor } from '../useEditor';

/** A one-finger drag, in source pixels. */
export interface Drag {
  start: Point;
  translation: Point;
  points: Point[];
  /** The length of one screen point. */
  pointSize: number;
}

interface DraftGestureOptions<Operation> {
  /** A worklet. It returns null while the drag changes nothing. */
  buildOperation(drag: Drag): Operation | null;
  onFinish(operation: Operation): void;
}

/** Turns a drag into one operation on the UI thread. A second finger cancels it. */
export function useDraftGesture<Operation extends EditOperation>(
  { projection, draft, isTouching }: Editor,
  zoom: SharedValue<Zoom>,
  { buildOperation, onFinish }: DraftGestureOptions<Operation>,
): PanGesture {
  const activeDrag = useSharedValue<Drag | null>(null);

  function extendDrag(touch: Point): void {
    'worklet';
    const view = applyZoom(projection, zoom.get());
    const point = mapToSource(view, touch);
    const { start, points } = activeDrag.get() ?? { start: point, points: [] };
    const translation = { x: point.x - start.x, y: point.y - start.y };
    const drag = { start, translation, points: [...points, point], pointSize: 1 / view.scale };
    activeDrag.set(drag);
    draft.set(buildOperation(drag));
  }

  return Gesture.Pan()
    .minDistance(0)
    .onBegin((touch) => {
      isTouching.set(true);
      extendDrag(touch);
    })
    .onTouchesDown(({ numberOfTouches }) => {
      if (numberOfTouches === 1) return;
      activeDrag.set(null);
      draft.set(null);
    })
    .onUpdate((touch) => {
      if (activeDrag.get()) extendDrag(touch);
    })
    .onFinalize(() => {
      const drag = activeDrag.get();
      const operation = drag && buildOperation(drag);
      activeDrag.set(null);
      isTouching.set(false);
      if (operation) scheduleOnRN(onFinish, operation);
    });
}
