import { useStore } from 'zustand';

import { useUserData, useWorkspace } from '@/features/workspace';
import { isOnlyCopy } from '@/lib/library/assetFields';
import type { LibraryAsset } from '@/lib/library/types';
import { findUploadError } from '@/lib/library/uploadStatus';
import type { OutboxEntry } from '@/lib/sync/types';

export type UploadStatus =
  | { state: 'pending' }
  | { state: 'uploading'; fraction: number }
  | { state: 'failed'; failedEntry: OutboxEntry };

/** Returns null for an asset that is local or already uploaded. */
export function useUploadStatus(asset: LibraryAsset): UploadStatus | null {
  const uploadedBytes = useStore(
    useWorkspace().uploader.progress,
    (progress) => progress[asset.id],
  );
  const failedEntry = useUserData((data) => findUploadError(data.outbox, asset.id));
  if (asset.storage === 'local') return null;
  if (!isOnlyCopy(asset)) {
    const isSentByOtherDevice = !asset.deviceCopy && asset.remote?.uploadState !== 'done';
    return isSentByOtherDevice ? { state: 'pending' } : null;
  }
  if (failedEntry) return { state: 'failed', failedEntry };
  if (uploadedBytes === undefined) return { state: 'pending' };
  return { state: 'uploading', fraction: uploadedBytes / asset.sizeBytes };
}
