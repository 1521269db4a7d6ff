import { type ReactNode, useState } from 'react';

import type { LibraryAsset } from '@/lib/library/types';

import { RangePlayer } from './RangePlayer';
import { UrlPlayer } from './UrlPlayer';
import { type PlayableSource, VideoSourceLoader } from './VideoSourceLoader';

interface AssetPlayerProps {
  asset: LibraryAsset;
  onTimeUpdate?(seconds: number): void;
}

/** Fills its parent. After an error it continues from the same position. */
export function AssetPlayer({ asset, onTimeUpdate }: AssetPlayerProps): ReactNode {
  const [resumeSeconds, setResumeSeconds] = useState(0);
  const clip = asset.deviceCopy?.clip;

  function renderPlayer(source: PlayableSource): ReactNode {
    if (clip) return <RangePlayer source={source} range={clip} />;
    return (
      <UrlPlayer
        key={source.uri}
        url={source.uri}
        startSeconds={resumeSeconds}
        onTimeUpdate={onTimeUpdate}
        onError={(seconds) => {
          if (seconds > 0) setResumeSeconds(seconds);
          source.onError();
        }}
      />
    );
  }

  return (
    <VideoSourceLoader asset={asset} purpose="watching">
      {renderPlayer}
    </VideoSourceLoader>
  );
}
