import {
  BlendMode,
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkPaint,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';

import type { Stroke } from '../model/operations';

/** A null `color` erases. */
export function createStrokePaint(color: string | null, width: number): SkPaint {
  'worklet';
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setStrokeWidth(width);
  if (color === null) paint.setBlendMode(BlendMode.Clear);
  else paint.setColor(Skia.Color(color));
  return paint;
}

/** Smooths the stroke with quadratic curves through the midpoints of its segments. */
export function drawStroke(canvas: SkCanvas, { points, color, width }: Stroke): void {
  'worklet';
  const builder = Skia.PathBuilder.Make();
  points.forEach((point, index) => {
    const next = points[index + 1] ?? point;
    if (index === 0) builder.moveTo(point.x, point.y);
    builder.quadTo(point.x, point.y, (point.x + next.x) / 2, (point.y + next.y) / 2);
  });
  canvas.drawPath(builder.detach(), createStrokePaint(color, width));
}
