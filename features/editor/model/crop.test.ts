import fc from 'fast-check';

import { dragCrop, findCropHandle, fitAspectRatio, MIN_CROP_SIZE } from './crop';
import { toRect } from './geometry';

const BOUNDS = { width: 400, height: 300 };
const CROP = { x: 100, y: 100, width: 160, height: 90 };

it('keeps any series of drags inside the photo, in whole pixels, and at least 16×16', () => {
  const side = fc.constantFrom(-1, 0, 1);
  const distance = fc.double({ min: -600, max: 600, noNaN: true });
  const drag = fc.record({
    handle: fc.record({ x: side, y: side }),
    translation: fc.record({ x: distance, y: distance }),
    isAspectLocked: fc.boolean(),
  });

  fc.assert(
    fc.property(fc.array(drag), (drags) => {
      const crop = drags.reduce((rect, next) => dragCrop(rect, next, BOUNDS), toRect(BOUNDS));

      expect(Object.values(crop).every(Number.isInteger)).toBe(true);
      expect(Math.min(crop.width, crop.height)).toBeGreaterThanOrEqual(MIN_CROP_SIZE);
      expect(Math.min(crop.x, crop.y)).toBeGreaterThanOrEqual(0);
      expect(crop.x + crop.width).toBeLessThanOrEqual(BOUNDS.width);
      expect(crop.y + crop.height).toBeLessThanOrEqual(BOUNDS.height);
    }),
    { seed: 1 },
  );
});

it('stops a corner 16 pixels from the opposite one', () => {
  const drag = { handle: { x: -1, y: -1 }, translation: { x: 999, y: 999 }, isAspectLocked: false };

  expect(dragCrop(CROP, drag, BOUNDS)).toEqual({ x: 244, y: 174, width: 16, height: 16 });
});

it('keeps a locked aspect ratio at the edge of the photo', () => {
  const drag = { handle: { x: 1, y: 1 }, translation: { x: 0, y: 999 }, isAspectLocked: true };

  expect(dragCrop(CROP, drag, BOUNDS)).toEqual({ x: 100, y: 100, width: 300, height: 169 });
});

it('fits a preset around the centre of the crop', () => {
  expect(fitAspectRatio(CROP, 1, BOUNDS)).toEqual({ x: 30, y: 0, width: 300, height: 300 });
});

it.each([
  [
    { x: 95, y: 105 },
    { x: -1, y: -1 },
  ],
  [
    { x: 180, y: 195 },
    { x: 0, y: 1 },
  ],
  [
    { x: 180, y: 145 },
    { x: 0, y: 0 },
  ],
  [{ x: 50, y: 145 }, null],
])('finds the handle at %j', (point, expected) => {
  expect(findCropHandle(CROP, point, 20)).toEqual(expected);
});
