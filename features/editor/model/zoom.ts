import type { Zoom } from '@/lib/zoom';

import type { Projection } from './geometry';

export const MAX_ZOOM_FACTOR = 12;

export function applyZoom(projection: Projection, { factor, x, y }: Zoom): Projection {
  'worklet';
  const { scale, viewCenter } = projection;
  return {
    ...projection,
    scale: scale * factor,
    viewCenter: { x: viewCenter.x + x, y: viewCenter.y + y },
  };
}
