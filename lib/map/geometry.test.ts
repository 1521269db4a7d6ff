import fc from 'fast-check';

import {
  computeBounds,
  containsLocation,
  fitLocations,
  getQueryBounds,
  measureDistanceM,
  wrapLongitude,
} from './geometry';

const FIJI = [
  { lat: -17, lng: 179 },
  { lat: -16, lng: -178 },
];

it('takes the short way across the antimeridian', () => {
  expect(computeBounds(FIJI)).toEqual({ west: 179, south: -17, east: -178, north: -16 });
});

it('centres a region across the antimeridian', () => {
  expect(fitLocations(FIJI)).toMatchObject({ lat: -16.5, lng: -179.5, lngDelta: 4.5 });
});

it('excludes the far side of the globe from bounds across the antimeridian', () => {
  expect(containsLocation(computeBounds(FIJI), { lat: -16.5, lng: 0 })).toBe(false);
});

it('queries bounds that contain every visible location', () => {
  const generateDecimal = (min, max) =>
    fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
  const regions = fc.record({
    lat: generateDecimal(-60, 60),
    lng: generateDecimal(-180, 180),
    latDelta: generateDecimal(0.001, 50),
    lngDelta: generateDecimal(0.001, 360),
  });

  fc.assert(
    fc.property(regions, generateDecimal(-0.499, 0.499), (region, offset) => {
      const location = {
        lat: region.lat + offset * region.latDelta,
        lng: wrapLongitude(region.lng + offset * region.lngDelta),
      };

      expect(containsLocation(getQueryBounds(region), location)).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('measures one degree on the equator across the antimeridian', () => {
  expect(measureDistanceM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111_195, 0);
});
