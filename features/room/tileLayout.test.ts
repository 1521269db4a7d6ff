import { layoutTiles } from './tileLayout';

const VIEWPORT = { width: 296, height: 340 };
const TILE_COUNTS = Array.from({ length: 16 }, (_, index) => index + 1);

function areOverlapping(a, b) {
  return (
    a.left < b.left + b.width &&
    b.left < a.left + a.width &&
    a.top < b.top + b.height &&
    b.top < a.top + a.height
  );
}

describe.each([false, true])('with isFirstEnlarged %s', (isFirstEnlarged) => {
  it.each(TILE_COUNTS)('fits %i pressable tiles without overlap', (tileCount) => {
    const frames = layoutTiles(tileCount, VIEWPORT, isFirstEnlarged);

    expect(frames).toHaveLength(tileCount);
    for (const frame of frames) {
      expect(frames.filter((other) => areOverlapping(frame, other))).toEqual([frame]);
      expect(frame.left + frame.width).toBeLessThanOrEqual(VIEWPORT.width);
      expect(frame.height).toBeGreaterThanOrEqual(44);
    }
  });
});
