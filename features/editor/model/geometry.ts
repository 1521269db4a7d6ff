import type { Point } from '@/lib/point';

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

/** Maps pixels of the upright, full-size source photo to a view: the screen or the export. */
export interface Projection {
  sourceCenter: Point;
  viewCenter: Point;
  scale: number;
  /** Clockwise, from 0 to 3. */
  quarterTurns: number;
}

export function getCenter({ x, y, width, height }: Rect): Point {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

export function toRect({ width, height }: Size): Rect {
  'worklet';
  return { x: 0, y: 0, width, height };
}

export function rotateSize({ width, height }: Size, quarterTurns: number): Size {
  'worklet';
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** Centres `region` of the source in `view`, as large as it fits inside `margin`. */
export function fitRegion(region: Rect, quarterTurns: number, view: Size, margin = 0): Projection {
  const { width, height } = rotateSize(region, quarterTurns);
  return {
    quarterTurns,
    sourceCenter: getCenter(region),
    viewCenter: getCenter(toRect(view)),
    scale: Math.min((view.width - 2 * margin) / width, (view.height - 2 * margin) / height),
  };
}

export function mapToSource(projection: Projection, viewPoint: Point): Point {
  'worklet';
  const { sourceCenter, viewCenter, scale, quarterTurns } = projection;
  let offset = { x: viewPoint.x - viewCenter.x, y: viewPoint.y - viewCenter.y };
  for (let turn = 0; turn < quarterTurns; turn += 1) offset = { x: offset.y, y: -offset.x };
  return { x: sourceCenter.x + offset.x / scale, y: sourceCenter.y + offset.y / scale };
}
