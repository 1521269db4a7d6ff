import { t } from 'i18next';

import type { IconName } from '@/components';
import type { FolderTree } from '@/lib/library/FolderTree';
import type { LibraryFolder } from '@/lib/library/types';

export function formatFolderPath(tree: FolderTree, folderId: string | null): string {
  return tree
    .listPath(folderId)
    .map(({ name }) => name)
    .join(' › ');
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
