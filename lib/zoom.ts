import { clamp } from 'react-native-reanimated';

import type { Point } from './point';

/** `x` and `y` shift the magnified content from the centre of the view. */
export type Zoom = Record<'factor' | keyof Point, number>;

export const NO_ZOOM: Zoom = { factor: 1, x: 0, y: 0 };

interface PinchChange {
  previousFocus: Point;
  focus: Point;
  scaleChange: number;
}

/** Keeps the point of the content that was under the fingers under them. */
export function applyPinch(
  zoom: Zoom,
  viewCenter: Point,
  change: PinchChange,
  maxFactor: number,
): Zoom {
  'worklet';
  const factor = clamp(zoom.factor * change.scaleChange, 1, maxFactor);
  const computeShift = (axis: keyof Point): number => {
    const focusOffset = change.previousFocus[axis] - viewCenter[axis] - zoom[axis];
    const shift = change.focus[axis] - viewCenter[axis] - (focusOffset * factor) / zoom.factor;
    const maxShift = viewCenter[axis] * (factor - 1);
    return clamp(shift, -maxShift, maxShift);
  };
  return { factor, x: computeShift('x'), y: computeShift('y') };
}
