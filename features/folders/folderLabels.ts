import { t } from 'i18next';

import type { IconName } from '@/components';
import { joinDetails } from '@/lib/format';
import type { FolderTree } from '@/lib/library/FolderTree';
import type { LibraryFolder } from '@/lib/library/types';

export function formatFolderPath(tree: FolderTree, folderId: string | null): string {
  return tree
    .listPath(folderId)
    .map(({ name }) => name)
    .join(' › ');
}

export function describeFolderContents(tree: FolderTree, folder: LibraryFolder): string {
  const childCount = tree.listChildren(folder.id).length;
  return joinDetails(
    childCount > 0 && t('folders.folderCount', { count: childCount }),
    t('folders.itemCount', { count: tree.countAssets(folder) }),
  );
}

export function getFolderIcon({
  storage,
  visibility,
}: Pick<LibraryFolder, 'storage' | 'visibility'>): IconName {
  if (storage === 'local') return 'phone-portrait';
  return visibility === 'private' ? 'lock-closed' : 'folder';
}

export function describeFolderAudience({
  storage,
  visibility,
}: Pick<LibraryFolder, 'storage' | 'visibility'>): string {
  return t(storage === 'local' ? 'folders.onThisPhone' : `folders.audience.${visibility}`);
}
