import { randomUUID } from 'expo-crypto';

import { isRejection } from '@/lib/api/errors';
import { getErrorCode } from '@/lib/errors';
import type { Transaction } from '@/lib/storage/UserDataStore';

import type { Operation } from './operations';
import type { OutboxEntry } from './types';

const RETRY_DELAYS_MS = [5000, 30_000, 120_000];

export const UNATTEMPTED = { failureCount: 0, retryAt: 0, errorCode: null };

/** Adds `operation` to the outbox, atomically with the transaction's other writes. */
export function enqueueOperation(transaction: Transaction, operation: Operation): void {
  transaction.putRow('outbox', { id: randomUUID(), operation, ...UNATTEMPTED });
}

/** Returns one entry per item as users count them: each `asset.create` has an `upload.send`. */
export function selectUnsentItems(entries: Iterable<OutboxEntry>): OutboxEntry[] {
  return [...entries].filter(({ operation }) => operation.type !== 'asset.create');
}

/** Schedules the entry's next retry, or marks it as failed. */
export function recordFailure(transaction: Transaction, entryId: string, error: unknown): void {
  const failureCount = transaction.data.outbox.get(entryId)?.failureCount ?? 0;
  const errorCode = getErrorCode(error);
  // A chunk that was damaged in transit is refused, but sending it again can succeed.
  const isPermanent = isRejection(error) && errorCode !== 'checksum_mismatch';
  const delayMs = isPermanent ? undefined : RETRY_DELAYS_MS[failureCount];
  const changes: Partial<OutboxEntry> =
    delayMs === undefined
      ? { errorCode }
      : { failureCount: failureCount + 1, retryAt: Date.now() + delayMs };
  transaction.updateRow('outbox', entryId, changes);
}
