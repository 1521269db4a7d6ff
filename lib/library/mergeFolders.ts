import type { FolderSummary } from '@/lib/api';
import type { UserData } from '@/lib/storage/UserDataStore';
import type { PendingOperation } from '@/lib/sync/types';

import { FolderTree } from './FolderTree';
import type { LibraryFolder } from './types';
import { selectNewestVersions } from './versions';

function applyOperations(
  fetched: FolderSummary[],
  pending: PendingOperation[],
  userId: string,
): LibraryFolder[] {
  const folders = new Map<string, LibraryFolder>(fetched.map((folder) => [folder.id, folder]));
  const deletedIds = new Set<string>();

  for (const { operation, state } of pending) {
    // A rejected folder stays visible because it may hold captures. Other rejected writes do not.
    if (operation.type === 'folder.create' && !folders.has(operation.body.id)) {
      const { id, name, visibility, parentId = null } = operation.body;
      folders.set(id, {
        id,
        name,
        visibility,
        parentId,
        ownerId: userId,
        storage: 'server',
        assetCount: 0,
        coverAssetId: null,
      });
    }
    if (state === 'failed') continue;
    if (operation.type === 'folder.delete') deletedIds.add(operation.folderId);
    if (operation.type === 'folder.restore') deletedIds.delete(operation.folderId);
    if (operation.type === 'folder.update') {
      const folder = folders.get(operation.folderId);
      if (folder) folders.set(folder.id, { ...folder, ...operation.changes });
      if (folder && operation.changes.visibility === 'shared') shareSubtree(folders, folder);
    }
  }

  const tree = new FolderTree([...folders.values()]);
  return [...folders.values()].flatMap((folder): LibraryFolder[] => {
    const path = tree.listPath(folder.id);
    if (path.some(({ id }) => deletedIds.has(id))) return [];
    const isPrivate = path.some(({ visibility }) => visibility === 'private');
    return [{ ...folder, visibility: isPrivate ? 'private' : 'shared' }];
  });
}

function shareSubtree(folders: Map<string, LibraryFolder>, root: LibraryFolder): void {
  for (const descendant of new FolderTree([...folders.values()]).listSubtree(root).slice(1)) {
    folders.set(descendant.id, { ...descendant, visibility: 'shared' });
  }
}

interface FolderSources {
  fetched: FolderSummary[];
  /** Epoch milliseconds. */
  fetchedAt: number;
  pending: PendingOperation[];
  userData: Pick<UserData, 'folders' | 'assets'>;
  userId: string;
}

/** Builds the tree from the server's folders, the queued writes and the local folders. */
export function mergeFolders({
  fetched,
  fetchedAt,
  pending,
  userData,
  userId,
}: FolderSources): FolderTree {
  const localFolders = [...userData.folders.values()].map((folder): LibraryFolder => ({
    ...folder,
    storage: 'local',
    visibility: 'private',
    ownerId: userId,
    assetCount: 0,
    coverAssetId: null,
  }));
  const tree = new FolderTree([...applyOperations(fetched, pending, userId), ...localFolders]);

  for (const asset of selectNewestVersions([...userData.assets.values()])) {
    const folder = tree.findFolder(asset.folderId);
    const isCountedByServer = asset.uploadedAt !== null && asset.uploadedAt <= fetchedAt;
    if (!folder || isCountedByServer) continue;
    folder.assetCount += 1;
    if (asset.thumbnailPath) folder.coverAssetId = asset.id;
  }
  return tree;
}
