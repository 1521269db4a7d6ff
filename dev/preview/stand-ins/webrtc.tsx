import { type ReactNode, useEffect, useRef } from 'react';

import type { LiveVideoProps, WebRtc } from '@/lib/device/webrtc';

function BrowserLiveVideo({ media, fit, isMirrored }: LiveVideoProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current && media instanceof MediaStream) videoRef.current.srcObject = media;
  }, [media]);
  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: fit,
        scale: isMirrored ? '-1 1' : undefined,
      }}
    />
  );
}

export const browserWebRtc: WebRtc = {
  LiveVideo: BrowserLiveVideo,

  createPeerConnection({ onStateChange, onRemoteMedia }) {
    const connection = new RTCPeerConnection({ bundlePolicy: 'max-bundle' });
    const speaker = Object.assign(new Audio(), { autoplay: true });
    connection.onconnectionstatechange = onStateChange;
    connection.ontrack = ({ track, streams }) => {
      if (track.kind === 'audio') speaker.srcObject = new MediaStream([track]);
      onRemoteMedia(streams[0]);
    };
    return connection;
  },

  async getUserMedia({ audio, video }) {
    // An upright phone rotates the sensor's landscape frames.
    const portrait = video && { ...video, width: video.height, height: video.width };
    const media = await navigator.mediaDevices.getUserMedia({ audio, video: portrait });
    return { media, release: () => media.getTracks().forEach((track) => track.stop()) };
  },
};
