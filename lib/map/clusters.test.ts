import { isColocated, mergeOverlappingClusters, toSingleAssetClusters } from './clusters';

function clusterLongitudes(longitudes: number[], lngDelta: number) {
  const assets = longitudes.map((lng, index) => ({ id: String(index), lat: 10, lng }));
  const region = { lat: 10, lng: longitudes[0], latDelta: lngDelta, lngDelta };
  return mergeOverlappingClusters(toSingleAssetClusters(assets), region, 400);
}

it.each([
  { lngDelta: 100, expectedCounts: [3] },
  { lngDelta: 10, expectedCounts: [2, 1] },
  { lngDelta: 1, expectedCounts: [1, 1, 1] },
])(
  'merges the markers that overlap in a viewport of $lngDelta°',
  ({ lngDelta, expectedCounts }) => {
    expect(clusterLongitudes([1, 2, 6], lngDelta).map(({ count }) => count)).toEqual(
      expectedCounts,
    );
  },
);

it('merges markers across the antimeridian', () => {
  expect(clusterLongitudes([179.9, -179.9], 10)).toMatchObject([
    { count: 2, bounds: { west: 179.9, east: -179.9 } },
  ]);
});

it.each([
  { longitudes: [5, 5], expected: true },
  { longitudes: [5, 5.01], expected: false },
])('treats $longitudes as colocated: $expected', ({ longitudes, expected }) => {
  expect(isColocated(clusterLongitudes(longitudes, 10)[0])).toBe(expected);
});
