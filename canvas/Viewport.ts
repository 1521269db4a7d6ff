import type Konva from 'konva';
import type { IRect } from 'konva/lib/types';

import type { Point } from './types';

const MIN_SCALE = 0.02;
const MAX_SCALE = 8;
const MAX_FITTED_SCALE = 0.6;
const FIT_MARGIN = 16;
/** What every participant sees of an empty canvas. */
const INITIAL_AREA = { x: 0, y: 0, width: 800, height: 1000 };

function clampScale(scale: number, maxScale: number): number {
  return Math.min(Math.max(scale, MIN_SCALE), maxScale);
}

/** Maps between the screen and the canvas, whose coordinates all participants share. */
export class Viewport {
  /** True until the participant touches the canvas: the view then follows what others draw. */
  isFollowing = true;

  constructor(private readonly stage: Konva.Stage) {}

  get scale(): number {
    return this.stage.scaleX();
  }

  toCanvasPoint([x, y]: Point): Point {
    const roundCoordinate = (value: number): number => Math.round((value / this.scale) * 100) / 100;
    return [roundCoordinate(x - this.stage.x()), roundCoordinate(y - this.stage.y())];
  }

  toScreenPoint([x, y]: Point): Point {
    return [x * this.scale + this.stage.x(), y * this.scale + this.stage.y()];
  }

  /** Moves what is at the screen point `from` to `to`, and zooms around it. */
  transformView(from: Point, to: Point, zoomFactor = 1): void {
    this.isFollowing = false;
    this.placePoint(this.toCanvasPoint(from), to, clampScale(this.scale * zoomFactor, MAX_SCALE));
  }

  fitArea(area: IRect | null): void {
    const { x, y, width, height } = area ?? INITIAL_AREA;
    const screen = this.stage.size();
    const scale = Math.min(
      (screen.width - 2 * FIT_MARGIN) / width,
      (screen.height - 2 * FIT_MARGIN) / height,
    );
    this.placePoint(
      [x + width / 2, y + height / 2],
      [screen.width / 2, screen.height / 2],
      clampScale(scale, MAX_FITTED_SCALE),
    );
  }

  private placePoint([x, y]: Point, [screenX, screenY]: Point, scale: number): void {
    this.stage
      .scale({ x: scale, y: scale })
      .position({ x: screenX - x * scale, y: screenY - y * scale });
  }
}
