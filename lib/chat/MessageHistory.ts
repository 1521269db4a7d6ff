import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_PAGE_SIZE } from '@/constants/limits';
import {
  listDeletedMessages,
  listMessages,
  type ListMessagesData,
  type MessageRead,
} from '@/lib/api';
import { fetchAllPages, type Page } from '@/lib/api/pagination';
import { getErrorCode } from '@/lib/errors';
import { SerialQueue } from '@/lib/SerialQueue';
import type { Workspace } from '@/lib/workspace/Workspace';

import { deleteCachedLog, readCachedLog, writeCachedLog } from './messageCache';
import type { MessageLog } from './MessageLog';

/** After a longer gap the history restarts at the newest page, and the rest loads on scrolling. */
const MAX_CATCH_UP_PAGES = 3;

interface HistoryState {
  /** Consecutive messages, oldest first; null until the first page has loaded. */
  messages: MessageRead[] | null;
  /** Epoch milliseconds at which the last complete catch-up began. */
  syncedAt: number;
  /** The failure of the last request. */
  error: unknown;
}

/** The messages of one open channel, kept complete from socket events and HTTP catch-ups. */
export class MessageHistory {
  readonly store: StoreApi<HistoryState>;
  private readonly log: MessageLog;
  private readonly requests = new SerialQueue();

  constructor(
    private readonly services: Pick<Workspace, 'client' | 'queryClient' | 'socket'>,
    private readonly channelId: string,
  ) {
    this.log = readCachedLog(services.queryClient, channelId);
    this.store = createStore<HistoryState>(() => ({
      messages: this.listMessages(),
      syncedAt: 0,
      error: null,
    }));
  }

  /** Applies socket events until the returned function is called. */
  subscribeToEvents(): () => void {
    return this.services.socket.subscribe((event) => {
      if (event.type === 'ready') void this.catchUp();
      if (event.type === 'chat.message' || event.type === 'chat.message_deleted') {
        this.receiveMessage(event.message);
      }
    });
  }

  /** Adds `message`. If earlier ones are missing, it stays hidden until they have been fetched. */
  receiveMessage(message: MessageRead): void {
    if (message.channelId !== this.channelId) return;
    this.log.addMessages([message]);
    this.publishMessages();
    const hasGap = (): boolean => this.log.getLastContiguousSequence() < message.sequence;
    if (!hasGap()) return;
    void this.runRequest(async () => {
      // A request that was ahead in the queue may have filled the gap.
      if (hasGap()) await this.fetchNewerMessages();
    });
  }

  /** Fetches the messages and deletions that the socket may have missed. */
  catchUp(): Promise<void> {
    return this.runRequest(async () => {
      const syncedAt = Date.now();
      const { firstSequence } = this.log;
      await this.fetchNewerMessages();
      if (firstSequence !== null) await this.fetchDeletions(firstSequence - 1);
      this.store.setState({ messages: this.listMessages(), syncedAt });
    });
  }

  loadOlderMessages(): Promise<void> {
    const before = this.log.firstSequence;
    return this.runRequest(async () => {
      if (before !== this.log.firstSequence) return;
      this.log.startRange((await this.fetchPage({ before })).items);
    });
  }

  private async fetchNewerMessages(): Promise<void> {
    const maxPageCount = this.log.firstSequence === null ? 0 : MAX_CATCH_UP_PAGES;
    for (let pageCount = 0; pageCount < maxPageCount; pageCount += 1) {
      const since = this.log.getLastContiguousSequence();
      const page = await this.fetchPage({ since, limit: MAX_PAGE_SIZE });
      this.log.addMessages(page.items);
      if (!page.nextCursor) return;
    }
    this.log.startRange((await this.fetchPage({})).items);
  }

  private async fetchDeletions(since: number): Promise<void> {
    const request = { client: this.services.client, path: { channel_id: this.channelId } };
    this.log.addMessages(
      await fetchAllPages((page) => listDeletedMessages({ ...request, query: { ...page, since } })),
    );
  }

  private async fetchPage(query: ListMessagesData['query']): Promise<Page<MessageRead>> {
    const { client } = this.services;
    return (await listMessages({ client, path: { channel_id: this.channelId }, query })).data;
  }

  private async runRequest(request: () => Promise<void>): Promise<void> {
    try {
      await this.requests.runTask(request);
      this.publishMessages();
      this.store.setState({ error: null });
    } catch (error) {
      this.store.setState({ error });
      if (getErrorCode(error) === 'channel_not_found') {
        deleteCachedLog(this.services.queryClient, this.channelId);
      }
    }
  }

  private listMessages(): MessageRead[] | null {
    return this.log.firstSequence === null ? null : this.log.listContiguousMessages();
  }

  private publishMessages(): void {
    this.store.setState({ messages: this.listMessages() });
    writeCachedLog(this.services.queryClient, this.channelId, this.log);
  }
}
