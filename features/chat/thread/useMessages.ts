import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { QueryStatus } from '@/components';
import { useIsOnline, usePendingOperations, useWorkspace } from '@/features/workspace';
import type { ChannelRead } from '@/lib/api';
import { mergeMessages, type ThreadMessage } from '@/lib/chat/mergeMessages';
import { MessageHistory } from '@/lib/chat/MessageHistory';

interface MessagesResult {
  /** Oldest first; null while there is nothing to show yet. */
  messages: ThreadMessage[] | null;
  /** The sequence of the newest received message. */
  lastSequence: number;
  query: QueryStatus;
  loadOlderMessages(): Promise<void>;
}

export function useMessages({ id: channelId, lastMessage }: ChannelRead): MessagesResult {
  const workspace = useWorkspace();
  const { userId } = workspace;
  const isOnline = useIsOnline();
  const history = useMemo(() => new MessageHistory(workspace, channelId), [workspace, channelId]);
  const { messages: received, syncedAt, error } = useStore(history.store);
  const pending = usePendingOperations(syncedAt);

  useEffect(() => history.subscribeToEvents(), [history]);
  useEffect(() => {
    if (isOnline) void history.catchUp();
  }, [history, isOnline]);
  // While the socket is down, the channel's refetch after each send brings the new messages.
  useEffect(() => {
    const newest = history.store.getState().messages?.at(-1);
    const isReceived =
      newest?.id === lastMessage?.id && newest?.isDeleted === lastMessage?.isDeleted;
    if (lastMessage && !isReceived) history.receiveMessage(lastMessage);
  }, [history, lastMessage]);

  const merged = useMemo(
    () => mergeMessages(received ?? [], pending, { channelId, userId }),
    [received, pending, channelId, userId],
  );
  return {
    messages: received || merged.length > 0 ? merged : null,
    lastSequence: received?.at(-1)?.sequence ?? 0,
    query: { error, isPaused: !isOnline, refetch: () => history.catchUp() },
    loadOlderMessages: () => history.loadOlderMessages(),
  };
}
