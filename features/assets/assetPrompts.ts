import { t } from 'i18next';

import { confirmAction, showToast } from '@/components';
import { deleteAssets, restoreAssets } from '@/lib/library/assetCommands';
import { isOnlyCopy } from '@/lib/library/assetFields';
import type { FolderTree } from '@/lib/library/FolderTree';
import type { LibraryAsset, LibraryFolder } from '@/lib/library/types';
import { selectVersionStack } from '@/lib/library/versions';
import type { Workspace } from '@/lib/workspace/Workspace';

/** Asks only when putting `assets` into `folder` would reveal one of them to the team. */
export async function confirmSharing(
  tree: FolderTree,
  assets: LibraryAsset[],
  folder: LibraryFolder,
): Promise<boolean> {
  const count = assets.filter(
    (asset) => tree.findFolder(asset.folderId)?.visibility !== 'shared',
  ).length;
  if (count === 0 || folder.visibility === 'private') return true;
  return confirmAction({
    title: t('assets.shareTitle'),
    message: t('assets.shareMessage', { count, name: folder.name }),
    confirmLabel: t('assets.shareAction'),
  });
}

/** Asks first when an only copy would go, and otherwise offers Undo. Resolves true when deleted. */
export async function requestAssetDeletion(
  workspace: Workspace,
  assets: LibraryAsset[],
): Promise<boolean> {
  const deviceAssets = [...workspace.userData.getData().assets.values()];
  // An asset is deleted with its versions, any of which may be an only copy.
  const onlyCopyCount = assets.filter((asset) =>
    selectVersionStack(deviceAssets, asset).some(({ uploadedAt }) => uploadedAt === null),
  ).length;
  const isConfirmed =
    onlyCopyCount === 0 ||
    (await confirmAction({
      title: t('assets.deleteTitle'),
      message: t('assets.deleteOnlyCopy', { count: onlyCopyCount }),
      confirmLabel: t('common.delete'),
      destructive: true,
    }));
  if (!isConfirmed) return false;

  await deleteAssets(workspace, assets);
  const trashedAssets = assets.filter((asset) => !isOnlyCopy(asset));
  if (trashedAssets.length > 0) {
    showToast(t('assets.deleted', { count: trashedAssets.length }), {
      label: t('common.undo'),
      onPress: () => restoreAssets(workspace, trashedAssets),
    });
  }
  return true;
}
