import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Connectivity } from '@/lib/api/Connectivity';
import type { QueryName } from '@/lib/workspace/QueryInvalidator';

import { enqueueOperation, recordFailure, UNATTEMPTED } from './entries';
import { getHandler, type Operation } from './operations';
import { selectNextEntries } from './scheduling';
import type { Lane, OperationServices, OutboxEntry } from './types';

const MAX_SENT_ENTRIES = 500;

interface OutboxOptions {
  services: OperationServices;
  connectivity: Connectivity;
  preferences: Pick<StoreApi<{ isWifiOnly: boolean }>, 'getState' | 'subscribe'>;
  invalidateQueries(names: QueryName[]): void;
}

interface SentEntry extends OutboxEntry {
  sentAt: number;
}

interface ActiveSend {
  entryId: string;
  controller: AbortController;
  completion: Promise<void>;
}

/** Sends queued operations whenever the server is reachable. */
export class Outbox {
  /** Recent successes, which screens keep applying until their data has been refetched. */
  readonly sentEntries = createStore<SentEntry[]>(() => []);
  private readonly activeSends = new Map<Lane, ActiveSend>();
  private subscriptions: (() => void)[] | null = null;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: OutboxOptions) {}

  start(): void {
    const { services, connectivity, preferences } = this.options;
    this.subscriptions = [services.userData.store, connectivity.store, preferences].map((store) =>
      store.subscribe(() => this.updateLanes()),
    );
    this.updateLanes();
  }

  /** After this call the outbox records no further result. */
  stop(): void {
    this.subscriptions?.forEach((unsubscribe) => unsubscribe());
    this.subscriptions = null;
    clearTimeout(this.retryTimer);
    for (const send of this.activeSends.values()) send.controller.abort();
  }

  enqueue(...operations: Operation[]): Promise<void> {
    return this.options.services.userData.runTransaction((transaction) => {
      for (const operation of operations) enqueueOperation(transaction, operation);
    });
  }

  retryEntries(entryIds: string[]): Promise<void> {
    return this.options.services.userData.runTransaction((transaction) => {
      for (const entryId of entryIds) transaction.updateRow('outbox', entryId, UNATTEMPTED);
    });
  }

  /** Resolves when every remaining entry is offline, blocked, in backoff or failed. */
  async waitUntilIdle(): Promise<void> {
    while (this.activeSends.size > 0) {
      await Promise.all([...this.activeSends.values()].map((send) => send.completion));
    }
  }

  private isLanePaused(lane: Lane): boolean {
    const { connectivity, preferences } = this.options;
    return (
      lane !== 'writes' &&
      preferences.getState().isWifiOnly &&
      connectivity.store.getState().isCellular
    );
  }

  private updateLanes(): void {
    const { outbox } = this.options.services.userData.getData();
    for (const [lane, send] of this.activeSends) {
      if (!outbox.has(send.entryId) || this.isLanePaused(lane)) send.controller.abort();
    }
    if (!this.subscriptions || !this.options.connectivity.store.getState().isOnline) return;

    const now = Date.now();
    const entries = [...outbox.values()];
    for (const [lane, entry] of selectNextEntries(entries, now)) {
      if (!this.activeSends.has(lane) && !this.isLanePaused(lane)) this.startSend(lane, entry);
    }

    clearTimeout(this.retryTimer);
    const retryTimes = entries.map((entry) => entry.retryAt).filter((time) => time > now);
    if (retryTimes.length > 0) {
      this.retryTimer = setTimeout(() => this.updateLanes(), Math.min(...retryTimes) - now);
    }
  }

  private startSend(lane: Lane, entry: OutboxEntry): void {
    const controller = new AbortController();
    // If the result cannot be stored, the lane waits for the next change instead of looping.
    const completion = this.sendEntry(entry, controller.signal)
      .finally(() => this.activeSends.delete(lane))
      .then(() => this.updateLanes());
    this.activeSends.set(lane, { entryId: entry.id, controller, completion });
  }

  private async sendEntry(entry: OutboxEntry, signal: AbortSignal): Promise<void> {
    const { services, connectivity, invalidateQueries } = this.options;
    const handler = getHandler(entry.operation);
    try {
      const resetFailureCount = (): Promise<void> => this.resetFailureCount(entry.id);
      await handler.send(entry.operation, { ...services, signal, resetFailureCount });
    } catch (error) {
      // Time offline does not use up retries.
      const isOnline = await connectivity.probeServer();
      if (isOnline && !signal.aborted) {
        await services.userData.runTransaction((transaction) =>
          recordFailure(transaction, entry.id, error),
        );
      }
      return;
    }
    if (signal.aborted) return;
    const sentEntry = { ...entry, sentAt: Date.now() };
    this.sentEntries.setState((entries) => [...entries, sentEntry].slice(-MAX_SENT_ENTRIES), true);
    await services.userData.runTransaction((transaction) =>
      transaction.deleteRow('outbox', entry.id),
    );
    invalidateQueries(handler.invalidates);
  }

  private async resetFailureCount(entryId: string): Promise<void> {
    const entry = this.options.services.userData.getData().outbox.get(entryId);
    if (entry?.failureCount) await this.retryEntries([entryId]);
  }
}
