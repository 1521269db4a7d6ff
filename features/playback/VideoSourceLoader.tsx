import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, LoadingState, QueryPlaceholder } from '@/components';
import { useWorkspace } from '@/features/workspace';
import { getPlaybackSourcesOptions, type PlaybackSources } from '@/lib/api';
import { AppError } from '@/lib/errors';
import { isOnlyCopy } from '@/lib/library/assetFields';
import type { LibraryAsset } from '@/lib/library/types';
import { useIsMicrophoneLive } from '@/lib/streaming/liveInputs';

import { ProcessingState } from './ProcessingBanner';
import { listSourceUrls, type PlaybackPurpose } from './sourceOrder';
import { useUnfinishedProcessing } from './useUnfinishedProcessing';

export interface PlayableSource {
  uri: string;
  /** Moves on to the next source. */
  onError(): void;
}

interface VideoSourceLoaderProps {
  asset: LibraryAsset;
  purpose: PlaybackPurpose;
  /** Shown above the message while there is no source. */
  placeholderHeader?: ReactNode;
  children(source: PlayableSource): ReactNode;
}

/** A new token changes a signed URL, but not its last segment. */
function getFileName(uri: string): string {
  return uri.slice(uri.lastIndexOf('/') + 1);
}

/** Finds the best source that plays, starting with the phone's file, or shows why there is none. */
export function VideoSourceLoader({
  asset,
  purpose,
  placeholderHeader,
  children,
}: VideoSourceLoaderProps): ReactNode {
  const { t } = useTranslation();
  const { client, device, deviceFiles, queryClient } = useWorkspace();
  const [failedFileNames, setFailedFileNames] = useState<string[]>([]);
  const processing = useUnfinishedProcessing(asset);
  const isMicrophoneLive = useIsMicrophoneLive();
  const isUploaded = asset.remote?.uploadState === 'done';

  function selectUri(sources?: PlaybackSources): string | undefined {
    return [
      ...(asset.deviceCopy ? [deviceFiles.getOriginalUri(asset.deviceCopy)] : []),
      ...(sources ? listSourceUrls(sources, purpose, device.video.canPlayFormat(sources)) : []),
    ].find((candidate) => !failedFileNames.includes(getFileName(candidate)));
  }

  const queryOptions = getPlaybackSourcesOptions({ client, path: { asset_id: asset.id } });
  const query = useQuery({
    ...queryOptions,
    // Every response has new URLs, so a refetch would restart the player.
    enabled: ({ state }) => isUploaded && !selectUri(state.data),
    gcTime: 0,
    staleTime: 0,
    meta: { persist: false },
  });
  const uri = selectUri(query.data);

  async function retryPlayback(): Promise<void> {
    await queryClient.resetQueries({ queryKey: queryOptions.queryKey });
    setFailedFileNames([]);
  }

  function renderPlaceholder(): ReactNode {
    if (isMicrophoneLive) {
      return <EmptyState icon="radio-outline" title={t('streaming.playbackBlocked')} />;
    }
    if (processing && !query.isPaused) {
      return <ProcessingState assetId={asset.id} status={processing} />;
    }
    if (query.data || isOnlyCopy(asset)) {
      return <ErrorState error={new AppError('playback_failed')} onRetry={retryPlayback} />;
    }
    if (!isUploaded) {
      return <EmptyState icon="cloud-upload-outline" title={t('playback.notUploaded')} />;
    }
    return (
      <QueryPlaceholder query={query} skeleton={<LoadingState message={t('playback.opening')} />} />
    );
  }

  if (uri && !isMicrophoneLive) {
    return children({
      uri,
      onError: () => setFailedFileNames([...failedFileNames, getFileName(uri)]),
    });
  }
  return (
    <>
      {placeholderHeader}
      {renderPlaceholder()}
    </>
  );
}
