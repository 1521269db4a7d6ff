import { randomUUID } from 'expo-crypto';

import type { Visibility } from '@/lib/api';
import { enqueueOperation } from '@/lib/sync/entries';
import type { FolderChanges } from '@/lib/sync/operations/folders';
import type { Workspace } from '@/lib/workspace/Workspace';

import type { FolderTree } from './FolderTree';
import { placeAsset, sortClipsLast } from './placement';
import type { DeviceAsset, LibraryFolder } from './types';

export type NewFolder = Pick<LibraryFolder, 'storage' | 'parentId' | 'name' | 'visibility'>;

export async function createFolder(
  { userData, outbox }: Workspace,
  { storage, visibility, name, parentId }: NewFolder,
): Promise<string> {
  const folder = { id: randomUUID(), name, parentId };
  if (storage === 'local') {
    await userData.runTransaction((transaction) => transaction.putRow('folders', folder));
  } else await outbox.enqueue({ type: 'folder.create', body: { ...folder, visibility } });
  return folder.id;
}

export function updateFolder(
  { userData, outbox }: Workspace,
  folder: LibraryFolder,
  changes: FolderChanges,
): Promise<void> {
  return folder.storage === 'local'
    ? userData.runTransaction((transaction) => transaction.updateRow('folders', folder.id, changes))
    : outbox.enqueue({ type: 'folder.update', folderId: folder.id, name: folder.name, changes });
}

export function selectAssetsInFolders(
  assets: Iterable<DeviceAsset>,
  folders: LibraryFolder[],
): DeviceAsset[] {
  const folderIds = new Set(folders.map(({ id }) => id));
  return [...assets].filter((asset) => folderIds.has(asset.folderId));
}

export async function deleteLocalFolder(
  { userData, deviceFiles }: Workspace,
  tree: FolderTree,
  folder: LibraryFolder,
): Promise<void> {
  const subtree = tree.listSubtree(folder);
  const removedAssets = await userData.runTransaction((transaction) => {
    const assets = selectAssetsInFolders(transaction.data.assets.values(), subtree);
    for (const { id } of assets) transaction.deleteRow('assets', id);
    for (const { id } of subtree) transaction.deleteRow('folders', id);
    return assets;
  });
  await deviceFiles.deleteUnreferencedFiles(removedAssets);
}

/** Queues the creation of a local folder's subtree on the server, and the upload of its assets. */
export function moveFolderToServer(
  { userData }: Workspace,
  tree: FolderTree,
  root: LibraryFolder,
  target: { parentId: string | null; visibility: Visibility },
): Promise<void> {
  const targetIds = tree.listPath(target.parentId).map(({ id }) => id);
  return userData.runTransaction((transaction) => {
    const subtree = tree.listSubtree(root);
    for (const folder of subtree) {
      const parentId = folder.id === root.id ? target.parentId : folder.parentId;
      transaction.deleteRow('folders', folder.id);
      enqueueOperation(transaction, {
        type: 'folder.create',
        body: { id: folder.id, name: folder.name, parentId, visibility: target.visibility },
      });
    }
    const assets = selectAssetsInFolders(transaction.data.assets.values(), subtree);
    for (const asset of sortClipsLast(assets)) {
      const ancestorIds = [...targetIds, ...tree.getDestinationOf(asset).ancestorIds];
      placeAsset(transaction, asset, { storage: 'server', folderId: asset.folderId, ancestorIds });
    }
  });
}
