import type { Transaction } from '@/lib/storage/UserDataStore';
import { enqueueOperation } from '@/lib/sync/entries';

import { pickAssetFields } from './assetFields';
import type { AssetFields, ClipRange, Destination, DeviceAsset } from './types';

/** A clip must be queued after its source. */
export function sortClipsLast<Asset extends AssetFields>(assets: Asset[]): Asset[] {
  const clips = assets.filter(({ kind }) => kind === 'clip');
  return [...assets.filter(({ kind }) => kind !== 'clip'), ...clips];
}

/** Stores an asset that the server does not have, and queues its upload for a server folder. */
export function placeAsset(
  transaction: Transaction,
  asset: DeviceAsset,
  destination: Destination,
): void {
  const { id, title, tags = {} } = asset;
  const { storage, folderId } = destination;
  transaction.putRow('assets', { ...asset, storage, folderId });
  if (storage === 'local') return detachFromServerOriginal(transaction, asset);

  if (asset.clip) enqueueClip(transaction, asset, asset.clip, destination);
  else enqueueUpload(transaction, asset, destination);
  for (const [attributeId, value] of Object.entries(tags)) {
    enqueueOperation(transaction, { type: 'tag.set', assetId: id, title, attributeId, value });
  }
}

/** A version stack moves and is deleted as one, so it must not span both storages. */
function detachFromServerOriginal(transaction: Transaction, { id, versionOf }: DeviceAsset): void {
  if (versionOf && transaction.data.assets.get(versionOf)?.storage !== 'local') {
    transaction.updateRow('assets', id, { versionOf: null, versionNumber: 1 });
  }
}

export function enqueueClip(
  transaction: Transaction,
  clip: AssetFields,
  range: ClipRange,
  { folderId, ancestorIds }: Destination,
): void {
  enqueueOperation(transaction, {
    type: 'clip.create',
    clip: { ...pickAssetFields(clip), folderId },
    range,
    folderIds: [...ancestorIds, folderId],
  });
}

function enqueueUpload(
  transaction: Transaction,
  asset: DeviceAsset,
  { folderId, ancestorIds }: Destination,
): void {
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
}
