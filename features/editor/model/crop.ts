import { clamp } from 'react-native-reanimated';

import type { Point } from '@/lib/point';

import { getCenter, type Rect, type Size } from './geometry';

export const MIN_CROP_SIZE = 16;

/** On one axis: the low edge, neither edge, or the high edge. */
type Side = -1 | 0 | 1;

/** A corner or an edge. With neither side, it is the whole rectangle. */
interface CropHandle {
  x: Side;
  y: Side;
}

/** Returns the nearest rectangle of whole pixels that is inside `bounds` and large enough. */
function constrainCrop(rect: Rect, bounds: Size): Rect {
  'worklet';
  const width = Math.min(Math.max(Math.round(rect.width), MIN_CROP_SIZE), bounds.width);
  const height = Math.min(Math.max(Math.round(rect.height), MIN_CROP_SIZE), bounds.height);
  return {
    x: clamp(Math.round(rect.x), 0, bounds.width - width),
    y: clamp(Math.round(rect.y), 0, bounds.height - height),
    width,
    height,
  };
}

/** Returns the largest crop of `aspectRatio`, as near to the centre of `crop` as `bounds` allow. */
export function fitAspectRatio(crop: Rect, aspectRatio: number, bounds: Size): Rect {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  const height = width / aspectRatio;
  const { x, y } = getCenter(crop);
  return constrainCrop({ x: x - width / 2, y: y - height / 2, width, height }, bounds);
}

function findSide(offset: number, length: number, tolerance: number): Side {
  'worklet';
  // The middle third of a small crop still moves it.
  const innerTolerance = Math.min(tolerance, length / 3);
  if (offset <= innerTolerance) return -1;
  return offset >= length - innerTolerance ? 1 : 0;
}

export function findCropHandle(crop: Rect, point: Point, tolerance: number): CropHandle | null {
  'worklet';
  const x = point.x - crop.x;
  const y = point.y - crop.y;
  if (Math.max(-x, -y, x - crop.width, y - crop.height) > tolerance) return null;
  return { x: findSide(x, crop.width, tolerance), y: findSide(y, crop.height, tolerance) };
}

/** The edge opposite `side` stays where it is. Without a side, the centre does. */
function getMaxLength(start: number, length: number, side: Side, limit: number): number {
  'worklet';
  if (side === 0) return length + 2 * Math.min(start, limit - start - length);
  return side === 1 ? limit - start : start + length;
}

interface CropDrag {
  handle: CropHandle;
  translation: Point;
  isAspectLocked: boolean;
}

export function dragCrop(crop: Rect, drag: CropDrag, bounds: Size): Rect {
  'worklet';
  const { handle, translation, isAspectLocked } = drag;
  if (handle.x === 0 && handle.y === 0) {
    return constrainCrop({ ...crop, x: crop.x + translation.x, y: crop.y + translation.y }, bounds);
  }
  const maxWidth = getMaxLength(crop.x, crop.width, handle.x, bounds.width);
  const maxHeight = getMaxLength(crop.y, crop.height, handle.y, bounds.height);
  let width = clamp(crop.width + handle.x * translation.x, MIN_CROP_SIZE, maxWidth);
  let height = clamp(crop.height + handle.y * translation.y, MIN_CROP_SIZE, maxHeight);
  if (isAspectLocked) {
    const factor = clamp(
      Math.max(handle.x === 0 ? 0 : width / crop.width, handle.y === 0 ? 0 : height / crop.height),
      MIN_CROP_SIZE / Math.min(crop.width, crop.height),
      Math.min(maxWidth / crop.width, maxHeight / crop.height),
    );
    width = crop.width * factor;
    height = crop.height * factor;
  }
  const x = crop.x + ((crop.width - width) * (1 - handle.x)) / 2;
  const y = crop.y + ((crop.height - height) * (1 - handle.y)) / 2;
  return constrainCrop({ x, y, width, height }, bounds);
}
