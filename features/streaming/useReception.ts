import { useState } from 'react';

import type { StreamRead } from '@/lib/api';
import type { LinkStatus } from '@/lib/streaming/PeerLink';
import { useIsForeground } from '@/lib/useIsForeground';

import { getInterruption } from './TileNotice';
import { usePeerLink } from './usePeerLink';

const MAX_FAILURE_COUNT = 2;
const MAX_POOR_SAMPLE_COUNT = 5;

export type ReceptionMode = 'webrtc' | 'hls' | 'audioOnly';

export interface ReceptionOptions {
  isVisible: boolean;
  isAudible: boolean;
  /** On iOS an HLS player would take the audio session from the live microphone. */
  isPublishing: boolean;
  startsWithHls?: boolean;
}

export interface Reception {
  mode: ReceptionMode;
  /** False while the stream is interrupted or the app is in the background. */
  isActive: boolean;
  audio: LinkStatus;
  /** Null unless a WebRTC picture is requested. */
  video: LinkStatus | null;
  toggleMode(): void;
}

function isUnusable({ failureCount, error, poorSampleCount }: LinkStatus): boolean {
  // A refused offer says nothing about the network's support for WebRTC.
  return (failureCount >= MAX_FAILURE_COUNT && !error) || poorSampleCount >= MAX_POOR_SAMPLE_COUNT;
}

/** Receives `stream`. Sound has a link of its own, so it continues when the picture is dropped. */
export function useReception(
  stream: StreamRead,
  { isVisible, isAudible, isPublishing, startsWithHls = false }: ReceptionOptions,
): Reception {
  const [usesFallback, setUsesFallback] = useState(startsWithHls);
  const fallbackMode = isPublishing ? 'audioOnly' : 'hls';
  const mode = usesFallback ? fallbackMode : 'webrtc';
  const hasMedia = !getInterruption(stream);
  const isActive = useIsForeground() && hasMedia;

  const audio = usePeerLink(stream.id, 'whep', {
    audio: hasMedia && stream.hasAudio && isAudible && mode !== 'hls',
  });
  const video = usePeerLink(stream.id, 'whep', {
    video: isActive && stream.hasVideo && isVisible && mode === 'webrtc',
  });
  if (!usesFallback && [audio, video].some(isUnusable)) setUsesFallback(true);

  return {
    mode,
    isActive,
    audio,
    video: video.link && video,
    toggleMode: () => setUsesFallback(!usesFallback),
  };
}
