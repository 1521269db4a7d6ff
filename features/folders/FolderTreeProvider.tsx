import { useQuery } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, type ReactNode, use, useMemo } from 'react';

import type { QueryStatus } from '@/components';
import { usePendingOperations, useUserData, useWorkspace } from '@/features/workspace';
import { listFolderTree, listFolderTreeQueryKey } from '@/lib/api';
import { fetchAllPages } from '@/lib/api/pagination';
import type { FolderTree } from '@/lib/library/FolderTree';
import { mergeFolders } from '@/lib/library/mergeFolders';

interface FolderTreeState {
  tree: FolderTree;
  /** False until the server's folders have been fetched once. */
  isLoaded: boolean;
  query: QueryStatus;
}

const FolderTreeContext = createContext<FolderTreeState | null>(null);

/** Keeps the whole tree fetched, so that every folder can be opened and chosen offline. */
export function FolderTreeProvider({ children }: PropsWithChildren): ReactNode {
  const { client, userId } = useWorkspace();
  const { data, dataUpdatedAt, error, isPaused, refetch } = useQuery({
    queryKey: listFolderTreeQueryKey({ client }),
    queryFn: ({ signal }) => fetchAllPages((query) => listFolderTree({ client, query, signal })),
  });
  const pending = usePendingOperations(dataUpdatedAt);
  const folders = useUserData((userData) => userData.folders);
  const assets = useUserData((userData) => userData.assets);

  const state = useMemo(
    () => ({
      tree: mergeFolders({
        fetched: data ?? [],
        fetchedAt: dataUpdatedAt,
        pending,
        userData: { folders, assets },
        userId,
      }),
      isLoaded: data !== undefined,
      query: { error, isPaused, refetch },
    }),
    [data, dataUpdatedAt, pending, folders, assets, userId, error, isPaused, refetch],
  );
  return <FolderTreeContext value={state}>{children}</FolderTreeContext>;
}

export function useFolderTree(): FolderTreeState {
  const state = use(FolderTreeContext);
  if (!state) throw new Error('useFolderTree requires a FolderTreeProvider.');
  return state;
}
