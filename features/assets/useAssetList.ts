import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { QueryStatus } from '@/components';
import { useFolderTree } from '@/features/folders';
import { useUserData, useWorkspace } from '@/features/workspace';
import { listAssetsInfiniteOptions } from '@/lib/api';
import { cursorPaging, loadNextPage } from '@/lib/api/pagination';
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

function compareNewestFirst(a: LibraryAsset, b: LibraryAsset): number {
  return Date.parse(b.capturedAt) - Date.parse(a.capturedAt);
}

/** Lists the assets of one folder, or of the whole storage without `folderId`, newest first. */
export function useAssetList(storage: Storage, folderId?: string): AssetList {
  const { client } = useWorkspace();
  const folderTree = useFolderTree();
  const isFolderUnsent = useUserData(({ outbox }) =>
    [...outbox.values()].some(
      ({ operation }) => operation.type === 'folder.create' && operation.body.id === folderId,
    ),
  );
  const isOnServer = storage === 'server' && !isFolderUnsent;
  const query = useInfiniteQuery({
    ...listAssetsInfiniteOptions({ client, query: { folderId } }),
    ...cursorPaging,
    enabled: isOnServer,
  });
  const fetched = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  const merged = useMergedAssets(fetched, query.dataUpdatedAt);

  const assets = useMemo(() => {
    const isListed = (asset: LibraryAsset): boolean =>
      folderId
        ? asset.folderId === folderId
        : !folderTree.isLoaded || !!folderTree.tree.findFolder(asset.folderId);
    return selectNewestVersions(
      merged.filter((asset) => asset.storage === storage && isListed(asset)),
    ).sort(compareNewestFirst);
  }, [merged, storage, folderId, folderTree]);

  return {
    assets,
    isLoaded: !isOnServer || fetched !== undefined,
    query,
    loadNextPage() {
      if (isOnServer) loadNextPage(query);
    },
  };
}
