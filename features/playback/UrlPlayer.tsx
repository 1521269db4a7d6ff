import type { ReactNode } from 'react';

import { type PlayerCallbacks, usePlayer } from './usePlayer';
import { VideoSurface } from './VideoSurface';

const TIME_UPDATE_INTERVAL_SECONDS = 0.5;

interface UrlPlayerProps extends PlayerCallbacks {
  /** An HLS master playlist or a video file. It must need no headers. */
  url: string;
  startSeconds?: number;
  hasControls?: boolean;
}

/** Fills its parent, and plays as soon as `url` has loaded. */
export function UrlPlayer({ url, hasControls = true, ...options }: UrlPlayerProps): ReactNode {
  const playback = usePlayer(url, {
    ...options,
    autoplay: true,
    timeUpdateIntervalSeconds: options.onTimeUpdate ? TIME_UPDATE_INTERVAL_SECONDS : 0,
  });
  return <VideoSurface {...playback} hasControls={hasControls} />;
}
