import { t } from 'i18next';

import { type MenuAction, showSettingsToast, showToast } from '@/components';
import { formatBytes } from '@/lib/format';
import { isOnlyCopy } from '@/lib/library/assetFields';
import { exportOriginal, setKeptOffline } from '@/lib/library/deviceCopies';
import type { LibraryAsset } from '@/lib/library/types';
import type { Workspace } from '@/lib/workspace/Workspace';

function prepareFile(workspace: Workspace, asset: LibraryAsset): Promise<string> {
  if (!asset.deviceCopy) showToast(t('assets.downloading', { size: formatBytes(asset.sizeBytes) }));
  return exportOriginal(workspace, asset);
}

export async function openWithOtherApp(workspace: Workspace, asset: LibraryAsset): Promise<void> {
  await workspace.device.sharing.openFile(await prepareFile(workspace, asset), asset.mime);
}

async function shareFile(workspace: Workspace, asset: LibraryAsset): Promise<void> {
  await workspace.device.sharing.shareFile(await prepareFile(workspace, asset), asset.mime);
}

async function saveToGallery(workspace: Workspace, asset: LibraryAsset): Promise<void> {
  const { gallery } = workspace.device;
  if (await gallery.requestAccess('write')) {
    await gallery.saveFile(await prepareFile(workspace, asset));
    showToast(t('assets.savedToGallery'));
  } else {
    showSettingsToast(t('importing.deniedTitle'));
  }
}

async function keepOffline(workspace: Workspace, asset: LibraryAsset): Promise<void> {
  showToast(t('assets.downloading', { size: formatBytes(asset.sizeBytes) }));
  await setKeptOffline(workspace, asset, true);
  showToast(t('assets.availableOffline'));
}

/** Lists the ways to get the original onto the phone or into another app. */
export function listFileActions(workspace: Workspace, asset: LibraryAsset): (MenuAction | false)[] {
  const isKeptOffline = !!asset.deviceCopy?.isKeptOffline;
  return [
    {
      label: t('assets.shareFile'),
      icon: 'share-outline',
      onPress: () => shareFile(workspace, asset),
    },
    asset.kind !== 'document' && {
      label: t('assets.saveToGallery'),
      icon: 'download-outline',
      onPress: () => saveToGallery(workspace, asset),
    },
    !isKeptOffline &&
      !isOnlyCopy(asset) && {
        label: t('assets.keepOffline'),
        icon: 'cloud-download-outline',
        onPress: () => keepOffline(workspace, asset),
      },
    isKeptOffline && {
      label: t('assets.stopKeepingOffline'),
      icon: 'cloud-offline-outline',
      onPress: () => setKeptOffline(workspace, asset, false),
    },
  ];
}
