/** Guides that are on the screen only. `scale` is the number of screen points per source pixel. */
import { BlendMode, ClipOp, type SkCanvas, Skia } from '@shopify/react-native-skia';

import { palette } from '@/constants/theme';

import type { Rect } from '../model/geometry';
import { getLabelBounds, type Label } from '../model/operations';
import { createStrokePaint } from './strokes';

const HANDLE_RADIUS = 7;
const HANDLE_FRACTIONS = [0, 0.5, 1];
const GRID_FRACTIONS = [1 / 3, 2 / 3];
const SELECTION_MARGIN = 5;

function dimOutside(canvas: SkCanvas, rect: Rect): void {
  'worklet';
  canvas.save();
  canvas.clipRect(rect, ClipOp.Difference, false);
  canvas.drawColor(Skia.Color(palette.overlay), BlendMode.SrcATop);
  canvas.restore();
}

export function drawCropOverlay(canvas: SkCanvas, crop: Rect, scale: number): void {
  'worklet';
  const { x, y, width, height } = crop;
  dimOutside(canvas, crop);
  canvas.drawRect(crop, createStrokePaint(palette.white, 2 / scale));
  const gridPaint = createStrokePaint(palette.white, 0.5 / scale);
  for (const fraction of GRID_FRACTIONS) {
    canvas.drawLine(x + width * fraction, y, x + width * fraction, y + height, gridPaint);
    canvas.drawLine(x, y + height * fraction, x + width, y + height * fraction, gridPaint);
  }
  const handlePaint = Skia.Paint();
  handlePaint.setColor(Skia.Color(palette.white));
  for (const column of HANDLE_FRACTIONS) {
    for (const row of HANDLE_FRACTIONS) {
      if (column === 0.5 && row === 0.5) continue;
      canvas.drawCircle(x + width * column, y + height * row, HANDLE_RADIUS / scale, handlePaint);
    }
  }
}

export function drawSelection(canvas: SkCanvas, label: Label, scale: number): void {
  'worklet';
  const { x, y, width, height } = getLabelBounds(label);
  const margin = SELECTION_MARGIN / scale;
  const outline = Skia.XYWHRect(x - margin, y - margin, width + 2 * margin, height + 2 * margin);
  const paint = createStrokePaint(palette.white, 2 / scale);
  canvas.drawRRect(Skia.RRectXY(outline, 2 * margin, 2 * margin), paint);
}
