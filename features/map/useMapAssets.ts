import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { type AssetList, useMergedAssets } from '@/features/assets';
import { isUncached, useAttributes, useWorkspace } from '@/features/workspace';
import { type Bounds, listMapAssetsInfiniteOptions, type PageAssetRead } from '@/lib/api';
import { cursorPaging, loadNextPage } from '@/lib/api/pagination';
import { getAssetLocation } from '@/lib/library/assetFields';
import {
  applyFilter,
  type AssetFilter,
  buildFilterQuery,
  DEFAULT_FILTER,
} from '@/lib/library/assetFilter';
import { selectNewestVersions } from '@/lib/library/versions';
import { containsLocation, WORLD_BOUNDS } from '@/lib/map/geometry';

const PAGE_SIZE = 100;

function useMapAssetPages(
  bounds: Bounds,
  filter: AssetFilter,
  enabled: boolean | typeof isUncached,
): UseInfiniteQueryResult<InfiniteData<PageAssetRead>> {
  const { client } = useWorkspace();
  const query = { ...bounds, ...buildFilterQuery(filter, useAttributes()), limit: PAGE_SIZE };
  return useInfiniteQuery({
    ...listMapAssetsInfiniteOptions({ client, query }),
    ...cursorPaging,
    initialPageParam: { query: bounds },
    enabled,
  });
}

/** Lists the server's and the phone's assets within `bounds`, newest first. */
export function useMapAssets(bounds: Bounds, filter: AssetFilter, enabled = true): AssetList {
  const attributes = useAttributes();
  const query = useMapAssetPages(bounds, filter, enabled);
  const cachedWorld = useMapAssetPages(WORLD_BOUNDS, DEFAULT_FILTER, false);
  const { data, dataUpdatedAt } = query.isPaused && !query.data ? cachedWorld : query;
  const fetched = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  const merged = useMergedAssets(fetched, dataUpdatedAt);

  const assets = useMemo(() => {
    const withinBounds = selectNewestVersions(merged).filter((asset) => {
      const location = getAssetLocation(asset);
      return location && containsLocation(bounds, location);
    });
    return applyFilter(withinBounds, filter, attributes);
  }, [merged, bounds, filter, attributes]);

  return { assets, isLoaded: !!query.data, query, loadNextPage: () => loadNextPage(query) };
}

export function useMapPrefetch(): void {
  useMapAssetPages(WORLD_BOUNDS, DEFAULT_FILTER, isUncached);
}
