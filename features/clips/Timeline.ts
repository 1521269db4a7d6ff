import type { VideoTiming } from '@/lib/device/video';
import type { TimeRange } from '@/lib/library/types';

const NTSC_FACTOR = 1000 / 1001;
const RATE_TOLERANCE = 0.005;

/** The frames from `inFrame` up to, but not including, `outFrame`. */
export interface FrameRange {
  inFrame: number;
  outFrame: number;
}

export function isValidRange({ inFrame, outFrame }: FrameRange): boolean {
  return outFrame > inFrame;
}

/** Decoders report 30000/1001 as 29.97, which drifts over a long video. */
function restoreExactRate(fps: number): number {
  const candidates = [Math.round(fps), Math.round(fps) * NTSC_FACTOR];
  return candidates.find((rate) => Math.abs(rate - fps) < RATE_TOLERANCE) ?? fps;
}

/** Converts between frames and seconds. Frame `frameCount` is the end of the video. */
export class Timeline {
  /** `boundaries` is the time of every frame, followed by the time at which the last one ends. */
  constructor(
    private readonly boundaries: number[],
    readonly fps: number,
  ) {}

  static fromConstantRate(timing: VideoTiming): Timeline {
    const fps = restoreExactRate(timing.fps);
    const frameCount = Math.max(Math.round(timing.durationSeconds * fps), 1);
    return new Timeline(
      Array.from({ length: frameCount + 1 }, (_, frame) => frame / fps),
      fps,
    );
  }

  get frameCount(): number {
    return this.boundaries.length - 1;
  }

  get fullRange(): FrameRange {
    return { inFrame: 0, outFrame: this.frameCount };
  }

  clampFrame(frame: number): number {
    return Math.min(Math.max(frame, 0), this.frameCount);
  }

  getSeconds(frame: number): number {
    return this.boundaries[this.clampFrame(frame)] ?? 0;
  }

  getElapsedSeconds(frame: number): number {
    return this.getSeconds(frame) - this.getSeconds(0);
  }

  /** The middle of the frame, where a player's rounding cannot reach a neighbour. */
  getSeekSeconds(frame: number): number {
    return (this.getSeconds(frame) + this.getSeconds(frame + 1)) / 2;
  }

  getFraction(frame: number): number {
    return this.getElapsedSeconds(frame) / this.getElapsedSeconds(this.frameCount);
  }

  /** Returns the frame that is on screen at `seconds`. */
  findFrame(seconds: number): number {
    let low = 0;
    let high = this.frameCount;
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if (this.getSeconds(middle) <= seconds) low = middle;
      else high = middle - 1;
    }
    return low;
  }

  findFrameAtFraction(fraction: number): number {
    return this.findFrame(this.getSeconds(0) + fraction * this.getElapsedSeconds(this.frameCount));
  }

  toTimeRange({ inFrame, outFrame }: FrameRange): TimeRange {
    return { startSeconds: this.getSeconds(inFrame), endSeconds: this.getSeconds(outFrame) };
  }

  /** Numbers the frames of `range` from 0. Their times stay those of the file. */
  sliceRange({ startSeconds, endSeconds }: TimeRange): Timeline {
    const halfFrameSeconds = 0.5 / this.fps;
    const inFrame = Math.min(this.findFrame(startSeconds + halfFrameSeconds), this.frameCount - 1);
    const outFrame = Math.max(this.findFrame(endSeconds + halfFrameSeconds), inFrame + 1);
    return new Timeline(this.boundaries.slice(inFrame, outFrame + 1), this.fps);
  }
}
