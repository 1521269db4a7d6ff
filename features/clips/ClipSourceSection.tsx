import { t } from 'i18next';
import type { ReactNode } from 'react';

import { ListRow, ListSkeleton, Section } from '@/components';
import { AssetRow, openAsset, useAsset } from '@/features/assets';
import type { LibraryAsset } from '@/lib/library/types';

import { formatTimecode } from './timecode';

function describeRange({ deviceCopy, remote }: LibraryAsset): string {
  if (!deviceCopy?.clip) {
    return t('clips.frameRange', { inFrame: remote?.inFrame, outFrame: remote?.outFrame });
  }
  const { startSeconds, endSeconds } = deviceCopy.clip;
  return t('clips.timeRange', {
    start: formatTimecode(startSeconds),
    end: formatTimecode(endSeconds),
  });
}

export function ClipSourceSection({ asset }: { asset: LibraryAsset }): ReactNode {
  const sourceId = asset.deviceCopy?.clip?.sourceAssetId ?? asset.remote?.sourceAssetId;
  if (!sourceId) return null;
  return (
    <Section title={t('clips.source')}>
      <SourceRow sourceId={sourceId} subtitle={describeRange(asset)} />
    </Section>
  );
}

function SourceRow({ sourceId, subtitle }: { sourceId: string; subtitle: string }): ReactNode {
  const { asset, query } = useAsset(sourceId);
  if (asset) return <AssetRow asset={asset} subtitle={subtitle} onPress={() => openAsset(asset)} />;
  if (!query.error && !query.isPaused) return <ListSkeleton rowCount={1} />;
  return (
    <ListRow
      icon="videocam-off-outline"
      color="onSurfaceVariant"
      title={t('clips.sourceUnavailable')}
    />
  );
}
