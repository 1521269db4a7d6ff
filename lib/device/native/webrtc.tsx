import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { mediaDevices, MediaStream, RTCPeerConnection, RTCView } from 'react-native-webrtc';

import type { LiveVideoProps, WebRtc } from '../webrtc';

function NativeLiveVideo({ media, fit, isMirrored }: LiveVideoProps): ReactNode {
  return (
    media instanceof MediaStream && (
      <RTCView
        streamURL={media.toURL()}
        objectFit={fit}
        mirror={isMirrored}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

export const nativeWebRtc: WebRtc = {
  LiveVideo: NativeLiveVideo,

  createPeerConnection({ onStateChange, onRemoteMedia }) {
    const connection = new RTCPeerConnection({ bundlePolicy: 'max-bundle' });
    connection.addEventListener('connectionstatechange', onStateChange);
    connection.addEventListener('track', ({ streams }) => onRemoteMedia(streams[0]));
    return connection;
  },

  async getUserMedia(constraints) {
    const media = await mediaDevices.getUserMedia(constraints);
    // `track.stop` only disables a track, and would leave its native capturer allocated.
    return { media, release: () => media.release() };
  },
};
