import { t } from 'i18next';

import { confirmAction, showToast } from '@/components';
import type { Visibility } from '@/lib/api';
import { AppError } from '@/lib/errors';
import { deleteLocalFolder, selectAssetsInFolders } from '@/lib/library/folderCommands';
import type { FolderTree } from '@/lib/library/FolderTree';
import type { LibraryFolder } from '@/lib/library/types';
import type { Workspace } from '@/lib/workspace/Workspace';

export function confirmVisibility(
  { name }: LibraryFolder,
  visibility: Visibility,
): Promise<boolean> {
  return confirmAction({
    title: t(`folders.change.${visibility}.title`, { name }),
    message: t(`folders.change.${visibility}.message`),
    confirmLabel: t(`folders.change.${visibility}.action`),
  });
}

/** Asks first for a local folder and offers Undo for a server one. Resolves true when deleted. */
export async function requestFolderDeletion(
  workspace: Workspace,
  tree: FolderTree,
  folder: LibraryFolder,
): Promise<boolean> {
  const { id: folderId, name } = folder;
  if (folder.storage === 'local') {
    const isConfirmed = await confirmAction({
      title: t('folders.deleteTitle', { name }),
      message: t('folders.deleteLocalMessage', { count: tree.countAssets(folder) }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) await deleteLocalFolder(workspace, tree, folder);
    return isConfirmed;
  }

  const deviceAssets = selectAssetsInFolders(
    workspace.userData.getData().assets.values(),
    tree.listSubtree(folder),
  );
  if (deviceAssets.some((asset) => asset.uploadedAt === null)) {
    throw new AppError('folder_has_uploads');
  }
  await workspace.outbox.enqueue({ type: 'folder.delete', folderId, name });
  showToast(t('folders.deleted', { name }), {
    label: t('common.undo'),
    onPress: () => workspace.outbox.enqueue({ type: 'folder.restore', folderId, name }),
  });
  return true;
}
