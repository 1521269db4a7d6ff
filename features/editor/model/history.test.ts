import { EMPTY_HISTORY, MAX_UNDO_STEPS, reduceHistory } from './history';

const UNDO = { type: 'undo' };
const REDO = { type: 'redo' };

function buildOperations(count) {
  return Array.from({ length: count }, (_, value) => ({ type: 'adjust', name: 'contrast', value }));
}

function applyActions(...actions) {
  return actions.flat().reduce(reduceHistory, EMPTY_HISTORY);
}

it('undoes 50 steps and keeps older ones applied', () => {
  const operations = buildOperations(MAX_UNDO_STEPS + 10);

  const history = applyActions(operations, Array(100).fill(UNDO));

  expect(history.applied).toEqual(operations.slice(0, 10));
});

it('redoes every undone step in order', () => {
  const operations = buildOperations(MAX_UNDO_STEPS + 10);

  const history = applyActions(operations, Array(100).fill(UNDO), Array(100).fill(REDO));

  expect(history).toEqual(applyActions(operations));
});

it('drops the undone steps on a new operation', () => {
  const [first, second, third] = buildOperations(3);

  expect(applyActions(first, second, UNDO, third, REDO).applied).toEqual([first, third]);
});
