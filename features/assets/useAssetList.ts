import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { QueryStatus } from '@/components';
import { useFolderTree } from '@/features/folders';
import { useAttributes, useUserData, useWorkspace } from '@/features/workspace';
import { listAssetsInfiniteOptions, type PageAssetRead } from '@/lib/api';
import { cursorPaging, loadNextPage } from '@/lib/api/pagination';
import {
  applyFilter,
  type AssetFilter,
  buildFilterQuery,
  DEFAULT_FILTER,
} from '@/lib/library/assetFilter';
import type { LibraryAsset, Storage } from '@/lib/library/types';
import { selectNewestVersions } from '@/lib/library/versions';

import { useMergedAssets } from './useMergedAssets';

export interface AssetList {
  assets: LibraryAsset[];
  /** False while the server's part of the list is unknown. */
  isLoaded: boolean;
  query: QueryStatus;
  loadNextPage(): void;
}

function useAssetPages(
  folderId: string | undefined,
  filter: AssetFilter,
  enabled: boolean,
): UseInfiniteQueryResult<InfiniteData<PageAssetRead>> {
  const { client } = useWorkspace();
  const query = { folderId, ...buildFilterQuery(filter, useAttributes()) };
  return useInfiniteQuery({
    ...listAssetsInfiniteOptions({ client, query }),
    ...cursorPaging,
    enabled,
  });
}

/** Lists the assets of one folder, or of the whole storage without `folderId`. */
export function useAssetList(
  storage: Storage,
  folderId?: string,
  filter = DEFAULT_FILTER,
): AssetList {
  const folderTree = useFolderTree();
  const attributes = useAttributes();
  const isFolderUnsent = useUserData(({ outbox }) =>
    [...outbox.values()].some(
      ({ operation }) => operation.type === 'folder.create' && operation.body.id === folderId,
    ),
  );
  const isOnServer = storage === 'server' && !isFolderUnsent;
  const query = useAssetPages(folderId, filter, isOnServer);
  const cachedUnfiltered = useAssetPages(folderId, DEFAULT_FILTER, false);
  // Until the server answers, and offline, the filter applies to the cached unfiltered list.
  const { data, dataUpdatedAt } = query.data || query.error ? query : cachedUnfiltered;
  const fetched = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  const merged = useMergedAssets(fetched, dataUpdatedAt);

  const assets = useMemo(() => {
    const isListed = (asset: LibraryAsset): boolean =>
      folderId
        ? asset.folderId === folderId
        : !folderTree.isLoaded || !!folderTree.tree.findFolder(asset.folderId);
    const listed = merged.filter((asset) => asset.storage === storage && isListed(asset));
    return applyFilter(selectNewestVersions(listed), filter, attributes);
  }, [merged, storage, folderId, folderTree, filter, attributes]);

  return {
    assets,
    isLoaded: !isOnServer || (fetched !== undefined && !query.isLoading),
    query,
    loadNextPage() {
      if (isOnServer) loadNextPage(query);
    },
  };
}
