import { useQuery } from '@tanstack/react-query';

import { useWorkspace } from '@/features/workspace';
import { getProcessingStatusOptions, type ProcessingStatus } from '@/lib/api';
import { isVideo } from '@/lib/library/assetFields';
import type { LibraryAsset } from '@/lib/library/types';

const POLL_INTERVAL_MS = 1500;

/** Returns the status while the server's work on `asset` is pending or has failed. */
export function useUnfinishedProcessing(asset: LibraryAsset): ProcessingStatus | undefined {
  const { client } = useWorkspace();
  const { remote } = asset;
  // A video's transcode continues after its `processingState` is done.
  const mayBeUnfinished =
    remote?.uploadState === 'done' && (isVideo(asset) || remote.processingState !== 'done');
  const { data } = useQuery({
    ...getProcessingStatusOptions({ client, path: { asset_id: asset.id } }),
    enabled: mayBeUnfinished,
    // Progress is polled, since an event would make every member's lists refetch.
    refetchInterval: ({ state }) => state.data?.state === 'pending' && POLL_INTERVAL_MS,
    gcTime: 0,
    meta: { persist: false },
  });
  return mayBeUnfinished && data?.state !== 'done' ? data : undefined;
}
