import { applyFilter, buildFilterQuery, DEFAULT_FILTER } from './assetFilter';

const attributes = [
  { id: 'priority', name: 'Priority', type: 'choice', choices: ['Low', 'Medium', 'High'] },
  { id: 'depth', name: 'Depth', type: 'number', choices: [] },
];

const assets = [
  {
    title: 'Mast',
    kind: 'video',
    lat: null,
    capturedAt: new Date(2027, 0, 10).toISOString(),
    tags: { priority: 'Low', depth: '10' },
  },
  {
    title: 'Gate',
    kind: 'photo',
    lat: null,
    capturedAt: new Date(2027, 0, 8).toISOString(),
    tags: {},
  },
  {
    title: 'Pier',
    kind: 'photo',
    lat: 1,
    capturedAt: new Date(2027, 0, 9, 23, 59).toISOString(),
    tags: { priority: 'High', depth: '9' },
  },
];

it.each([
  [{ tags: { priority: 'High' } }, ['Pier']],
  [{ kinds: ['video'] }, ['Mast']],
  [{ isLocated: false }, ['Mast', 'Gate']],
  [{ from: '2027-01-09', to: '2027-01-09' }, ['Pier']],
  [{ sortKey: 'depth', isDescending: false }, ['Pier', 'Mast', 'Gate']],
  [{ sortKey: 'priority', isDescending: true }, ['Pier', 'Mast', 'Gate']],
  [{ sortKey: 'title', isDescending: false }, ['Gate', 'Mast', 'Pier']],
])('lists for %j the assets %j', (changes, expected) => {
  const listed = applyFilter(assets, { ...DEFAULT_FILTER, ...changes }, attributes);

  expect(listed.map(({ title }) => title)).toEqual(expected);
});

it('omits a deleted attribute from the request', () => {
  const filter = {
    ...DEFAULT_FILTER,
    tags: { deleted: 'x', priority: 'High' },
    sortKey: 'deleted',
  };

  expect(buildFilterQuery(filter, attributes)).toMatchObject({
    tag: ['Priority=High'],
    sort: '-capturedAt',
  });
});
