import type { Thumbnail } from '../thumbnails';
import { createFrameThumbnail, loadVideoMetadata } from './video';

export async function createVideoThumbnail(uri: string): Promise<Thumbnail> {
  const thumbnail = await createFrameThumbnail(uri, 0);
  const metadata = await loadVideoMetadata(uri);
  const durationMs = metadata && Math.round(metadata.duration * 1000);
  return { ...thumbnail, source: { ...thumbnail.source, durationMs } };
}
