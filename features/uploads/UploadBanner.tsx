import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { useUploadStatus } from '@/features/assets';
import { useWorkspace } from '@/features/workspace';
import type { LibraryAsset } from '@/lib/library/types';

import { useUploadLabel } from './useUploadQueue';

/** The upload state of one asset, with the reason and Retry when it failed. */
export function UploadBanner({ asset }: { asset: LibraryAsset }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useWorkspace();
  const status = useUploadStatus(asset);
  const message = useUploadLabel(status);
  if (!status) return null;
  if (status.state !== 'failed') {
    return <Banner tone="tonal" icon="cloud-upload-outline" message={message} />;
  }
  return (
    <Banner
      tone="warning"
      icon="alert-circle"
      message={message}
      action={{
        label: t('common.retry'),
        onPress: () => outbox.retryEntries([status.failedEntry.id]),
      }}
    />
  );
}
