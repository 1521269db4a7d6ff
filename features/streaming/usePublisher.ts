import { useEffect, useState } from 'react';

import { useStreamLocationPings } from '@/features/location-sharing';
import type { StreamRead } from '@/lib/api';
import { useDevicePermission } from '@/lib/device/useDevicePermission';
import type { LiveMedia } from '@/lib/device/webrtc';
import { useLiveInputReport } from '@/lib/streaming/liveInputs';
import type { LinkStatus } from '@/lib/streaming/PeerLink';
import { useIsForeground } from '@/lib/useIsForeground';

import { useKeepAwake } from './useKeepAwake';
import { useOwnStream } from './useOwnStream';
import { usePeerLink } from './usePeerLink';
import { useStreamSettings } from './useStreamSettings';
import { useMuting, useUserMedia } from './useUserMedia';

interface PublisherSettings {
  isMuted: boolean;
  isFrontCamera: boolean;
  withLocation: boolean;
}

export interface Publisher extends PublisherSettings {
  stream: StreamRead | undefined;
  camera: LiveMedia | undefined;
  linkStatus: LinkStatus;
  isStarting: boolean;
  changeSettings(changes: Partial<PublisherSettings>): void;
  startVideo(): void;
  /** Requires the microphone permission. */
  startAudio(): void;
  stopStream(): void;
}

interface PublisherOptions {
  sessionId?: string;
  /** Opens the camera before any stream exists. */
  isPreviewing: boolean;
  onStartOrStop?(): void;
}

export function usePublisher({
  sessionId,
  isPreviewing,
  onStartOrStop,
}: PublisherOptions): Publisher {
  const [settings, setSettings] = useState({
    isMuted: false,
    isFrontCamera: false,
    withLocation: false,
  });
  const { stream, isStarting, startStream, stopStream } = useOwnStream(onStartOrStop);
  const isForeground = useIsForeground();
  const hasCamera = useDevicePermission('camera') === 'granted';
  const hasMicrophone = useDevicePermission('microphone') === 'granted';
  const withLocation = useDevicePermission('location') === 'granted' && settings.withLocation;
  const isMuted = settings.isMuted || !(stream?.hasAudio ?? hasMicrophone);

  const isCameraOpen = hasCamera && isForeground && (isPreviewing || stream?.hasVideo);
  const cameraInput = settings.isFrontCamera ? 'frontCamera' : 'backCamera';
  const camera = useUserMedia(isCameraOpen ? cameraInput : null);
  const microphone = useUserMedia(isForeground && stream?.hasAudio ? 'microphone' : null);
  const { link, ...linkStatus } = usePeerLink(isForeground ? stream?.id : undefined, 'whip', {
    audio: stream?.hasAudio,
    video: stream?.hasVideo,
  });

  useMuting(microphone, isMuted);
  useEffect(() => link?.setTrack('audio', microphone?.getTracks()[0] ?? null), [link, microphone]);
  useEffect(() => link?.setTrack('video', camera?.getTracks()[0] ?? null), [link, camera]);
  useStreamSettings(
    stream?.id,
    // During an audio-only stream, the preview's switch applies to the video stream that follows.
    { isMuted, withLocation: withLocation && !!stream?.hasVideo, isPaused: !isForeground },
    linkStatus.isConnected,
  );
  useStreamLocationPings(withLocation && stream?.withLocation ? stream.id : null);
  useLiveInputReport('camera', !!stream?.hasVideo);
  useLiveInputReport('microphone', !!stream?.hasAudio);
  useKeepAwake(!!stream);

  function changeSettings(changes: Partial<PublisherSettings>): void {
    setSettings((current) => ({ ...current, ...changes }));
  }

  return {
    stream,
    camera,
    linkStatus,
    isStarting,
    isMuted,
    withLocation,
    isFrontCamera: settings.isFrontCamera,
    changeSettings,
    stopStream,
    startVideo: () => startStream({ sessionId, withLocation, isMuted, hasAudio: hasMicrophone }),
    startAudio() {
      changeSettings({ isMuted: false, withLocation: false });
      startStream({ sessionId, hasVideo: false });
    },
  };
}
