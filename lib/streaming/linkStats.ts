import type { StatsEntry } from '@/lib/device/webrtc';

export type LinkQuality = 'good' | 'fair' | 'poor';

const FAIR_LIMITS = { lossRatio: 0.02, roundTripSeconds: 0.3 };
const POOR_LIMITS = { lossRatio: 0.1, roundTripSeconds: 0.8 };

export interface LinkSample {
  packetsReceived: number;
  packetsLost: number;
  audioLevel: number;
  /** What the server reports about the packets that this side sends. */
  remoteLossRatio: number;
  roundTripSeconds: number;
}

export function summariseStats(entries: StatsEntry[]): LinkSample {
  function readMax(type: string, field: Exclude<keyof StatsEntry, 'type'>): number {
    return Math.max(0, ...entries.map((entry) => (entry.type === type ? (entry[field] ?? 0) : 0)));
  }
  return {
    packetsReceived: readMax('inbound-rtp', 'packetsReceived'),
    packetsLost: readMax('inbound-rtp', 'packetsLost'),
    audioLevel: readMax('inbound-rtp', 'audioLevel'),
    remoteLossRatio: readMax('remote-inbound-rtp', 'fractionLost'),
    roundTripSeconds: readMax('remote-inbound-rtp', 'roundTripTime'),
  };
}

/** Rates the interval between two samples. */
export function rateQuality(previous: LinkSample, current: LinkSample): LinkQuality {
  const lostCount = current.packetsLost - previous.packetsLost;
  const receivedCount = current.packetsReceived - previous.packetsReceived;
  const lossRatio = Math.max(
    lostCount / Math.max(lostCount + receivedCount, 1),
    current.remoteLossRatio,
  );
  const exceedsLimits = (limits: typeof FAIR_LIMITS): boolean =>
    lossRatio > limits.lossRatio || current.roundTripSeconds > limits.roundTripSeconds;
  if (exceedsLimits(POOR_LIMITS)) return 'poor';
  return exceedsLimits(FAIR_LIMITS) ? 'fair' : 'good';
}
