import type { Transaction } from '@/lib/storage/UserDataStore';
import { enqueueOperation } from '@/lib/sync/entries';

import type { Destination, DeviceAsset } from './types';

/** Stores an asset that the server does not have, and queues its upload for a server folder. */
export function placeAsset(
  transaction: Transaction,
  asset: DeviceAsset,
  destination: Destination,
): void {
  const { storage, folderId, ancestorIds } = destination;
  transaction.putRow('assets', { ...asset, storage, folderId });
  if (storage === 'local') return;

  const { id, title, fileName, mime, sizeBytes, timeZone, lat, lng, locationSource, versionOf } =
    asset;
  const capturedAt = asset.isCaptureTimeEstimated ? null : asset.capturedAt;
  enqueueOperation(transaction, {
    type: 'asset.create',
    body: {
      id,
      folderId,
      title,
      fileName,
      mime,
      sizeBytes,
      capturedAt,
      timeZone,
      lat,
      lng,
      locationSource,
      versionOf,
    },
    folderIds: [...ancestorIds, folderId],
  });
  enqueueOperation(transaction, { type: 'upload.send', assetId: id, title, sizeBytes });
  for (const [attributeId, value] of Object.entries(asset.tags ?? {})) {
    enqueueOperation(transaction, { type: 'tag.set', assetId: id, title, attributeId, value });
  }
}
