import { getThumbnailAsync } from 'expo-video-thumbnails';

import type { Thumbnail } from '../thumbnails';
import { createPhotoThumbnail } from './photoThumbnail';
import { loadVideoMetadata } from './video';

export async function createVideoThumbnail(uri: string): Promise<Thumbnail> {
  const frame = await getThumbnailAsync(uri);
  const thumbnail = await createPhotoThumbnail(frame.uri);
  const metadata = await loadVideoMetadata(uri);
  const durationMs = metadata && Math.round(metadata.duration * 1000);
  return { ...thumbnail, source: { ...thumbnail.source, durationMs } };
}
