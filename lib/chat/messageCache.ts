import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { MessageRead } from '@/lib/api';

import { MessageLog } from './MessageLog';

const MAX_CACHED_MESSAGES = 100;

function getCacheKey(channelId: string): QueryKey {
  return ['messages', channelId];
}

export function readCachedLog(queryClient: QueryClient, channelId: string): MessageLog {
  const log = new MessageLog();
  const messages = queryClient.getQueryData<MessageRead[]>(getCacheKey(channelId));
  if (messages) log.startRange(messages);
  return log;
}

export function writeCachedLog(queryClient: QueryClient, channelId: string, log: MessageLog): void {
  if (log.firstSequence === null) return;
  const messages = log.listContiguousMessages().slice(-MAX_CACHED_MESSAGES);
  queryClient.setQueryData(getCacheKey(channelId), messages);
}

export function deleteCachedLog(queryClient: QueryClient, channelId: string): void {
  queryClient.removeQueries({ queryKey: getCacheKey(channelId) });
}

/** Keeps a received message readable offline, whether or not its thread is open. */
export function cacheMessage(queryClient: QueryClient, message: MessageRead): void {
  const log = readCachedLog(queryClient, message.channelId);
  log.addMessages([message]);
  writeCachedLog(queryClient, message.channelId, log);
}
