import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { type QueryStatus, showErrorToast } from '@/components';
import { useWorkspace } from '@/features/workspace';
import {
  type ChannelRead,
  createChannel,
  getChannelOptions,
  listChannels,
  listChannelsQueryKey,
} from '@/lib/api';
import { fetchAllPages } from '@/lib/api/pagination';

/** The member's channels, the most recently active first. */
export function useChannels({ isRefetchedOnMount = false } = {}): UseQueryResult<ChannelRead[]> {
  const { client } = useWorkspace();
  return useQuery({
    queryKey: listChannelsQueryKey({ client }),
    queryFn: ({ signal }) => fetchAllPages((query) => listChannels({ client, query, signal })),
    refetchOnMount: isRefetchedOnMount ? 'always' : true,
  });
}

interface ChannelResult {
  channel: ChannelRead | undefined;
  /** False while a cached `channel` is being refetched for the first time. */
  isSettled: boolean;
  query: QueryStatus;
}

/** Reads the channel from the list. Only one outside it, such as a session's, is fetched by id. */
export function useChannel(channelId: string): ChannelResult {
  const { client } = useWorkspace();
  const list = useChannels({ isRefetchedOnMount: true });
  const listedChannel = list.data?.find(({ id }) => id === channelId);
  const unlisted = useQuery({
    ...getChannelOptions({ client, path: { channel_id: channelId } }),
    enabled: !listedChannel,
    staleTime: 0,
  });
  const query = listedChannel ? list : unlisted;
  return {
    channel: listedChannel ?? unlisted.data,
    isSettled: query.isFetchedAfterMount || query.isPaused,
    query,
  };
}

export function useUnreadCount(channelId: string): number {
  return useChannel(channelId).channel?.unreadCount ?? 0;
}

export function useTotalUnreadCount(): number {
  return (useChannels().data ?? []).reduce((sum, channel) => sum + channel.unreadCount, 0);
}

/** Finds or creates the direct channel with a user id. A listed channel is also found offline. */
export function useDirectChannel(
  onSuccess: (channel: ChannelRead) => void,
): UseMutationResult<ChannelRead, unknown, string> {
  const { client } = useWorkspace();
  const channels = useChannels().data;

  async function getOrCreateChannel(userId: string): Promise<ChannelRead> {
    const existing = channels?.find(
      ({ type, memberIds }) => type === 'direct' && memberIds.includes(userId),
    );
    if (existing) return existing;
    const { data } = await createChannel({
      client,
      body: { id: randomUUID(), type: 'direct', memberIds: [userId] },
    });
    return data;
  }

  return useMutation({ mutationFn: getOrCreateChannel, onSuccess, onError: showErrorToast });
}
