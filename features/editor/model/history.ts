import type { EditOperation } from './operations';

export const MAX_UNDO_STEPS = 50;

export interface EditHistory {
  applied: EditOperation[];
  /** The next operation to redo comes first. */
  undone: EditOperation[];
  /** How many of the newest `applied` operations can be undone. Older ones stay applied. */
  undoableCount: number;
}

export type HistoryAction = EditOperation | { type: 'undo' } | { type: 'redo' };

export const EMPTY_HISTORY: EditHistory = { applied: [], undone: [], undoableCount: 0 };

export function reduceHistory(history: EditHistory, action: HistoryAction): EditHistory {
  const { applied, undone, undoableCount } = history;
  switch (action.type) {
    case 'undo':
      if (undoableCount === 0) return history;
      return {
        applied: applied.slice(0, -1),
        undone: [...applied.slice(-1), ...undone],
        undoableCount: undoableCount - 1,
      };
    case 'redo':
      if (undone.length === 0) return history;
      return {
        applied: [...applied, ...undone.slice(0, 1)],
        undone: undone.slice(1),
        undoableCount: undoableCount + 1,
      };
    default:
      return {
        applied: [...applied, action],
        undone: [],
        undoableCount: Math.min(undoableCount + 1, MAX_UNDO_STEPS),
      };
  }
}
