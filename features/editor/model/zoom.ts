import { clamp } from 'react-native-reanimated';

import type { Point, Projection } from './geometry';

const MAX_ZOOM_FACTOR = 12;

/** `x` and `y` shift the magnified photo from the centre of the view. */
export interface Zoom extends Point {
  factor: number;
}

export const NO_ZOOM: Zoom = { factor: 1, x: 0, y: 0 };

interface PinchChange {
  previousFocus: Point;
  focus: Point;
  scaleChange: number;
}

/** Keeps the point of the photo that was under the fingers under them. */
export function applyPinch(zoom: Zoom, viewCenter: Point, change: PinchChange): Zoom {
  'worklet';
  const factor = clamp(zoom.factor * change.scaleChange, 1, MAX_ZOOM_FACTOR);
  const computeShift = (axis: keyof Point): number => {
    const focusOffset = change.previousFocus[axis] - viewCenter[axis] - zoom[axis];
    const shift = change.focus[axis] - viewCenter[axis] - (focusOffset * factor) / zoom.factor;
    const maxShift = viewCenter[axis] * (factor - 1);
    return clamp(shift, -maxShift, maxShift);
  };
  return { factor, x: computeShift('x'), y: computeShift('y') };
}

export function applyZoom(projection: Projection, { factor, x, y }: Zoom): Projection {
  'worklet';
  const { scale, viewCenter } = projection;
  return {
    ...projection,
    scale: scale * factor,
    viewCenter: { x: viewCenter.x + x, y: viewCenter.y + y },
  };
}
