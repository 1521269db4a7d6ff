import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components';
import type { StreamRead } from '@/lib/api';
import { useDevice } from '@/lib/device/DeviceContext';
import type { LiveVideoProps } from '@/lib/device/webrtc';

import { HlsPlayer } from './HlsPlayer';
import { getInterruption, TileNotice } from './TileNotice';
import type { Reception, ReceptionOptions } from './useReception';

interface StreamPictureProps extends Pick<ReceptionOptions, 'isVisible' | 'isAudible'> {
  stream: StreamRead;
  reception: Reception;
  fit: LiveVideoProps['fit'];
  /** The camera of this phone, when it publishes `stream`. */
  preview?: Omit<LiveVideoProps, 'fit'>;
}

/** Fills its parent with the stream's video, its publisher's avatar or the reason for neither. */
export function StreamPicture({
  stream,
  reception,
  fit,
  preview,
  isVisible,
  isAudible,
}: StreamPictureProps): ReactNode {
  const { LiveVideo } = useDevice().webRtc;
  const { mode, isActive, video } = reception;
  const interruption = getInterruption(stream);
  return (
    <View style={styles.picture}>
      <Avatar name={stream.userName} size={56} />
      {preview && isVisible && <LiveVideo {...preview} fit={fit} />}
      {video?.remoteMedia && <LiveVideo media={video.remoteMedia} fit={fit} />}
      {video && !video.isConnected && (
        <TileNotice interruption={video.failureCount > 0 ? 'reconnecting' : 'connecting'} />
      )}
      {isActive && mode === 'hls' && (
        <HlsPlayer
          key={String(isVisible)}
          url={isVisible ? stream.playbackUrl : stream.audioPlaybackUrl}
          fit={fit}
          showsPicture={isVisible && stream.hasVideo}
          isMuted={!isAudible}
        />
      )}
      {interruption && <TileNotice interruption={interruption} />}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
