import type { AssetRead } from '@/lib/api';
import type { PendingOperation } from '@/lib/sync/types';

import { fromDeviceAsset, fromRemoteAsset } from './assetFields';
import { applyTag } from './tags';
import type { AssetFields, DeviceAsset, LibraryAsset } from './types';

interface AssetSources {
  fetched: AssetRead[];
  /** Epoch milliseconds; 0 when nothing has been fetched. */
  fetchedAt: number;
  pending: PendingOperation[];
  deviceAssets: ReadonlyMap<string, DeviceAsset>;
  isOnline: boolean;
}

/**
 * Returns the fetched assets with the queued writes applied, followed by every asset that the fetch
 * cannot have known about. The caller filters the result by its own criteria.
 */
export function mergeAssets({
  fetched,
  fetchedAt,
  pending,
  deviceAssets,
  isOnline,
}: AssetSources): LibraryAsset[] {
  const assets = new Map(
    fetched.map((remote) => [remote.id, fromRemoteAsset(remote, deviceAssets.get(remote.id))]),
  );
  for (const deviceCopy of deviceAssets.values()) {
    const { id, storage, uploadedAt, isKeptOffline } = deviceCopy;
    const mayBeMissing =
      uploadedAt === null || uploadedAt > fetchedAt || (isKeptOffline && !isOnline);
    if (storage === 'local' || (mayBeMissing && !assets.has(id))) {
      assets.set(id, fromDeviceAsset(deviceCopy));
    }
  }

  function getOrCreateAsset(fields: AssetFields): LibraryAsset {
    const deviceCopy = deviceAssets.get(fields.id) ?? null;
    return (
      assets.get(fields.id) ?? { ...fields, tags: {}, storage: 'server', remote: null, deviceCopy }
    );
  }

  const deletedIds = new Set<string>();
  for (const { operation, state } of pending) {
    if (state === 'failed') continue;
    switch (operation.type) {
      case 'asset.update':
        assets.set(operation.asset.id, {
          ...getOrCreateAsset(operation.asset),
          ...operation.changes,
        });
        break;
      case 'asset.copy':
        assets.set(operation.copy.id, getOrCreateAsset(operation.copy));
        break;
      case 'clip.create':
        assets.set(operation.clip.id, getOrCreateAsset(operation.clip));
        break;
      case 'asset.delete':
        deletedIds.add(operation.asset.id);
        break;
      case 'asset.restore':
        deletedIds.delete(operation.asset.id);
        assets.set(operation.asset.id, getOrCreateAsset(operation.asset));
        break;
      case 'tag.set': {
        const asset = assets.get(operation.assetId);
        if (asset) asset.tags = applyTag(asset.tags, operation.attributeId, operation.value);
        break;
      }
      case 'upload.cancel':
        if (!deviceAssets.has(operation.assetId)) deletedIds.add(operation.assetId);
        break;
    }
  }
  return [...assets.values()].filter((asset) => !deletedIds.has(asset.id));
}
