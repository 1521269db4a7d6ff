import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  confirmAction,
  IconButton,
  IconCircle,
  ListRow,
  ProgressBar,
  showErrorToast,
} from '@/components';
import { AssetRow, type UploadStatus, useUploadStatus } from '@/features/assets';
import { useWorkspace } from '@/features/workspace';
import { formatBytes, joinDetails } from '@/lib/format';
import { discardEntry } from '@/lib/library/recovery';
import type { LibraryAsset } from '@/lib/library/types';
import { describeOperation } from '@/lib/sync/operations';
import type { OutboxEntry } from '@/lib/sync/types';

import { useUploadLabel } from './useUploadQueue';

export function UploadRow({
  entry,
  asset,
}: {
  entry: OutboxEntry;
  asset: LibraryAsset;
}): ReactNode {
  const status = useUploadStatus(asset);
  const label = useUploadLabel(status);
  return (
    <View>
      <AssetRow
        asset={asset}
        subtitle={joinDetails(formatBytes(asset.sizeBytes), label)}
        trailing={<RowActions entry={entry} status={status} />}
      />
      {status?.state === 'uploading' && (
        <ProgressBar label={asset.title} progress={status.fraction} />
      )}
    </View>
  );
}

export function ChangeRow({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const status: UploadStatus = entry.errorCode
    ? { state: 'failed', failedEntry: entry }
    : { state: 'pending' };
  return (
    <ListRow
      title={t(`operations.${entry.operation.type}`, {
        label: describeOperation(entry.operation).label,
      })}
      subtitle={useUploadLabel(status)}
      leading={<IconCircle icon="sync" size={56} tone={entry.errorCode ? 'warning' : 'neutral'} />}
      trailing={<RowActions entry={entry} status={status} />}
    />
  );
}

function RowActions({
  entry,
  status,
}: {
  entry: OutboxEntry;
  status: UploadStatus | null;
}): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const kind = entry.operation.type === 'upload.send' ? 'upload' : 'change';

  async function requestDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`uploads.discard.${kind}.title`),
      message: t(`uploads.discard.${kind}.message`),
      confirmLabel: t(`uploads.discard.${kind}.action`),
      destructive: true,
    });
    if (isConfirmed) await discardEntry(workspace, entry).catch(showErrorToast);
  }

  return (
    <>
      {status?.state === 'failed' && (
        <IconButton
          icon="refresh"
          tone="tonal"
          label={t('common.retry')}
          onPress={() => workspace.outbox.retryEntries([status.failedEntry.id])}
        />
      )}
      <IconButton
        icon="close"
        label={t(`uploads.discard.${kind}.action`)}
        onPress={requestDiscard}
      />
    </>
  );
}
