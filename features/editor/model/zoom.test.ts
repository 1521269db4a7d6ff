import { applyPinch, NO_ZOOM } from '@/lib/zoom';

import { fitRegion, mapToSource } from './geometry';
import { applyZoom, MAX_ZOOM_FACTOR } from './zoom';

it.each([0, 1, 2, 3])('keeps the pinched point under the fingers at %i quarter turns', (turns) => {
  const region = { x: 100, y: 0, width: 800, height: 800 };
  const projection = fitRegion(region, turns, { width: 400, height: 400 });
  const change = { previousFocus: { x: 100, y: 150 }, focus: { x: 120, y: 160 }, scaleChange: 4 };

  const zoom = applyPinch(NO_ZOOM, projection.viewCenter, change, MAX_ZOOM_FACTOR);

  expect(mapToSource(applyZoom(projection, zoom), change.focus)).toEqual(
    mapToSource(projection, change.previousFocus),
  );
});
