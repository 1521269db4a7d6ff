import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { Thumbnail } from '../thumbnails';

const THUMBNAIL_WIDTH = 480;

export async function createPhotoThumbnail(uri: string): Promise<Thumbnail> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const source = await context.renderAsync();
    const { width, height } = source;
    source.release();
    const thumbnail = await context
      .resize({ width: Math.min(width, THUMBNAIL_WIDTH) })
      .renderAsync();
    const file = await thumbnail.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
    thumbnail.release();
    return { uri: file.uri, source: { width, height, durationMs: null } };
  } finally {
    context.release();
  }
}
