import type { Thumbnail } from '@/lib/device/thumbnails';

export async function createVideoThumbnail(uri: string): Promise<Thumbnail> {
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    Object.assign(video, { onseeked: resolve, onerror: reject, src: uri, currentTime: 0.001 });
  });
  const { videoWidth: width, videoHeight: height, duration } = video;
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return {
    uri: URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' })),
    source: {
      width,
      height,
      durationMs: Number.isFinite(duration) ? Math.round(duration * 1000) : null,
    },
  };
}
