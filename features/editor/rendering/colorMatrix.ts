import { type Adjustments, MAX_ADJUSTMENT } from '../model/operations';

const REC_709_LUMA = [0.2126, 0.7152, 0.0722];
const MAX_BRIGHTNESS_OFFSET = 0.4;
const MAX_CONTRAST_GAIN = 2.5;

/** Returns Skia's 4×5 row-major matrix, in which channels and offsets range from 0 to 1. */
export function buildColorMatrix({ brightness, contrast, saturation }: Adjustments): number[] {
  'worklet';
  const chromaGain = 1 + saturation / MAX_ADJUSTMENT;
  const gain = MAX_CONTRAST_GAIN ** (contrast / MAX_ADJUSTMENT);
  // Contrast pivots on mid-grey.
  const offset = (1 - gain) / 2 + (brightness / MAX_ADJUSTMENT) * MAX_BRIGHTNESS_OFFSET;
  const colorRows = REC_709_LUMA.flatMap((_, row) => [
    ...REC_709_LUMA.map(
      (luma, column) => gain * (luma * (1 - chromaGain) + (row === column ? chromaGain : 0)),
    ),
    0,
    offset,
  ]);
  return [...colorRows, 0, 0, 0, 1, 0];
}
