import { router } from 'expo-router';

import type { Bounds } from '@/lib/api';

import type { MapFilter } from './filters';

export function openMember(userId: string): void {
  router.push({ pathname: '/members/[userId]', params: { userId } });
}

export function watchStream(streamId: string): void {
  router.push({ pathname: '/streams/[streamId]', params: { streamId } });
}

export function openMapAssets(bounds: Bounds, filter: MapFilter): void {
  router.push({ pathname: '/map-assets', params: { ...bounds, filter } });
}
