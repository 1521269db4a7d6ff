import { createVideoPlayer } from 'expo-video';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import type { Thumbnail } from '../thumbnails';
import { createPhotoThumbnail } from './photoThumbnail';

const LOAD_TIMEOUT_MS = 5000;

async function readDurationMs(uri: string): Promise<number | null> {
  const player = createVideoPlayer(uri);
  try {
    return await new Promise((resolve) => {
      player.addListener('sourceLoad', ({ duration }) => resolve(Math.round(duration * 1000)));
      setTimeout(() => resolve(null), LOAD_TIMEOUT_MS);
    });
  } finally {
    player.release();
  }
}

export async function createVideoThumbnail(uri: string): Promise<Thumbnail> {
  const frame = await getThumbnailAsync(uri);
  const thumbnail = await createPhotoThumbnail(frame.uri);
  return { ...thumbnail, source: { ...thumbnail.source, durationMs: await readDurationMs(uri) } };
}
