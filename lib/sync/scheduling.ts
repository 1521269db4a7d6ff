import { describeOperation } from './operations';
import type { Lane, OutboxEntry } from './types';

/** Returns, for each lane, the entry that it sends next at time `now`. */
export function selectNextEntries(entries: OutboxEntry[], now: number): Map<Lane, OutboxEntry> {
  const queuedSubjectIds = new Set(
    entries.map((entry) => describeOperation(entry.operation).subjectId),
  );
  const earlierSubjectIds = new Set<string>();
  const nextEntries = new Map<Lane, OutboxEntry>();

  for (const entry of entries) {
    const { subjectId, dependencyIds = [], lane = 'writes' } = describeOperation(entry.operation);
    // An upload makes its asset visible, so it also waits for later writes such as a move.
    const blockingIds = lane === 'writes' ? earlierSubjectIds : queuedSubjectIds;
    const isBlocked =
      earlierSubjectIds.has(subjectId) || dependencyIds.some((id) => id && blockingIds.has(id));
    earlierSubjectIds.add(subjectId);
    if (isBlocked || entry.errorCode || nextEntries.has(lane)) continue;
    // A write in backoff holds its lane, which keeps writes in order. An upload yields its lane.
    if (lane === 'writes' || entry.retryAt <= now) nextEntries.set(lane, entry);
  }
  return new Map([...nextEntries].filter(([, entry]) => entry.retryAt <= now));
}

/** Returns the entries that write `subjectId` or depend on it, directly or through others. */
export function selectDependentEntries(
  entries: Iterable<OutboxEntry>,
  subjectId: string,
): OutboxEntry[] {
  const subjectIds = new Set([subjectId]);
  const dependents: OutboxEntry[] = [];
  for (const entry of entries) {
    const description = describeOperation(entry.operation);
    const relatedIds = [description.subjectId, ...(description.dependencyIds ?? [])];
    if (relatedIds.some((id) => id && subjectIds.has(id))) {
      subjectIds.add(description.subjectId);
      dependents.push(entry);
    }
  }
  return dependents;
}
