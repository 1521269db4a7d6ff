import { t } from 'i18next';

import { confirmAction } from '@/components';
import { formatBytes } from '@/lib/format';
import { listUnsentSources, uploadSources } from '@/lib/library/clipCommands';
import { sumFileSizes } from '@/lib/library/deviceCopies';
import { createFolder } from '@/lib/library/folderCommands';
import type { FolderTree } from '@/lib/library/FolderTree';
import type { Workspace } from '@/lib/workspace/Workspace';

async function getOrCreatePrivateBin(
  workspace: Workspace,
  tree: FolderTree,
  name: string,
): Promise<string> {
  const existing = tree
    .listBins('server')
    .find(
      (bin) =>
        bin.name === name && bin.visibility === 'private' && bin.ownerId === workspace.userId,
    );
  return (
    existing?.id ??
    createFolder(workspace, { storage: 'server', parentId: null, name, visibility: 'private' })
  );
}

/**
 * Call this before `assets` go to the server. If any is a clip of a local video, it asks and then
 * queues that video for the member's private bin. Resolves with false when the member declines.
 */
export async function requestClipSourceUpload(
  workspace: Workspace,
  tree: FolderTree,
  assets: { id: string }[],
  transfer: 'move' | 'copy',
): Promise<boolean> {
  const movedAssets = transfer === 'move' ? assets : [];
  const sources = listUnsentSources(workspace.userData.getData(), assets, movedAssets);
  if (sources.length === 0) return true;
  const name = t('folders.defaultBin');
  const size = formatBytes(sumFileSizes(sources));
  const isConfirmed = await confirmAction({
    title: t('clips.uploadSourceTitle'),
    message: t('clips.uploadSourceMessage', { count: sources.length, size, name }),
    confirmLabel: t('clips.uploadSourceAction'),
  });
  if (!isConfirmed) return false;
  const folderId = await getOrCreatePrivateBin(workspace, tree, name);
  await uploadSources(workspace, sources, { storage: 'server', folderId, ancestorIds: [] });
  return true;
}
