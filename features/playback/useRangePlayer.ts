import { useEvent, useEventListener } from 'expo';
import { useRef, useState } from 'react';

import type { TimeRange } from '@/lib/library/types';

import { type Playback, type PlayerCallbacks, seekPlayer, usePlayer } from './usePlayer';

const TIME_UPDATE_INTERVAL_SECONDS = 1 / 30;
/** Android truncates a position to milliseconds, which would show the frame before the range. */
const SEEK_MARGIN_SECONDS = 0.002;

export interface RangePlayback extends Playback {
  seconds: number;
  isPlaying: boolean;
  playRange(): void;
  pauseAt(seconds: number): void;
}

/** Plays `range` of `uri` in a loop. While it is paused, any position can be shown. */
export function useRangePlayer(
  uri: string,
  range: TimeRange,
  options: { autoplay: boolean } & Pick<PlayerCallbacks, 'onError'>,
): RangePlayback {
  const startSeconds = range.startSeconds + SEEK_MARGIN_SECONDS;
  const [seconds, setSeconds] = useState(startSeconds);
  const isPausedByUser = useRef(!options.autoplay);
  const { player, isLoading } = usePlayer(uri, {
    ...options,
    startSeconds: seconds,
    timeUpdateIntervalSeconds: TIME_UPDATE_INTERVAL_SECONDS,
  });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });

  function seekTo(targetSeconds: number): void {
    setSeconds(targetSeconds);
    seekPlayer(player, targetSeconds);
  }

  function pauseAt(targetSeconds: number): void {
    isPausedByUser.current = true;
    player.pause();
    seekTo(targetSeconds);
  }

  function playRange(): void {
    isPausedByUser.current = false;
    if (seconds < range.startSeconds || seconds >= range.endSeconds) seekTo(startSeconds);
    player.play();
  }

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    // A paused player can report its old position until a seek completes.
    if (!player.playing) return;
    if (currentTime >= range.endSeconds) seekTo(startSeconds);
    else setSeconds(currentTime);
  });
  useEventListener(player, 'playToEnd', () => {
    // A seek to the end also sends this event.
    if (isPausedByUser.current) return;
    seekTo(startSeconds);
    player.play();
  });

  return { player, isLoading, seconds, isPlaying, playRange, pauseAt };
}
