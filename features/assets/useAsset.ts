import { type InfiniteData, type QueryClient, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import type { QueryStatus } from '@/components';
import { useUserData, useWorkspace } from '@/features/workspace';
import { type AssetRead, getAssetOptions } from '@/lib/api';
import { hasStatus } from '@/lib/api/errors';
import type { Page } from '@/lib/api/pagination';
import type { LibraryAsset } from '@/lib/library/types';

import { useMergedAssets } from './useMergedAssets';

interface AssetResult {
  asset: LibraryAsset | undefined;
  query: QueryStatus;
}

/** Lets an asset open at once, and offline, from any cached list that holds it. */
function findInCachedLists(
  queryClient: QueryClient,
  assetId: string,
): { initialData?: AssetRead; initialDataUpdatedAt?: number } {
  const lists = ['listAssets', 'listMapAssets', 'searchAssets'].flatMap((name) =>
    queryClient.getQueryCache().findAll({ queryKey: [{ _id: name, _infinite: true }] }),
  );
  for (const { state } of lists.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)) {
    const pages = (state.data as InfiniteData<Page<AssetRead>> | undefined)?.pages ?? [];
    const asset = pages.flatMap((page) => page.items).find(({ id }) => id === assetId);
    if (asset) return { initialData: asset, initialDataUpdatedAt: state.dataUpdatedAt };
  }
  return {};
}

export function useAsset(assetId: string): AssetResult {
  const { client, queryClient } = useWorkspace();
  const isUploaded = useUserData((data) => data.assets.get(assetId)?.uploadedAt !== null);
  const cached = useMemo(() => findInCachedLists(queryClient, assetId), [queryClient, assetId]);
  const query = useQuery({
    ...getAssetOptions({ client, path: { asset_id: assetId } }),
    ...cached,
    enabled: isUploaded,
    staleTime: 0,
  });
  const fetched = useMemo(() => query.data && [query.data], [query.data]);
  const wasRefused = hasStatus(query.error, 404);
  const merged = useMergedAssets(fetched, wasRefused ? query.errorUpdatedAt : query.dataUpdatedAt);
  return { asset: merged.find(({ id }) => id === assetId), query };
}

/** The asset of a route below `asset/[assetId]`. */
export function useRouteAsset(): AssetResult {
  return useAsset(useLocalSearchParams<{ assetId: string }>().assetId);
}
