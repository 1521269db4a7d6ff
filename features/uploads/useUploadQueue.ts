import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { UploadStatus } from '@/features/assets';
import { usePreference, useUserData, useWorkspace } from '@/features/workspace';
import { describeErrorCode } from '@/lib/errors';
import { fromDeviceAsset } from '@/lib/library/assetFields';
import type { LibraryAsset } from '@/lib/library/types';
import { selectUnsentItems } from '@/lib/sync/entries';
import type { OutboxEntry } from '@/lib/sync/types';

/** An upload when it has an `asset`, and otherwise another queued change. */
interface QueueItem {
  entry: OutboxEntry;
  asset?: LibraryAsset;
}

export function useUploadQueue(): { items: QueueItem[]; failedEntryIds: string[] } {
  const { outbox, assets } = useUserData((data) => data);
  const entries = [...outbox.values()];
  return {
    items: selectUnsentItems(entries).map((entry) => {
      const deviceAsset =
        entry.operation.type === 'upload.send' ? assets.get(entry.operation.assetId) : undefined;
      return { entry, asset: deviceAsset && fromDeviceAsset(deviceAsset) };
    }),
    failedEntryIds: entries.filter((entry) => entry.errorCode).map((entry) => entry.id),
  };
}

/** Describes the progress of an upload, or the reason for which it is not running. */
export function useUploadLabel(status: UploadStatus | null): string {
  const { t } = useTranslation();
  const { isOnline, isCellular } = useStore(useWorkspace().connectivity.store);
  const isWifiOnly = usePreference('isWifiOnly');
  if (status?.state === 'failed') {
    return t('uploads.failed', {
      reason: describeErrorCode(status.failedEntry.errorCode ?? 'unknown'),
    });
  }
  if (status?.state === 'uploading') {
    return t('uploads.uploading', { percent: Math.floor(status.fraction * 100) });
  }
  if (!isOnline) return t('uploads.waitingForConnection');
  return isWifiOnly && isCellular ? t('uploads.waitingForWifi') : t('uploads.pending');
}
