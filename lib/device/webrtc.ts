import type { ComponentType } from 'react';

export type TrackKind = 'audio' | 'video';

/** The members of `MediaStreamTrack` that the app uses. */
export interface LiveTrack {
  enabled: boolean;
}

/** The members of `MediaStream` that the app uses. */
export interface LiveMedia {
  getTracks(): LiveTrack[];
}

export interface MediaConstraints {
  audio?: boolean;
  video?: { facingMode: 'user' | 'environment'; width: number; height: number; frameRate: number };
}

/** One entry of an `RTCStatsReport`. */
export interface StatsEntry {
  type: string;
  audioLevel?: number;
  fractionLost?: number;
  packetsLost?: number;
  packetsReceived?: number;
  roundTripTime?: number;
}

export interface TrackSender {
  replaceTrack(track: LiveTrack | null): Promise<void>;
}

/** The members of `RTCPeerConnection` that the app uses. */
export interface PeerConnection {
  readonly connectionState: RTCPeerConnectionState;
  readonly localDescription: { sdp: string } | null;
  addTransceiver(
    kind: TrackKind,
    init: { direction: 'sendonly' | 'recvonly' },
  ): { sender: TrackSender };
  setLocalDescription(): Promise<void>;
  setRemoteDescription(description: { type: 'answer'; sdp: string }): Promise<void>;
  getStats(): Promise<{ values(): Iterable<StatsEntry> }>;
  close(): void;
}

export interface PeerListeners {
  onStateChange(): void;
  onRemoteMedia(media: LiveMedia | undefined): void;
}

export interface LiveVideoProps {
  media: LiveMedia;
  fit: 'cover' | 'contain';
  isMirrored?: boolean;
}

export interface WebRtc {
  /** Remote audio plays by itself while its track is enabled. */
  createPeerConnection(listeners: PeerListeners): PeerConnection;
  getUserMedia(constraints: MediaConstraints): Promise<{ media: LiveMedia; release(): void }>;
  /** Fills its parent. */
  LiveVideo: ComponentType<LiveVideoProps>;
}
