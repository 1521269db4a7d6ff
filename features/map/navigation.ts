import { router } from 'expo-router';

export function openMember(userId: string): void {
  router.push({ pathname: '/members/[userId]', params: { userId } });
}

export function watchStream(streamId: string): void {
  router.push({ pathname: '/streams/[streamId]', params: { streamId } });
}
