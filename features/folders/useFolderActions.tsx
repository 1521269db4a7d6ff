import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type MenuAction, RenameSheet, showToast } from '@/components';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useHasPermission, useWorkspace } from '@/features/workspace';
import { updateFolder } from '@/lib/library/folderCommands';
import type { LibraryFolder, Storage } from '@/lib/library/types';

import { confirmVisibility, requestFolderDeletion } from './folderPrompts';
import { useFolderTree } from './FolderTreeProvider';
import { MoveFolderSheet } from './MoveFolderSheet';
import { NewFolderSheet } from './NewFolderSheet';

interface FolderActions {
  /** The open sheet, which the caller renders. */
  sheet: ReactNode;
  startNewFolder(storage: Storage, parent?: LibraryFolder): void;
  /** Lists what the member may do with `folder`. */
  listActions(folder: LibraryFolder, onDeleted?: () => void): MenuAction[];
}

export function useFolderActions(): FolderActions {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { tree } = useFolderTree();
  const canManageAll = useHasPermission('content.manage_all');
  const [sheet, setSheet] = useState<ReactNode>(null);
  const closeSheet = (): void => setSheet(null);

  function startNewFolder(storage: Storage, parent?: LibraryFolder): void {
    if (tree.canAddChild(parent?.id ?? null)) {
      setSheet(<NewFolderSheet storage={storage} parent={parent} onClose={closeSheet} />);
    } else showToast(t('errors.folder_depth_exceeded'));
  }

  function startRename(folder: LibraryFolder): void {
    setSheet(
      <RenameSheet
        title={t('folders.renameTitle')}
        name={folder.name}
        maxLength={MAX_NAME_LENGTH}
        onSave={(name) => updateFolder(workspace, folder, { name })}
        onClose={closeSheet}
      />,
    );
  }

  function startMove(folder: LibraryFolder, storage: Storage): void {
    setSheet(<MoveFolderSheet folder={folder} storage={storage} onClose={closeSheet} />);
  }

  function buildSharingAction(folder: LibraryFolder): MenuAction {
    if (folder.storage === 'local') {
      return {
        label: t('folders.moveToServer'),
        icon: 'cloud-upload-outline',
        onPress: () => startMove(folder, 'server'),
      };
    }
    const visibility = folder.visibility === 'shared' ? 'private' : 'shared';
    return {
      label: t(`folders.change.${visibility}.action`),
      icon: visibility === 'shared' ? 'people-outline' : 'lock-closed-outline',
      async onPress() {
        if (tree.findFolder(folder.parentId)?.visibility === 'private') {
          showToast(t('errors.parent_is_private'));
        } else if (await confirmVisibility(folder, visibility)) {
          await updateFolder(workspace, folder, { visibility });
        }
      },
    };
  }

  function listActions(folder: LibraryFolder, onDeleted?: () => void): MenuAction[] {
    const newFolder: MenuAction = {
      label: t('folders.newFolder'),
      icon: 'add',
      onPress: () => startNewFolder(folder.storage, folder),
    };
    if (folder.ownerId !== workspace.userId && !canManageAll) return [newFolder];
    return [
      newFolder,
      { label: t('common.rename'), icon: 'pencil-outline', onPress: () => startRename(folder) },
      {
        label: t('common.move'),
        icon: 'folder-outline',
        onPress: () => startMove(folder, folder.storage),
      },
      buildSharingAction(folder),
      {
        label: t('common.delete'),
        icon: 'trash-outline',
        destructive: true,
        async onPress() {
          if (await requestFolderDeletion(workspace, tree, folder)) onDeleted?.();
        },
      },
    ];
  }

  return { sheet, startNewFolder, listActions };
}
