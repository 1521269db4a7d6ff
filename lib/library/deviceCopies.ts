import { randomUUID } from 'expo-crypto';

import { getAsset } from '@/lib/api';
import { ignoreNotFound } from '@/lib/api/errors';
import { AppError } from '@/lib/errors';
import type { Transaction, UserData } from '@/lib/storage/UserDataStore';
import { selectDependentEntries } from '@/lib/sync/scheduling';
import { getTimeZone } from '@/lib/timeZone';
import type { Workspace } from '@/lib/workspace/Workspace';

import { pickAssetFields } from './assetFields';
import { buildOriginalPath } from './fileTypes';
import { getOrCreateLocalBin } from './recovery';
import type { DeviceAsset, LibraryAsset } from './types';

/** Copies share a file, which is counted once. */
export function sumFileSizes(assets: Iterable<DeviceAsset>): number {
  const sizesByPath = new Map([...assets].map((asset) => [asset.filePath, asset.sizeBytes]));
  return [...sizesByPath.values()].reduce((sum, size) => sum + size, 0);
}

/** Returns the URI of a temporary file that holds the server's response for `path`. */
export function downloadServerFile(
  { authorize, baseUrl, device }: Workspace,
  path: string,
  fileName: string,
): Promise<string> {
  return authorize((headers) =>
    device.files
      .downloadFile(baseUrl + path, fileName, headers)
      .catch((cause: unknown) => Promise.reject(new AppError('download_failed', { cause }))),
  );
}

/** Returns the URI of a temporary copy of the original, under its own file name. */
export async function exportOriginal(workspace: Workspace, asset: LibraryAsset): Promise<string> {
  const { client, device, deviceFiles } = workspace;
  if (asset.deviceCopy?.clip) throw new AppError('clip_is_local');
  if (asset.deviceCopy) {
    return device.files.copyToTemporaryFile(
      deviceFiles.getOriginalUri(asset.deviceCopy),
      asset.fileName,
    );
  }
  // A native download reports no status, so this request refreshes the token or names the refusal.
  await getAsset({ client, path: { asset_id: asset.id } });
  return downloadServerFile(workspace, `/assets/${asset.id}/file`, asset.fileName);
}

export async function downloadDeviceCopy(
  workspace: Workspace,
  asset: LibraryAsset,
  overrides: Partial<DeviceAsset>,
): Promise<void> {
  const id = overrides.id ?? asset.id;
  const deviceAsset: DeviceAsset = {
    ...pickAssetFields(asset),
    tags: asset.tags,
    storage: 'server',
    filePath: buildOriginalPath(id, asset.mime),
    sourceUri: await exportOriginal(workspace, asset),
    thumbnailPath: null,
    isCaptureTimeEstimated: false,
    timeZone: getTimeZone(),
    uploadedAt: 0,
    isKeptOffline: false,
    ...overrides,
  };
  await workspace.userData.runTransaction((transaction) =>
    transaction.putRow('assets', deviceAsset),
  );
  await workspace.deviceFiles.prepareFiles(id);
}

export function setKeptOffline(
  workspace: Workspace,
  asset: LibraryAsset,
  isKeptOffline: boolean,
): Promise<void> {
  return asset.deviceCopy
    ? workspace.userData.runTransaction((transaction) =>
        transaction.updateRow('assets', asset.id, { ...pickAssetFields(asset), isKeptOffline }),
      )
    : downloadDeviceCopy(workspace, asset, { isKeptOffline });
}

export function selectRemovableCopies({ assets, outbox }: UserData): DeviceAsset[] {
  const clipSourceIds = new Set([...assets.values()].map(({ clip }) => clip?.sourceAssetId));
  return [...assets.values()].filter(
    (asset) =>
      asset.uploadedAt !== null &&
      !asset.isKeptOffline &&
      !clipSourceIds.has(asset.id) &&
      selectDependentEntries(outbox.values(), asset.id).length === 0,
  );
}

/**
 * Deletes each removable copy whose original the server still has in full. The member's own asset
 * that the server no longer has becomes a local asset instead.
 */
export async function freeUpSpace({
  client,
  deviceFiles,
  userData,
  userId,
}: Workspace): Promise<{ freedBytes: number; recoveredCount: number }> {
  const initialBytes = sumFileSizes(userData.getData().assets.values());
  let recoveredCount = 0;
  for (const asset of selectRemovableCopies(userData.getData())) {
    const response = await getAsset({ client, path: { asset_id: asset.id } }).catch(ignoreNotFound);
    if (!response && asset.ownerId === userId) {
      await userData.runTransaction((transaction) => recoverAsLocalAsset(transaction, asset));
      recoveredCount += 1;
    } else if (!response || (response.data.sha256 && response.data.sizeBytes === asset.sizeBytes)) {
      await userData.runTransaction((transaction) => transaction.deleteRow('assets', asset.id));
      await deviceFiles.deleteUnreferencedFiles([asset]);
    }
  }
  return {
    freedBytes: initialBytes - sumFileSizes(userData.getData().assets.values()),
    recoveredCount,
  };
}

/** The new id leaves the old one to the row in the server's trash. */
function recoverAsLocalAsset(transaction: Transaction, asset: DeviceAsset): void {
  transaction.deleteRow('assets', asset.id);
  transaction.putRow('assets', {
    ...asset,
    id: randomUUID(),
    storage: 'local',
    folderId: getOrCreateLocalBin(transaction),
    versionOf: null,
    versionNumber: 1,
    uploadedAt: null,
  });
}
