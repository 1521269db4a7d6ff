export interface VideoFormat {
  mime: string;
  /** ffmpeg's name of the codec, such as `h264` or `hevc`. */
  videoCodec: string;
  isHdr: boolean;
}

export interface VideoTiming {
  /** The average rate. */
  fps: number;
  durationSeconds: number;
}

export interface VideoDecoder {
  canPlayFormat(format: VideoFormat): boolean;
  readTiming(uri: string): Promise<VideoTiming>;
  /** Returns the URI of a small temporary JPEG of a frame near `seconds`. */
  extractFrame(uri: string, seconds: number): Promise<string>;
}
