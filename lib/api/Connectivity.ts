import { createStore } from 'zustand/vanilla';

import type { Network } from '@/lib/device/network';

import { createApiClient } from './client';
import { getHealth } from './generated';

const PROBE_TIMEOUT_MS = 8000;
const PROBE_INTERVAL_MS = 5000;

/** Tracks whether the server answers. A working network with a silent server is offline. */
export class Connectivity {
  readonly store = createStore(() => ({ isOnline: true, isCellular: true }));
  private pendingProbe: Promise<boolean> | null = null;
  private probeTimer?: ReturnType<typeof setTimeout>;
  private stopWatching: (() => void) | null = null;

  constructor(
    private readonly baseUrl: string,
    private readonly network: Network,
  ) {}

  start(): void {
    this.stopWatching = this.network.watchState(({ isCellular }) => {
      this.store.setState({ isCellular });
      void this.probeServer();
    });
  }

  stop(): void {
    this.stopWatching?.();
    this.stopWatching = null;
    clearTimeout(this.probeTimer);
  }

  /** Updates and returns `isOnline`. While it is false, the probe repeats. */
  probeServer(): Promise<boolean> {
    this.pendingProbe ??= this.sendProbe().finally(() => {
      this.pendingProbe = null;
    });
    return this.pendingProbe;
  }

  private async sendProbe(): Promise<boolean> {
    clearTimeout(this.probeTimer);
    const client = createApiClient(this.baseUrl);
    const [result] = await Promise.allSettled([getHealth({ client, timeout: PROBE_TIMEOUT_MS })]);
    const isOnline = result.status === 'fulfilled';
    this.store.setState({ isOnline });
    if (!isOnline && this.stopWatching) {
      this.probeTimer = setTimeout(() => void this.probeServer(), PROBE_INTERVAL_MS);
    }
    return isOnline;
  }
}
