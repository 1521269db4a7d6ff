import type { PlaybackSources } from '@/lib/api';

export type PlaybackPurpose = 'watching' | 'clipping';

/**
 * Lists the server's URLs from best to worst. Finished HLS adapts to the bandwidth. The original
 * can seek anywhere while the transcode runs, and it has the frames that a clip is cut from.
 */
export function listSourceUrls(
  { playbackUrl, originalUrl, isTranscodeFinished }: PlaybackSources,
  purpose: PlaybackPurpose,
  canPlayOriginal: boolean,
): string[] {
  const hls = playbackUrl && (isTranscodeFinished || purpose === 'watching') ? [playbackUrl] : [];
  const original = canPlayOriginal ? [originalUrl] : [];
  const prefersHls = isTranscodeFinished && purpose === 'watching';
  return prefersHls ? [...hls, ...original] : [...original, ...hls];
}
