import { type PlayableSource, type RangePlayback, useRangePlayer } from '@/features/playback';

import { type FrameRange, isValidRange, type Timeline } from './Timeline';

interface FramePlayback extends RangePlayback {
  frame: number;
  /** Pauses on `frame`. */
  showFrame(frame: number): void;
}

/** Loops `range`, or the whole video while the range is invalid. */
export function useFramePlayer(
  { uri, onError }: PlayableSource,
  timeline: Timeline,
  range: FrameRange,
): FramePlayback {
  const loopedRange = timeline.toTimeRange(isValidRange(range) ? range : timeline.fullRange);
  const playback = useRangePlayer(uri, loopedRange, { autoplay: false, onError });
  return {
    ...playback,
    frame: timeline.findFrame(playback.seconds),
    showFrame: (frame) => playback.pauseAt(timeline.getSeekSeconds(timeline.clampFrame(frame))),
  };
}
