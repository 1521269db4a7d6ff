class FakePeerConnection {
  connectionState = 'new';
  localDescription = null;
  readonly transceivers = [];
  private readonly inboundStats = { type: 'inbound-rtp', packetsReceived: 0, packetsLost: 0 };

  constructor(
    private readonly listeners,
    private readonly conditions,
  ) {}

  get kinds() {
    return this.transceivers.map(({ kind }) => kind).join('+');
  }

  addTransceiver(kind, { direction }) {
    const sender = { track: null, replaceTrack: async (track) => void (sender.track = track) };
    this.transceivers.push({ kind, direction, sender });
    return { sender };
  }

  async setLocalDescription() {
    this.localDescription = { sdp: 'offer' };
  }

  async setRemoteDescription() {
    if (!this.conditions.isBlocked) this.setState('connected');
  }

  async getStats() {
    this.inboundStats.packetsReceived += 100 - this.conditions.lossPercent;
    this.inboundStats.packetsLost += this.conditions.lossPercent;
    return [this.inboundStats];
  }

  close() {
    this.setState('closed');
  }

  setState(state) {
    this.connectionState = state;
    this.listeners.onStateChange();
  }
}

export function createFakeWebRtc() {
  const connections: FakePeerConnection[] = [];
  /** By `microphone` or the camera's facing mode. */
  const openTracks = new Map<string, { enabled: boolean }>();
  const conditions = { isBlocked: false, lossPercent: 0 };
  return {
    conditions,
    openTracks,
    LiveVideo: () => null,
    listOpenConnections: () =>
      connections.filter(({ connectionState }) => connectionState !== 'closed'),
    createPeerConnection(listeners) {
      connections.push(new FakePeerConnection(listeners, conditions));
      return connections.at(-1);
    },
    async getUserMedia({ video }) {
      const input = video?.facingMode ?? 'microphone';
      const track = { input, enabled: true };
      openTracks.set(input, track);
      return { media: { getTracks: () => [track] }, release: () => openTracks.delete(input) };
    },
  };
}
