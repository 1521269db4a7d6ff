import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { PendingOperation } from '@/lib/sync/types';

import { useWorkspace } from './context';
import { useUserData } from './storeHooks';

/** A response can be older than its arrival time by the duration of its request. */
const FETCH_DURATION_MARGIN_MS = 1000;

/** Returns, in order, the operations that data fetched at `dataUpdatedAt` may not reflect. */
export function usePendingOperations(dataUpdatedAt: number): PendingOperation[] {
  const sentEntries = useStore(useWorkspace().outbox.sentEntries);
  const queuedEntries = useUserData((data) => data.outbox);

  return useMemo(() => {
    const sent = sentEntries
      .filter(
        ({ id, sentAt }) =>
          sentAt > dataUpdatedAt - FETCH_DURATION_MARGIN_MS && !queuedEntries.has(id),
      )
      .map(({ id, operation }): PendingOperation => ({ entryId: id, operation, state: 'sent' }));
    const queued = [...queuedEntries.values()].map(
      ({ id, operation, errorCode }): PendingOperation => ({
        entryId: id,
        operation,
        state: errorCode ? 'failed' : 'queued',
      }),
    );
    return [...sent, ...queued];
  }, [sentEntries, queuedEntries, dataUpdatedAt]);
}
