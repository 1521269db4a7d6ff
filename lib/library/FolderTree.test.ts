import { FolderTree } from './FolderTree';

function buildChain(prefix, length) {
  return Array.from({ length }, (_, depth) => ({
    id: `${prefix}${depth}`,
    parentId: depth === 0 ? null : `${prefix}${depth - 1}`,
    name: prefix,
    storage: 'server',
    assetCount: 2,
  }));
}

const tree = new FolderTree([...buildChain('deep', 6), ...buildChain('pair', 2)]);

it('counts the assets of a whole subtree', () => {
  expect(tree.countAssets(tree.findFolder('deep3'))).toBe(6);
});

it('orders numbers in names by value', () => {
  const bins = new FolderTree([
    ...buildChain('Turbine 10', 1),
    ...buildChain('Turbine 9', 1),
  ]).listBins('server');

  expect(bins.map(({ name }) => name)).toEqual(['Turbine 9', 'Turbine 10']);
});

it('lists a folder with an invisible parent as a bin', () => {
  const [, child] = buildChain('pair', 2);

  expect(new FolderTree([child]).listBins('server')).toEqual([child]);
});

it.each([
  ['deep3', null],
  ['deep4', 'folder_depth_exceeded'],
  ['pair1', 'folder_cycle'],
])('answers a move of two levels under %s with %s', (parentId, expected) => {
  expect(tree.findMoveError(tree.findFolder('pair0'), parentId)).toBe(expected);
});
