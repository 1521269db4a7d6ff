import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { MIN_TOUCH_SIZE } from '@/constants/theme';

import type { FrameRange, Timeline } from './Timeline';

export const HANDLE_WIDTH = 12;
/** How far a handle's touch target extends into the range. The rest of it lies outside. */
const HANDLE_INNER_REACH = 10;

export interface Scrubbing {
  timeline: Timeline;
  frame: number;
  range: FrameRange;
  onSeek(frame: number): void;
  onRangeChange(range: FrameRange): void;
}

interface DragTarget {
  /** Null moves only the playhead. */
  mark: keyof FrameRange | null;
  /** The distance from the mark to the touch, so that the mark does not jump to the finger. */
  offset: number;
}

function isOnHandle(distanceOutsideRange: number): boolean {
  const distance = distanceOutsideRange + HANDLE_INNER_REACH;
  return distance >= 0 && distance <= MIN_TOUCH_SIZE;
}

/** A drag from a handle moves its mark, and any other touch moves the playhead. */
export function useScrubGesture(
  { timeline, range, onSeek, onRangeChange }: Scrubbing,
  trackWidth: number,
): PanGesture {
  const target = useSharedValue<DragTarget | null>(null);

  function findTarget(trackX: number): DragTarget {
    const inOffset = trackX - timeline.getFraction(range.inFrame) * trackWidth;
    const outOffset = trackX - timeline.getFraction(range.outFrame) * trackWidth;
    const isBeforeMiddle = inOffset + outOffset < 0;
    if (isBeforeMiddle && isOnHandle(-inOffset)) return { mark: 'inFrame', offset: inOffset };
    if (isOnHandle(outOffset)) return { mark: 'outFrame', offset: outOffset };
    return { mark: null, offset: 0 };
  }

  function moveTarget({ mark, offset }: DragTarget, trackX: number): void {
    let frame = timeline.findFrameAtFraction((trackX - offset) / trackWidth);
    if (mark === 'inFrame') frame = timeline.clampFrame(Math.min(frame, range.outFrame - 1));
    if (mark === 'outFrame') frame = timeline.clampFrame(Math.max(frame, range.inFrame + 1));
    if (mark) onRangeChange({ ...range, [mark]: frame });
    onSeek(frame);
  }

  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onBegin(({ x }) => {
      const touched = findTarget(x - HANDLE_WIDTH);
      target.set(touched);
      if (touched.mark) onSeek(range[touched.mark]);
      else moveTarget(touched, x - HANDLE_WIDTH);
    })
    .onUpdate(({ x }) => {
      // `target.set` is asynchronous on the JavaScript thread, so the first updates can read null.
      const dragged = target.get();
      if (dragged) moveTarget(dragged, x - HANDLE_WIDTH);
    })
    .onFinalize(() => target.set(null));
}
