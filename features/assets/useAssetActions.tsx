import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast, ToolButton } from '@/components';
import { FolderPickerSheet, requestClipSourceUpload, useFolderTree } from '@/features/folders';
import { useHasPermission, useWorkspace } from '@/features/workspace';
import { copyAsset, moveAssets } from '@/lib/library/assetCommands';
import { isOnlyCopy } from '@/lib/library/assetFields';
import type { LibraryAsset, LibraryFolder } from '@/lib/library/types';

import { confirmSharing, requestAssetDeletion } from './assetPrompts';

type Transfer = 'move' | 'copy';

interface AssetActions {
  /** True when the member may rename, move and delete every one of the assets. */
  canManage: boolean;
  /** The Move, Copy and Delete buttons. */
  buttons: ReactNode;
  /** The open folder picker, which the caller renders. */
  sheet: ReactNode;
  startMove(): void;
}

export function useAssetActions(
  assets: LibraryAsset[],
  callbacks: { onTransferred?(): void; onDeleted(): void },
): AssetActions {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { tree } = useFolderTree();
  const canManage =
    useHasPermission('content.manage_all') ||
    assets.every(({ ownerId }) => ownerId === workspace.userId);
  const [transfer, setTransfer] = useState<Transfer | null>(null);

  async function transferAssets(kind: Transfer, folder: LibraryFolder): Promise<void> {
    if (!(await confirmSharing(tree, assets, folder))) return;
    const isUpload = folder.storage === 'server';
    if (isUpload && !(await requestClipSourceUpload(workspace, tree, assets, kind))) return;
    setTransfer(null);
    const destination = tree.toDestination(folder);
    if (kind === 'move') {
      await moveAssets(workspace, assets, destination);
    } else {
      showToast(t('assets.copying'));
      for (const asset of assets) await copyAsset(workspace, asset, destination);
    }
    showToast(t(`assets.transferred.${kind}`, { name: folder.name }));
    callbacks.onTransferred?.();
  }

  async function deleteSelection(): Promise<void> {
    if (await requestAssetDeletion(workspace, assets).catch(showErrorToast)) callbacks.onDeleted();
  }

  return {
    canManage,
    startMove: () => setTransfer('move'),
    buttons: (
      <>
        {canManage && (
          <ToolButton
            icon="folder-outline"
            label={t('common.move')}
            onPress={() => setTransfer('move')}
          />
        )}
        <ToolButton
          icon="copy-outline"
          label={t('common.copy')}
          onPress={() => setTransfer('copy')}
        />
        {canManage && (
          <ToolButton
            icon="trash-outline"
            tone="warning"
            label={t('common.delete')}
            onPress={deleteSelection}
          />
        )}
      </>
    ),
    sheet: transfer && (
      <FolderPickerSheet
        title={t(`assets.transferTitle.${transfer}`)}
        canSwitchStorage={transfer === 'copy' || assets.every(isOnlyCopy)}
        onPick={(folder) => transferAssets(transfer, folder).catch(showErrorToast)}
        onClose={() => setTransfer(null)}
      />
    ),
  };
}
