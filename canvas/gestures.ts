import type { Point } from './types';
import type { Viewport } from './Viewport';

const WHEEL_ZOOM_RATE = 0.002;

/** What one finger does from touching the screen to leaving it. Points are on the screen. */
export interface Drag {
  move?(from: Point, to: Point): void;
  finish?(point: Point): void;
  cancel?(): void;
}

export function measureDistance(a: Point, b: Point): number {
  return Math.hypot(a[0] - b[0], a[1] - b[1]);
}

export function interpolatePoint(a: Point, b: Point, fraction: number): Point {
  return [a[0] + (b[0] - a[0]) * fraction, a[1] + (b[1] - a[1]) * fraction];
}

/** One finger drags with the current tool. Two fingers, or the wheel, pan and zoom. */
export function listenForGestures(
  surface: HTMLElement,
  viewport: Viewport,
  startDrag: (point: Point) => Drag,
): void {
  const pointers = new Map<number, Point>();
  let drag: Drag | null = null;

  surface.addEventListener('pointerdown', ({ pointerId, x, y }) => {
    surface.setPointerCapture(pointerId);
    pointers.set(pointerId, [x, y]);
    viewport.isFollowing = false;
    drag?.cancel?.();
    drag = pointers.size === 1 ? startDrag([x, y]) : null;
  });

  surface.addEventListener('pointermove', ({ pointerId, x, y }) => {
    const from = pointers.get(pointerId);
    if (!from) return;
    const to: Point = [x, y];
    const other = [...pointers.values()].find((point) => point !== from);
    pointers.set(pointerId, to);
    if (!other) return drag?.move?.(from, to);
    const zoomFactor = measureDistance(to, other) / Math.max(measureDistance(from, other), 1);
    viewport.transformView(
      interpolatePoint(from, other, 0.5),
      interpolatePoint(to, other, 0.5),
      zoomFactor,
    );
  });

  for (const type of ['pointerup', 'pointercancel'] as const) {
    surface.addEventListener(type, ({ pointerId, x, y }) => {
      pointers.delete(pointerId);
      if (type === 'pointerup') drag?.finish?.([x, y]);
      else drag?.cancel?.();
      drag = null;
    });
  }

  surface.addEventListener('wheel', ({ x, y, deltaY }) =>
    viewport.transformView([x, y], [x, y], Math.exp(-deltaY * WHEEL_ZOOM_RATE)),
  );
}
