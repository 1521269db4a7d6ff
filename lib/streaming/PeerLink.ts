import { createStore } from 'zustand/vanilla';

import type {
  LiveMedia,
  LiveTrack,
  PeerConnection,
  TrackKind,
  TrackSender,
} from '@/lib/device/webrtc';
import type { Workspace } from '@/lib/workspace/Workspace';

import { type LinkQuality, type LinkSample, rateQuality, summariseStats } from './linkStats';
import { type Answer, sendOffer, type SignallingProtocol } from './signalling';

const CONNECT_TIMEOUT_MS = 8000;
const SAMPLE_INTERVAL_MS = 1000;
const STALL_TIMEOUT_MS = 4000;
const MIN_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 4000;
const SPEAKING_LEVEL = 0.02;

export interface LinkStatus {
  isConnected: boolean;
  /** The failures since the link was last connected. */
  failureCount: number;
  /** Why the last offer was refused, if it was. */
  error?: unknown;
  remoteMedia?: LiveMedia;
  quality: LinkQuality;
  /** For how many consecutive samples `quality` has been poor. */
  poorSampleCount: number;
  isSpeaking: boolean;
}

export const IDLE_STATUS: LinkStatus = {
  isConnected: false,
  failureCount: 0,
  quality: 'good',
  poorSampleCount: 0,
  isSpeaking: false,
};

/** A WebRTC connection to a stream, which is replaced whenever it fails until it is stopped. */
export class PeerLink {
  readonly store = createStore(() => IDLE_STATUS);
  private readonly tracks = new Map<TrackKind, LiveTrack | null>();
  private readonly senders = new Map<TrackKind, TrackSender>();
  private connection: PeerConnection | null = null;
  private answer: Answer | null = null;
  private stopWatchingNetwork?: () => void;
  /** The connection timeout, the next sample or the next attempt; only one is due at a time. */
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly services: Pick<Workspace, 'client' | 'connectivity' | 'device'>,
    private readonly streamId: string,
    private readonly protocol: SignallingProtocol,
    private readonly kinds: TrackKind[],
  ) {}

  start(): void {
    this.stopWatchingNetwork = this.services.connectivity.store.subscribe((network, previous) => {
      // ICE would need several seconds to notice that the old route is gone.
      if (network.isCellular !== previous.isCellular) this.connect();
    });
    this.connect();
  }

  stop(): void {
    this.stopWatchingNetwork?.();
    this.disconnect();
  }

  /** Sends `track` on this connection and later ones, without renegotiation. */
  setTrack(kind: TrackKind, track: LiveTrack | null): void {
    this.tracks.set(kind, track);
    void Promise.allSettled([this.senders.get(kind)?.replaceTrack(track)]);
  }

  private connect(): void {
    this.disconnect();
    const connection = this.services.device.webRtc.createPeerConnection({
      onStateChange: () => this.handleStateChange(connection),
      onRemoteMedia: (remoteMedia) => {
        if (connection === this.connection) this.store.setState({ remoteMedia });
      },
    });
    this.connection = connection;
    this.negotiate(connection).catch((error: unknown) => this.scheduleRetry(connection, error));
  }

  private async negotiate(connection: PeerConnection): Promise<void> {
    const direction = this.protocol === 'whip' ? 'sendonly' : 'recvonly';
    for (const kind of this.kinds) {
      this.senders.set(kind, connection.addTransceiver(kind, { direction }).sender);
    }
    for (const [kind, track] of this.tracks) this.setTrack(kind, track);
    // The server has a reachable address, so the offer need not wait for local candidates.
    await connection.setLocalDescription();
    const offer = connection.localDescription?.sdp ?? '';
    const answer = await sendOffer(this.services.client, this.streamId, this.protocol, offer);
    if (connection !== this.connection) return answer.closeRemote();
    this.answer = answer;
    this.timer = setTimeout(() => this.scheduleRetry(connection), CONNECT_TIMEOUT_MS);
    await connection.setRemoteDescription({ type: 'answer', sdp: answer.sdp });
  }

  private handleStateChange(connection: PeerConnection): void {
    if (connection !== this.connection) return;
    if (connection.connectionState === 'connected') {
      this.store.setState({ isConnected: true, failureCount: 0, error: undefined });
      this.scheduleSample(connection, summariseStats([]), Date.now());
    } else if (['disconnected', 'failed', 'closed'].includes(connection.connectionState)) {
      this.scheduleRetry(connection);
    }
  }

  private scheduleSample(
    connection: PeerConnection,
    previous: LinkSample,
    lastPacketAt: number,
  ): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.sampleStats(connection, previous, lastPacketAt).catch(() =>
        this.scheduleRetry(connection),
      );
    }, SAMPLE_INTERVAL_MS);
  }

  private async sampleStats(
    connection: PeerConnection,
    previous: LinkSample,
    previousPacketAt: number,
  ): Promise<void> {
    const sample = summariseStats([...(await connection.getStats()).values()]);
    if (connection !== this.connection) return;
    const lastPacketAt =
      sample.packetsReceived > previous.packetsReceived ? Date.now() : previousPacketAt;
    // The server drops its viewers when the publisher reconnects, which ICE notices only later.
    if (this.protocol === 'whep' && Date.now() - lastPacketAt >= STALL_TIMEOUT_MS) {
      return this.scheduleRetry(connection);
    }
    const quality = rateQuality(previous, sample);
    this.store.setState(({ poorSampleCount }) => ({
      quality,
      poorSampleCount: quality === 'poor' ? poorSampleCount + 1 : 0,
      isSpeaking: sample.audioLevel > SPEAKING_LEVEL,
    }));
    this.scheduleSample(connection, sample, lastPacketAt);
  }

  private scheduleRetry(failedConnection: PeerConnection, error?: unknown): void {
    if (failedConnection !== this.connection) return;
    const { failureCount } = this.store.getState();
    this.disconnect();
    const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    this.timer = setTimeout(() => this.connect(), delayMs);
    this.store.setState({ failureCount: failureCount + 1, error });
  }

  private disconnect(): void {
    const { connection, answer } = this;
    clearTimeout(this.timer);
    this.connection = this.answer = null;
    this.senders.clear();
    this.store.setState({ isConnected: false, remoteMedia: undefined, isSpeaking: false });
    connection?.close();
    answer?.closeRemote();
  }
}
