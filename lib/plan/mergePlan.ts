import type { EventRead, TaskRead } from '@/lib/api';
import type { PendingOperation } from '@/lib/sync/types';

interface RowWrite<Row> {
  type: string;
  state: PendingOperation['state'];
  row: Row;
  changes?: Partial<Row>;
}

function applyWrites<Row extends { id: string }>(
  fetched: Row[],
  writes: RowWrite<NoInfer<Row>>[],
): Row[] {
  const rows = new Map(fetched.map((row) => [row.id, row]));
  for (const { type, state, row, changes } of writes) {
    if (state === 'failed') continue;
    if (type.endsWith('.delete')) rows.delete(row.id);
    else rows.set(row.id, { ...(rows.get(row.id) ?? row), ...changes });
  }
  return [...rows.values()];
}

export function mergeEvents(fetched: EventRead[], pending: PendingOperation[]): EventRead[] {
  return applyWrites(
    fetched,
    pending.flatMap(({ operation, state }) =>
      'event' in operation ? { ...operation, state, row: operation.event } : [],
    ),
  );
}

export function mergeTasks(fetched: TaskRead[], pending: PendingOperation[]): TaskRead[] {
  return applyWrites(
    fetched,
    pending.flatMap(({ operation, state }) =>
      'task' in operation ? { ...operation, state, row: operation.task } : [],
    ),
  );
}

/** Returns the fields that differ, so that a queued edit does not undo a colleague's other edits. */
export function selectChanges<Fields extends object>(
  row: NoInfer<Fields>,
  fields: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const name in fields) {
    if (fields[name] !== row[name]) changes[name] = fields[name];
  }
  return changes;
}
