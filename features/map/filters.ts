import type { AssetKind } from '@/lib/api';

export const MAP_FILTERS = ['all', 'people', 'assets', 'photos', 'videos', 'documents'] as const;

export type MapFilter = (typeof MAP_FILTERS)[number];

/** A filter that is absent here does not restrict the kind. */
export const KINDS_BY_FILTER: Partial<Record<MapFilter, AssetKind[]>> = {
  photos: ['photo'],
  videos: ['video', 'clip'],
  documents: ['document'],
};
