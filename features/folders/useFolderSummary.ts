import { t } from 'i18next';

import { useMembers, useWorkspace } from '@/features/workspace';
import { joinDetails } from '@/lib/format';
import type { LibraryFolder } from '@/lib/library/types';

import { useFolderTree } from './FolderTreeProvider';

/**
 * Returns a function that describes a folder's contents. It names the owner of another member's
 * private folder, because an admin sees a "My captures" bin for each member.
 */
export function useFolderSummary(): (folder: LibraryFolder) => string {
  const { userId } = useWorkspace();
  const { tree } = useFolderTree();
  const members = useMembers().data;
  return function summariseFolder(folder) {
    const childCount = tree.listChildren(folder.id).length;
    const showsOwner = folder.visibility === 'private' && folder.ownerId !== userId;
    return joinDetails(
      showsOwner && members?.find((member) => member.userId === folder.ownerId)?.displayName,
      childCount > 0 && t('folders.folderCount', { count: childCount }),
      t('folders.itemCount', { count: tree.countAssets(folder) }),
    );
  };
}
