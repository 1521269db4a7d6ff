import { ImageFormat, Skia } from '@shopify/react-native-skia';

import { AppError } from '@/lib/errors';

import { fitRegion } from '../model/geometry';
import { type Edit, getOutputSize } from '../model/operations';
import { applyProjection, drawEdit, type RenderResources } from './renderer';

const JPEG_QUALITY = 95;

/** Returns a JPEG with one pixel for each source pixel of the crop. */
export function exportEdit(edit: Edit, resources: RenderResources): Uint8Array {
  const size = getOutputSize(edit);
  // A raster surface: 48 megapixels can exceed the GPU's texture limit.
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) throw new AppError('photo_too_large');
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    applyProjection(canvas, fitRegion(edit.crop, edit.quarterTurns, size));
    drawEdit(canvas, edit, resources);
    const snapshot = surface.makeImageSnapshot();
    const bytes = snapshot.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
    snapshot.dispose();
    return bytes;
  } finally {
    surface.dispose();
  }
}
