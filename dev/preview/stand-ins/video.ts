import type { Thumbnail } from '@/lib/device/thumbnails';
import type { VideoDecoder } from '@/lib/device/video';

const MEDIA_TYPES_BY_CODEC: Record<string, string> = {
  h264: 'video/mp4; codecs="avc1.640028"',
  hevc: 'video/mp4; codecs="hvc1.1.6.L120.90"',
  vp8: 'video/webm; codecs="vp8"',
  vp9: 'video/webm; codecs="vp9"',
};
const PROBE_STEP_SECONDS = 1 / 120;

function seekVideo(video: HTMLVideoElement, currentTime: number): Promise<unknown> {
  return new Promise((resolve, reject) => {
    Object.assign(video, { onseeked: resolve, onerror: reject, currentTime });
  });
}

/** Closes the video afterwards, since a browser opens only six connections to one server. */
async function readVideo<Result>(
  uri: string,
  seconds: number,
  read: (video: HTMLVideoElement) => Promise<Result>,
): Promise<Result> {
  const video = document.createElement('video');
  Object.assign(video, { crossOrigin: 'anonymous', src: uri });
  try {
    await seekVideo(video, Math.max(seconds, 0.001));
    return await read(video);
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}

async function captureFrame(video: HTMLVideoElement): Promise<string> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
}

function readFrameSeconds(video: HTMLVideoElement): number {
  const frame = new VideoFrame(video);
  const seconds = frame.timestamp / 1e6;
  frame.close();
  return seconds;
}

/** A browser reports no frame rate, so this seeks forward until the second frame shows. */
async function measureFrameDuration(video: HTMLVideoElement): Promise<number> {
  const firstSeconds = readFrameSeconds(video);
  while (readFrameSeconds(video) === firstSeconds && video.currentTime < video.duration) {
    await seekVideo(video, video.currentTime + PROBE_STEP_SECONDS);
  }
  return readFrameSeconds(video) - firstSeconds || video.duration;
}

export const browserVideo: VideoDecoder = {
  canPlayFormat: ({ videoCodec }) =>
    document.createElement('video').canPlayType(MEDIA_TYPES_BY_CODEC[videoCodec] ?? '') !== '',
  extractFrame: (uri, seconds) => readVideo(uri, seconds, captureFrame),
  readTiming: (uri) =>
    readVideo(uri, 0, async (video) => {
      const fps = 1 / (await measureFrameDuration(video));
      // A MediaRecorder file has no duration until its end has been read.
      if (video.duration === Infinity) await seekVideo(video, Number.MAX_SAFE_INTEGER);
      return { fps, durationSeconds: video.duration };
    }),
};

export function createVideoThumbnail(uri: string): Promise<Thumbnail> {
  return readVideo(uri, 0, async (video) => {
    const { videoWidth: width, videoHeight: height, duration } = video;
    const durationMs = Number.isFinite(duration) ? Math.round(duration * 1000) : null;
    return { uri: await captureFrame(video), source: { width, height, durationMs } };
  });
}
