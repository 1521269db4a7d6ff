import { useEventListener } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

export interface PlayerCallbacks {
  onTimeUpdate?(seconds: number): void;
  /** Receives the position at which playback failed. */
  onError?(seconds: number): void;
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
  const [isLoading, setIsLoading] = useState(true);
  const startedPlayer = useRef<VideoPlayer>(null);
  const player = useVideoPlayer(uri, (created) => {
    created.timeUpdateEventInterval = options.timeUpdateIntervalSeconds;
  });

  const handleStatus = useEffectEvent((status: VideoPlayerStatus) => {
    // A player is idle both before it loads and after it ends.
    if (status !== 'idle') setIsLoading(status === 'loading');
    if (status === 'error') options.onError?.(player.currentTime);
    if (status !== 'readyToPlay' || startedPlayer.current === player) return;
    startedPlayer.current = player;
    if (options.startSeconds) seekPlayer(player, options.startSeconds);
    if (options.autoplay && isFocused) player.play();
  });

  useEffect(() => {
    const subscription = player.addListener('statusChange', ({ status }) => handleStatus(status));
    // A local file can finish loading before this effect runs.
    const initialCheck = setTimeout(() => handleStatus(player.status));
    return () => {
      subscription.remove();
      clearTimeout(initialCheck);
    };
  }, [player]);
  useEventListener(player, 'timeUpdate', ({ currentTime }) => options.onTimeUpdate?.(currentTime));
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  return { player, isLoading };
}
