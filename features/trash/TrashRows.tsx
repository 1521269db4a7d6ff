import { useMutation } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { t } from 'i18next';
import { type ReactNode, useState } from 'react';

import { Button, IconCircle, ListRow, showErrorToast, showToast } from '@/components';
import { TRASH_RETENTION_DAYS } from '@/constants/limits';
import { AssetRow, confirmSharing } from '@/features/assets';
import { FolderPickerSheet, useFolderTree } from '@/features/folders';
import { useWorkspace } from '@/features/workspace';
import { restoreAsset, restoreFolder, type TrashedAsset, type TrashedFolder } from '@/lib/api';
import { getErrorCode } from '@/lib/errors';
import { fromRemoteAsset } from '@/lib/library/assetFields';
import { LIBRARY_QUERIES } from '@/lib/workspace/invalidation';
import type { Workspace } from '@/lib/workspace/Workspace';

function describeRemainingTime(deletedAt: string): string {
  const count = TRASH_RETENTION_DAYS - dayjs().diff(deletedAt, 'day');
  return t('trash.daysLeft', { count: Math.max(count, 0) });
}

function announceRestore(workspace: Workspace, name: string): void {
  workspace.invalidateQueries(LIBRARY_QUERIES);
  showToast(t('trash.restored', { name }));
}

export function TrashedFolderRow({ folder }: { folder: TrashedFolder }): ReactNode {
  const workspace = useWorkspace();
  const restore = useMutation({
    mutationFn: () => restoreFolder({ client: workspace.client, path: { folder_id: folder.id } }),
    onSuccess: () => announceRestore(workspace, folder.name),
    onError: showErrorToast,
  });
  return (
    <ListRow
      title={folder.name}
      subtitle={describeRemainingTime(folder.deletedAt)}
      leading={<IconCircle icon="folder" tone="tonal" size={56} />}
      trailing={
        <Button
          pill
          tone="tonal"
          label={t('trash.restore')}
          loading={restore.isPending}
          onPress={() => restore.mutate()}
        />
      }
    />
  );
}

export function TrashedAssetRow({ asset }: { asset: TrashedAsset }): ReactNode {
  const workspace = useWorkspace();
  const { tree } = useFolderTree();
  const [needsFolder, setNeedsFolder] = useState(false);
  const libraryAsset = fromRemoteAsset(asset);
  const restore = useMutation({
    mutationFn: (folderId: string | null) =>
      restoreAsset({ client: workspace.client, path: { asset_id: asset.id }, body: { folderId } }),
    onSuccess: () => announceRestore(workspace, asset.title),
    onError: (error) =>
      getErrorCode(error) === 'folder_in_trash' ? setNeedsFolder(true) : showErrorToast(error),
  });
  return (
    <>
      <AssetRow
        asset={libraryAsset}
        subtitle={describeRemainingTime(asset.deletedAt)}
        trailing={
          <Button
            pill
            tone="tonal"
            label={t('trash.restore')}
            loading={restore.isPending}
            onPress={() => restore.mutate(null)}
          />
        }
      />
      {needsFolder && (
        <FolderPickerSheet
          title={t('trash.chooseFolder')}
          onClose={() => setNeedsFolder(false)}
          onPick={async (folder) => {
            if (!(await confirmSharing(tree, [libraryAsset], folder))) return;
            setNeedsFolder(false);
            restore.mutate(folder.id);
          }}
        />
      )}
    </>
  );
}
