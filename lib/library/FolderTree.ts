import { MAX_FOLDER_DEPTH } from '@/constants/limits';

import type { Destination, LibraryAsset, LibraryFolder, Storage } from './types';

const nameCollator = new Intl.Collator(undefined, { numeric: true });

/** Every folder that the member can see, in both storages. */
export class FolderTree {
  private readonly foldersById: Map<string, LibraryFolder>;
  private readonly childrenByParentId = new Map<string | null, LibraryFolder[]>();

  constructor(folders: LibraryFolder[]) {
    this.foldersById = new Map(folders.map((folder) => [folder.id, folder]));
    for (const folder of [...folders].sort((a, b) => nameCollator.compare(a.name, b.name))) {
      // A folder whose parent is private to someone else is shown as a bin.
      const parentId = this.findFolder(folder.parentId)?.id ?? null;
      const siblings = this.childrenByParentId.get(parentId) ?? [];
      siblings.push(folder);
      this.childrenByParentId.set(parentId, siblings);
    }
  }

  findFolder(folderId: string | null | undefined): LibraryFolder | undefined {
    return folderId ? this.foldersById.get(folderId) : undefined;
  }

  listBins(storage: Storage): LibraryFolder[] {
    return this.listChildren(null).filter((folder) => folder.storage === storage);
  }

  listChildren(folderId: string | null): LibraryFolder[] {
    return this.childrenByParentId.get(folderId) ?? [];
  }

  /** Returns the folders from the bin down to `folderId`, inclusive. */
  listPath(folderId: string | null): LibraryFolder[] {
    const path: LibraryFolder[] = [];
    // A queued move can form a cycle with a move that another device made meanwhile.
    for (
      let folder = this.findFolder(folderId);
      folder && !path.includes(folder);
      folder = this.findFolder(folder.parentId)
    ) {
      path.unshift(folder);
    }
    return path;
  }

  /** Returns `folder` and its descendants, each parent before its children. */
  listSubtree(folder: LibraryFolder): LibraryFolder[] {
    const subtree = new Set([folder]);
    for (const parent of subtree) {
      for (const child of this.listChildren(parent.id)) subtree.add(child);
    }
    return [...subtree];
  }

  countAssets(folder: LibraryFolder): number {
    return this.listSubtree(folder).reduce((count, { assetCount }) => count + assetCount, 0);
  }

  findCoverAssetId(folder: LibraryFolder): string | null {
    return this.listSubtree(folder).find(({ coverAssetId }) => coverAssetId)?.coverAssetId ?? null;
  }

  canAddChild(parentId: string | null): boolean {
    return this.listPath(parentId).length <= MAX_FOLDER_DEPTH;
  }

  /** Returns the error code with which the server would refuse the move, or null. */
  findMoveError(folder: LibraryFolder, parentId: string | null): string | null {
    const parentPath = this.listPath(parentId);
    if (parentPath.some(({ id }) => id === folder.id)) return 'folder_cycle';
    const pathLengths = this.listSubtree(folder).map(({ id }) => this.listPath(id).length);
    const subtreeHeight = Math.max(...pathLengths) - Math.min(...pathLengths);
    return parentPath.length + subtreeHeight > MAX_FOLDER_DEPTH ? 'folder_depth_exceeded' : null;
  }

  toDestination(folder: LibraryFolder): Destination {
    const ancestorIds = this.listPath(folder.parentId).map(({ id }) => id);
    return { storage: folder.storage, folderId: folder.id, ancestorIds };
  }

  /** Returns the destination that places a new asset next to an existing one. */
  getDestinationOf({ storage, folderId }: Pick<LibraryAsset, 'storage' | 'folderId'>): Destination {
    const ancestors = this.listPath(folderId).slice(0, -1);
    return { storage, folderId, ancestorIds: ancestors.map(({ id }) => id) };
  }
}
