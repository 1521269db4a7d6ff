import { useEvent } from 'expo';
import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { LiveVideoProps } from '@/lib/device/webrtc';

import { TileNotice } from './TileNotice';

const RETRY_DELAY_MS = 3000;

interface HlsPlayerProps {
  url: string;
  fit: LiveVideoProps['fit'];
  /** When false, only the sound plays. */
  showsPicture: boolean;
  isMuted: boolean;
}

export function HlsPlayer({ url, ...props }: HlsPlayerProps): ReactNode {
  // Every response signs `url` anew, and following it would restart playback.
  const [attempt, setAttempt] = useState({ url, count: 0 });
  return (
    <HlsAttempt
      key={attempt.count}
      {...props}
      url={attempt.url}
      onRetry={() => setAttempt({ url, count: attempt.count + 1 })}
    />
  );
}

function setPlayerMuted(player: VideoPlayer, isMuted: boolean): void {
  player.muted = isMuted;
}

function HlsAttempt({
  url,
  fit,
  showsPicture,
  isMuted,
  onRetry,
}: HlsPlayerProps & { onRetry(): void }): ReactNode {
  const player = useVideoPlayer({ uri: url, contentType: 'hls' }, (created) => {
    created.audioMixingMode = 'mixWithOthers';
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const retryPlayback = useEffectEvent(onRetry);

  useEffect(() => setPlayerMuted(player, isMuted), [player, isMuted]);
  useEffect(() => {
    if (status === 'readyToPlay') player.play();
    if (status !== 'error') return;
    const timer = setTimeout(() => retryPlayback(), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [player, status]);

  return (
    <>
      <VideoView
        player={player}
        contentFit={fit}
        nativeControls={false}
        playsInline
        surfaceType="textureView"
        style={[styles.video, !showsPicture && styles.hidden]}
      />
      {status !== 'readyToPlay' && (
        <TileNotice interruption={status === 'error' ? 'reconnecting' : 'connecting'} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
  hidden: { opacity: 0 },
});
