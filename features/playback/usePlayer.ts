import { useEventListener } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useRef, useState } from 'react';

export interface PlayerCallbacks {
  onTimeUpdate?(seconds: number): void;
  /** Receives the position at which playback failed. */
  onError?(seconds: number): void;
  onEnd?(): void;
}

interface PlayerOptions extends PlayerCallbacks {
  autoplay: boolean;
  startSeconds?: number;
  timeUpdateIntervalSeconds: number;
}

export interface Playback {
  player: VideoPlayer;
  isLoading: boolean;
}

/** Unlike `seekBy`, this is exact. */
export function seekPlayer(player: VideoPlayer, seconds: number): void {
  player.currentTime = seconds;
}

/** Creates a player for `uri` that pauses when another screen covers its own. */
export function usePlayer(uri: string, options: PlayerOptions): Playback {
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<VideoPlayerStatus>('loading');
  const startedPlayer = useRef<VideoPlayer>(null);
  const player = useVideoPlayer(uri, (created) => {
    created.timeUpdateEventInterval = options.timeUpdateIntervalSeconds;
  });

  useEventListener(player, 'statusChange', (event) => {
    setStatus(event.status);
    if (event.status === 'error') options.onError?.(player.currentTime);
    if (event.status !== 'readyToPlay' || startedPlayer.current === player) return;
    startedPlayer.current = player;
    if (options.startSeconds) seekPlayer(player, options.startSeconds);
    if (options.autoplay && isFocused) player.play();
  });
  useEventListener(player, 'timeUpdate', ({ currentTime }) => options.onTimeUpdate?.(currentTime));
  useEventListener(player, 'playToEnd', () => options.onEnd?.());
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  return { player, isLoading: status === 'loading' };
}
