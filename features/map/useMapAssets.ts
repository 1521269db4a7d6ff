import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { type AssetList, useMergedAssets } from '@/features/assets';
import { useWorkspace } from '@/features/workspace';
import { type AssetKind, type Bounds, listMapAssetsInfiniteOptions } from '@/lib/api';
import { cursorPaging, loadNextPage } from '@/lib/api/pagination';
import { getAssetLocation } from '@/lib/library/assetFields';
import { selectNewestVersions } from '@/lib/library/versions';
import { containsLocation } from '@/lib/map/geometry';

const PAGE_SIZE = 100;

/** Lists the server's and the phone's assets within `bounds`, newest first. */
export function useMapAssets({ west, south, east, north }: Bounds, kinds?: AssetKind[]): AssetList {
  const { client } = useWorkspace();
  const bounds = useMemo(() => ({ west, south, east, north }), [west, south, east, north]);
  const query = useInfiniteQuery({
    ...listMapAssetsInfiniteOptions({
      client,
      query: { ...bounds, kind: kinds, limit: PAGE_SIZE },
    }),
    ...cursorPaging,
    initialPageParam: { query: bounds },
    enabled: useIsFocused(),
  });
  const fetched = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  const merged = useMergedAssets(fetched, query.dataUpdatedAt);

  const assets = useMemo(
    () =>
      selectNewestVersions(merged)
        .filter((asset) => {
          const location = getAssetLocation(asset);
          return location && containsLocation(bounds, location);
        })
        .filter(({ kind }) => !kinds || kinds.includes(kind))
        .sort((a, b) => Date.parse(b.capturedAt) - Date.parse(a.capturedAt)),
    [merged, bounds, kinds],
  );

  return { assets, isLoaded: !!fetched, query, loadNextPage: () => loadNextPage(query) };
}
