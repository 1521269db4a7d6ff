/** The one renderer of the screen and the export. */
import {
  BlendMode,
  ClipOp,
  createPicture,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkPicture,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import { palette } from '@/constants/theme';

import { type Projection, toRect } from '../model/geometry';
import type { Annotation, Edit } from '../model/operations';
import { buildColorMatrix } from './colorMatrix';
import { drawLabel } from './labels';
import { drawStroke } from './strokes';

/** Skia skips a picture whose bounds are off the canvas, and labels extend to negative positions. */
const PICTURE_BOUNDS = { x: -1e6, y: -1e6, width: 2e6, height: 2e6 };

export interface RenderResources {
  /** The photo at any resolution. */
  image: SkImage;
  picturesById: Record<string, SkPicture>;
}

const pictureCache = new WeakMap<Annotation, SkPicture>();

function recordAnnotation(annotation: Annotation, fonts: SkTypefaceFontProvider): SkPicture {
  const picture =
    pictureCache.get(annotation) ??
    createPicture((canvas) => {
      if (annotation.type === 'stroke') drawStroke(canvas, annotation);
      else drawLabel(canvas, annotation, fonts);
    }, PICTURE_BOUNDS);
  pictureCache.set(annotation, picture);
  return picture;
}

/** Records each annotation once, so that a frame rebuilds only the stroke in progress. */
export function prepareResources(
  annotations: Annotation[],
  image: SkImage,
  fonts: SkTypefaceFontProvider,
): RenderResources {
  const entries = annotations.map((item) => [item.id, recordAnnotation(item, fonts)] as const);
  return { image, picturesById: Object.fromEntries(entries) };
}

export function applyProjection(canvas: SkCanvas, projection: Projection): void {
  'worklet';
  const { sourceCenter, viewCenter, scale, quarterTurns } = projection;
  canvas.translate(viewCenter.x, viewCenter.y);
  canvas.rotate(quarterTurns * 90, 0, 0);
  canvas.scale(scale, scale);
  canvas.translate(-sourceCenter.x, -sourceCenter.y);
}

function drawAnnotation(canvas: SkCanvas, annotation: Annotation, picture?: SkPicture): void {
  'worklet';
  canvas.save();
  if (annotation.type === 'label') {
    canvas.translate(annotation.center.x, annotation.center.y);
    canvas.rotate(annotation.quarterTurns * -90, 0, 0);
    canvas.scale(annotation.scale, annotation.scale);
  }
  if (picture) canvas.drawPicture(picture);
  else if (annotation.type === 'stroke') drawStroke(canvas, annotation);
  canvas.restore();
}

function drawPhotoBehind(canvas: SkCanvas, edit: Edit, image: SkImage): void {
  'worklet';
  const paint = Skia.Paint();
  paint.setBlendMode(BlendMode.DstOver);
  // A softened edge would let the white background show.
  paint.setAntiAlias(false);
  if (Object.values(edit.adjustments).some((value) => value !== 0)) {
    paint.setColorFilter(Skia.ColorFilter.MakeMatrix(buildColorMatrix(edit.adjustments)));
  }
  const imageRect = toRect({ width: image.width(), height: image.height() });
  const sourceRect = toRect(edit.sourceSize);
  canvas.drawImageRectOptions(
    image,
    imageRect,
    sourceRect,
    FilterMode.Linear,
    MipmapMode.None,
    paint,
  );
  // JPEG has no transparency.
  canvas.drawColor(Skia.Color(palette.white), BlendMode.DstOver);
}

/**
 * Draws in source pixels on a transparent canvas. The photo goes behind the finished annotations,
 * so the eraser cannot reach it and no full-size layer is allocated.
 */
export function drawEdit(canvas: SkCanvas, edit: Edit, resources: RenderResources): void {
  'worklet';
  canvas.save();
  canvas.clipRect(edit.crop, ClipOp.Intersect, false);
  for (const annotation of edit.annotations) {
    drawAnnotation(canvas, annotation, resources.picturesById[annotation.id]);
  }
  drawPhotoBehind(canvas, edit, resources.image);
  canvas.restore();
}
