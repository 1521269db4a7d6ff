import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, showErrorToast, showToast, useActionMenu } from '@/components';
import { useWorkspace } from '@/features/workspace';
import type { Visibility } from '@/lib/api';
import { AppError } from '@/lib/errors';
import {
  moveFolderToServer,
  selectAssetsInFolders,
  updateFolder,
} from '@/lib/library/folderCommands';
import type { LibraryFolder, Storage } from '@/lib/library/types';

import { requestClipSourceUpload } from './clipSourcePrompt';
import { FolderPickerSheet } from './FolderPickerSheet';
import { confirmVisibility } from './folderPrompts';
import { useFolderTree } from './FolderTreeProvider';

interface MoveFolderSheetProps {
  folder: LibraryFolder;
  storage: Storage;
  onClose(): void;
}

export function MoveFolderSheet({ folder, storage, onClose }: MoveFolderSheetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { tree } = useFolderTree();
  const showMenu = useActionMenu();

  async function uploadFolder(parentId: string | null, visibility: Visibility): Promise<void> {
    const deviceAssets = workspace.userData.getData().assets.values();
    const assets = selectAssetsInFolders(deviceAssets, tree.listSubtree(folder));
    if (!(await requestClipSourceUpload(workspace, tree, assets, 'move'))) return;
    await moveFolderToServer(workspace, tree, folder, { parentId, visibility });
    showToast(t('folders.movingToServer', { name: folder.name }));
  }

  async function moveFolder(parent?: LibraryFolder): Promise<void> {
    const parentId = parent?.id ?? null;
    const errorCode = tree.findMoveError(folder, parentId);
    if (errorCode) throw new AppError(errorCode);
    onClose();
    const isParentPrivate = parent?.visibility === 'private';
    if (folder.storage === storage) {
      const becomesPrivate = isParentPrivate && folder.visibility === 'shared';
      if (becomesPrivate && !(await confirmVisibility(folder, 'private'))) return;
      // The server infers `visibility`, but `discardEntry` needs it to keep later captures private.
      await updateFolder(
        workspace,
        folder,
        becomesPrivate ? { parentId, visibility: 'private' } : { parentId },
      );
    } else if (isParentPrivate) {
      await uploadFolder(parentId, 'private');
    } else {
      showMenu(t('folders.chooseAudience', { name: folder.name }), [
        {
          label: t('folders.audience.private'),
          icon: 'lock-closed-outline',
          onPress: () => uploadFolder(parentId, 'private'),
        },
        {
          label: t('folders.audience.shared'),
          icon: 'people-outline',
          onPress: () => uploadFolder(parentId, 'shared'),
        },
      ]);
    }
  }

  return (
    <FolderPickerSheet
      title={t('folders.moveTitle', { name: folder.name })}
      initialStorage={storage}
      isDisabled={(candidate) => candidate.id === folder.id}
      onPick={(parent) => moveFolder(parent).catch(showErrorToast)}
      onClose={onClose}
    >
      <ListRow
        icon="albums-outline"
        title={t('folders.topLevel')}
        subtitle={t('folders.topLevelHint')}
        trailing={null}
        onPress={() => moveFolder().catch(showErrorToast)}
      />
    </FolderPickerSheet>
  );
}
