import { useMemo } from 'react';

import { useIsOnline, usePendingOperations, useUserData } from '@/features/workspace';
import type { AssetRead } from '@/lib/api';
import { mergeAssets } from '@/lib/library/mergeAssets';
import type { LibraryAsset } from '@/lib/library/types';

/** See `mergeAssets`. `fetched` must keep its identity between renders. */
export function useMergedAssets(
  fetched: AssetRead[] | undefined,
  fetchedAt: number,
): LibraryAsset[] {
  const pending = usePendingOperations(fetchedAt);
  const deviceAssets = useUserData((data) => data.assets);
  const isOnline = useIsOnline();
  return useMemo(
    () => mergeAssets({ fetched: fetched ?? [], fetchedAt, pending, deviceAssets, isOnline }),
    [fetched, fetchedAt, pending, deviceAssets, isOnline],
  );
}
