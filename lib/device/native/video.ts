import { File } from 'expo-file-system';
import { createVideoPlayer, type SourceLoadEventPayload } from 'expo-video';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { Platform } from 'react-native';

import type { Thumbnail } from '../thumbnails';
import type { VideoDecoder } from '../video';
import { createPhotoThumbnail } from './photoThumbnail';

const LOAD_TIMEOUT_MS = 5000;
const AV_FOUNDATION_MIME_TYPES = ['video/3gpp', 'video/mp4', 'video/quicktime', 'video/x-m4v'];
const AV_FOUNDATION_CODECS = ['h264', 'hevc'];
const ANDROID_CODECS = ['h264', 'hevc', 'vp8', 'vp9'];
/** WebM records no frame rate. The server later snaps a clip's times to the real frames. */
const ASSUMED_FPS = 30;

/** Resolves with null when the player cannot load the file. */
async function loadVideoMetadata(uri: string): Promise<SourceLoadEventPayload | null> {
  const player = createVideoPlayer(uri);
  try {
    return await new Promise((resolve) => {
      player.addListener('sourceLoad', resolve);
      setTimeout(() => resolve(null), LOAD_TIMEOUT_MS);
    });
  } finally {
    player.release();
  }
}

async function createFrameThumbnail(uri: string, seconds: number): Promise<Thumbnail> {
  const fullSizeFrame = await getThumbnailAsync(uri, { time: Math.round(seconds * 1000) });
  try {
    return await createPhotoThumbnail(fullSizeFrame.uri);
  } finally {
    new File(fullSizeFrame.uri).delete();
  }
}

export async function createVideoThumbnail(uri: string): Promise<Thumbnail> {
  const thumbnail = await createFrameThumbnail(uri, 0);
  const metadata = await loadVideoMetadata(uri);
  const durationMs = metadata && Math.round(metadata.duration * 1000);
  return { ...thumbnail, source: { ...thumbnail.source, durationMs } };
}

export const nativeVideo: VideoDecoder = {
  canPlayFormat({ mime, videoCodec, isHdr }) {
    if (Platform.OS === 'ios') {
      return AV_FOUNDATION_MIME_TYPES.includes(mime) && AV_FOUNDATION_CODECS.includes(videoCodec);
    }
    // An Android phone without an HDR display shows HDR video washed out.
    return ANDROID_CODECS.includes(videoCodec) && !isHdr;
  },

  async readTiming(uri) {
    const metadata = await loadVideoMetadata(uri);
    if (!metadata) throw new Error(`The video did not load within ${LOAD_TIMEOUT_MS} ms.`);
    const frameRate = metadata.availableVideoTracks[0]?.frameRate ?? 0;
    return { fps: frameRate > 0 ? frameRate : ASSUMED_FPS, durationSeconds: metadata.duration };
  },

  extractFrame: async (uri, seconds) => (await createFrameThumbnail(uri, seconds)).uri,
};
