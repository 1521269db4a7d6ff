import { randomUUID } from 'expo-crypto';

import type { Transaction } from '@/lib/storage/UserDataStore';
import { enqueueOperation } from '@/lib/sync/entries';
import type { AssetChanges } from '@/lib/sync/operations/assets';
import type { Workspace } from '@/lib/workspace/Workspace';

import { pickAssetFields } from './assetFields';
import { downloadDeviceCopy } from './deviceCopies';
import { placeAsset, sortClipsLast } from './placement';
import { withdrawUpload } from './recovery';
import type { AssetFields, Destination, DeviceAsset, LibraryAsset } from './types';
import { findUploadError } from './uploadStatus';
import { selectVersionStack } from './versions';

function listDeviceVersions(transaction: Transaction, asset: LibraryAsset): DeviceAsset[] {
  return selectVersionStack(transaction.data.assets.values(), asset);
}

export function updateAsset(
  { userData }: Workspace,
  asset: LibraryAsset,
  changes: AssetChanges,
): Promise<void> {
  return userData.runTransaction((transaction) => {
    transaction.updateRow('assets', asset.id, changes);
    if (asset.storage === 'server') {
      enqueueOperation(transaction, {
        type: 'asset.update',
        asset: pickAssetFields(asset),
        changes,
      });
    }
  });
}

function enqueueMove(
  transaction: Transaction,
  asset: AssetFields,
  { folderId, ancestorIds }: Destination,
): void {
  enqueueOperation(transaction, {
    type: 'asset.update',
    asset: pickAssetFields(asset),
    changes: { folderId },
    ancestorIds,
  });
}

/** Moves each asset with its versions. Only an asset that is not uploaded can become local. */
export function moveAssets(
  { userData }: Workspace,
  assets: LibraryAsset[],
  destination: Destination,
): Promise<void> {
  return userData.runTransaction((transaction) => {
    for (const asset of sortClipsLast(assets)) {
      for (const version of listDeviceVersions(transaction, asset)) {
        // Withdrawing the upload of an original has made its queued edits local.
        const currentStorage = transaction.data.assets.get(version.id)?.storage;
        const staysOnServer = currentStorage === 'server' && destination.storage === 'server';
        if (staysOnServer && !findUploadError(transaction.data.outbox, version.id)) {
          transaction.updateRow('assets', version.id, { folderId: destination.folderId });
          // An upload waits only for the moves of its own asset.
          const needsOwnMove = version.id !== asset.id && version.uploadedAt === null;
          if (needsOwnMove) enqueueMove(transaction, version, destination);
        } else if (version.uploadedAt === null) {
          withdrawUpload(transaction, version);
          placeAsset(transaction, version, destination);
        }
      }
      if (asset.storage === 'server' && destination.storage === 'server') {
        enqueueMove(transaction, asset, destination);
      }
    }
  });
}

/** Returns the id of the copy. Copying to Local downloads the original if the phone lacks it. */
export async function copyAsset(
  workspace: Workspace,
  asset: LibraryAsset,
  destination: Destination,
): Promise<string> {
  const { deviceCopy } = asset;
  const copy = {
    ...pickAssetFields(asset),
    id: randomUUID(),
    folderId: destination.folderId,
    ownerId: workspace.userId,
    versionOf: null,
    versionNumber: 1,
  };
  if (destination.storage === 'server' && deviceCopy?.uploadedAt !== null) {
    const { ancestorIds } = destination;
    await workspace.outbox.enqueue({ type: 'asset.copy', sourceId: asset.id, copy, ancestorIds });
  } else if (deviceCopy) {
    const deviceAsset = {
      ...deviceCopy,
      ...copy,
      tags: asset.tags,
      uploadedAt: null,
      isKeptOffline: false,
    };
    await workspace.userData.runTransaction((transaction) =>
      placeAsset(transaction, deviceAsset, destination),
    );
  } else {
    await downloadDeviceCopy(workspace, asset, { ...copy, storage: 'local', uploadedAt: null });
  }
  return copy.id;
}

/** Moves uploaded assets to the server's trash, and deletes the phone's copies for good. */
export async function deleteAssets(
  { userData, deviceFiles }: Workspace,
  assets: LibraryAsset[],
): Promise<void> {
  const removedAssets = await userData.runTransaction((transaction) =>
    assets.flatMap((asset) => {
      const isUploaded = transaction.data.assets.get(asset.id)?.uploadedAt !== null;
      const versions = listDeviceVersions(transaction, asset);
      for (const version of versions) {
        withdrawUpload(transaction, version);
        transaction.deleteRow('assets', version.id);
      }
      if (isUploaded) {
        enqueueOperation(transaction, { type: 'asset.delete', asset: pickAssetFields(asset) });
      }
      return versions;
    }),
  );
  await deviceFiles.deleteUnreferencedFiles(removedAssets);
}

export function restoreAssets({ outbox }: Workspace, assets: LibraryAsset[]): Promise<void> {
  return outbox.enqueue(
    ...assets.map((asset) => ({ type: 'asset.restore', asset: pickAssetFields(asset) }) as const),
  );
}
