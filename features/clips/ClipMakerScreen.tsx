import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackButton, Header, LoadingState, QueryPlaceholder } from '@/components';
import { AssetToolScreen } from '@/features/assets';
import { type PlayableSource, VideoSourceLoader } from '@/features/playback';
import type { LibraryAsset } from '@/lib/library/types';

import { ClipMaker } from './ClipMaker';
import { useTimeline } from './useTimeline';

export function ClipMakerScreen(): ReactNode {
  return (
    <AssetToolScreen>
      {(asset) => (
        <VideoSourceLoader
          asset={asset}
          purpose="clipping"
          placeholderHeader={<PlaceholderHeader />}
        >
          {(source) => <TimelineLoader asset={asset} source={source} />}
        </VideoSourceLoader>
      )}
    </AssetToolScreen>
  );
}

function PlaceholderHeader(): ReactNode {
  const { t } = useTranslation();
  return <Header title={t('clips.title')} leading={<BackButton icon="close" />} />;
}

function TimelineLoader(props: { asset: LibraryAsset; source: PlayableSource }): ReactNode {
  const { t } = useTranslation();
  const query = useTimeline(props.asset);
  if (query.data) return <ClipMaker {...props} timeline={query.data} />;
  return (
    <>
      <PlaceholderHeader />
      <QueryPlaceholder query={query} skeleton={<LoadingState message={t('playback.opening')} />} />
    </>
  );
}
