import { router, useLocalSearchParams } from 'expo-router';

export function openChannel({ id }: { id: string }): void {
  router.push({ pathname: '/channels/[channelId]', params: { channelId: id } });
}

export function openChannelCapture(channelId: string): void {
  router.push({ pathname: '/channels/[channelId]/capture', params: { channelId } });
}

/** Closes the screens that created the channel, so that Back leads to the channel list. */
export function openCreatedChannel(channel: { id: string }): void {
  router.dismissTo('/chat');
  openChannel(channel);
}

export function useRouteChannelId(): string {
  return useLocalSearchParams<{ channelId: string }>().channelId;
}
