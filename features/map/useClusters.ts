import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import type { QueryStatus } from '@/components';
import { useIsOnline, useWorkspace } from '@/features/workspace';
import { type AssetCluster, listMapClustersOptions } from '@/lib/api';
import type { Region } from '@/lib/device/map';
import { isOnlyCopy } from '@/lib/library/assetFields';
import type { LibraryAsset } from '@/lib/library/types';
import { mergeOverlappingClusters, toSingleAssetClusters } from '@/lib/map/clusters';
import { containsLocation, getQueryBounds } from '@/lib/map/geometry';

import { KINDS_BY_FILTER, type MapFilter } from './filters';

const VIEWPORT_CACHE_TIME_MS = 10 * 60_000;

/**
 * Returns the markers of `region`: the server's clusters, and those of `knownAssets` that only the
 * phone has. Offline in a viewport that is not cached, all of `knownAssets` are used instead.
 */
export function useClusters(
  region: Region,
  filter: MapFilter,
  knownAssets: LibraryAsset[],
): { clusters: AssetCluster[]; query: QueryStatus } {
  const { client } = useWorkspace();
  const { width } = useWindowDimensions();
  const isOnline = useIsOnline();
  const kinds = KINDS_BY_FILTER[filter];
  const showsAssets = filter !== 'people';
  const bounds = useMemo(() => getQueryBounds(region), [region]);
  const query = useQuery({
    ...listMapClustersOptions({ client, query: { ...bounds, kind: kinds } }),
    enabled: useIsFocused() && showsAssets,
    placeholderData: isOnline ? keepPreviousData : undefined,
    gcTime: VIEWPORT_CACHE_TIME_MS,
    meta: { persist: false },
  });
  const fetched = query.data?.items;

  const clusters = useMemo(() => {
    if (!showsAssets) return [];
    const unclusteredAssets = fetched ? knownAssets.filter(isOnlyCopy) : knownAssets;
    const visibleClusters = [
      ...(fetched ?? []),
      ...toSingleAssetClusters(unclusteredAssets),
    ].filter(
      ({ cover }) => containsLocation(bounds, cover) && (!kinds || kinds.includes(cover.kind)),
    );
    return mergeOverlappingClusters(visibleClusters, region, width);
  }, [showsAssets, fetched, knownAssets, bounds, kinds, region, width]);

  return { clusters, query };
}
