import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, showErrorToast } from '@/components';
import { confirmSharing } from '@/features/assets';
import { FolderPickerSheet, requestClipSourceUpload, useFolderTree } from '@/features/folders';
import { useWorkspace } from '@/features/workspace';
import { copyAsset } from '@/lib/library/assetCommands';
import type { LibraryAsset, LibraryFolder } from '@/lib/library/types';

import { AssetPickerSheet } from './AssetPickerSheet';

interface SharedAssetPickerProps {
  title: string;
  /** A private or local asset that is already chosen, which leaves only the folder to pick. */
  assetToCopy?: LibraryAsset;
  /** The asset's copy or upload may still be in the outbox. */
  onPick(assetId: string): void;
  onClose(): void;
}

/** Picks an asset that the team may see. A private or local one is first copied to a shared folder. */
export function SharedAssetPicker({
  title,
  assetToCopy,
  onPick,
  onClose,
}: SharedAssetPickerProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { tree } = useFolderTree();
  const [pickedAsset, setPickedAsset] = useState<LibraryAsset>();
  const unsharedAsset = assetToCopy ?? pickedAsset;

  function pickAsset(asset: LibraryAsset): void {
    if (tree.findFolder(asset.folderId)?.visibility === 'shared') onPick(asset.id);
    else setPickedAsset(asset);
  }

  async function pickCopy(asset: LibraryAsset, folder: LibraryFolder): Promise<void> {
    if (!(await confirmSharing(tree, [asset], folder))) return;
    if (!(await requestClipSourceUpload(workspace, tree, [asset], 'copy'))) return;
    onPick(await copyAsset(workspace, asset, tree.toDestination(folder)));
  }

  if (!unsharedAsset) {
    return <AssetPickerSheet title={title} onPick={pickAsset} onClose={onClose} />;
  }
  return (
    <FolderPickerSheet
      title={t('assetSharing.copyTitle')}
      isDisabled={(folder) => folder.visibility !== 'shared'}
      onPick={(folder) => pickCopy(unsharedAsset, folder).catch(showErrorToast)}
      onClose={assetToCopy ? onClose : () => setPickedAsset(undefined)}
    >
      <Banner
        icon="lock-closed-outline"
        message={t('assetSharing.copyMessage', { title: unsharedAsset.title })}
      />
    </FolderPickerSheet>
  );
}
