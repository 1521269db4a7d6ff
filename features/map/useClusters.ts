import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import type { QueryStatus } from '@/components';
import { useAttributes, useIsOnline, useWorkspace } from '@/features/workspace';
import { type AssetCluster, listMapClustersOptions } from '@/lib/api';
import type { Region } from '@/lib/device/map';
import { isOnlyCopy } from '@/lib/library/assetFields';
import { applyFilter, type AssetFilter, buildFilterQuery } from '@/lib/library/assetFilter';
import type { LibraryAsset } from '@/lib/library/types';
import { mergeOverlappingClusters, toSingleAssetClusters } from '@/lib/map/clusters';
import { containsLocation, getQueryBounds } from '@/lib/map/geometry';

const VIEWPORT_CACHE_TIME_MS = 10 * 60_000;

/**
 * Returns the markers of `region`: the server's clusters, and those of `knownAssets` that only the
 * phone has. Offline in a viewport that is not cached, all of `knownAssets` are used instead.
 */
export function useClusters(
  region: Region,
  filter: AssetFilter,
  knownAssets: LibraryAsset[],
): { clusters: AssetCluster[]; query: QueryStatus } {
  const { client } = useWorkspace();
  const { width } = useWindowDimensions();
  const attributes = useAttributes();
  const bounds = useMemo(() => getQueryBounds(region), [region]);
  const query = useQuery({
    ...listMapClustersOptions({
      client,
      query: { ...bounds, ...buildFilterQuery(filter, attributes) },
    }),
    enabled: useIsFocused(),
    placeholderData: useIsOnline() ? keepPreviousData : undefined,
    gcTime: VIEWPORT_CACHE_TIME_MS,
    meta: { persist: false },
  });
  const fetched = query.data?.items;

  const clusters = useMemo(() => {
    const unclusteredAssets = fetched ? knownAssets.filter(isOnlyCopy) : knownAssets;
    const visibleClusters = toSingleAssetClusters(
      applyFilter(unclusteredAssets, filter, attributes),
    )
      .concat(fetched ?? [])
      .filter(({ cover }) => containsLocation(bounds, cover));
    return mergeOverlappingClusters(visibleClusters, region, width);
  }, [fetched, knownAssets, filter, attributes, bounds, region, width]);

  return { clusters, query };
}
