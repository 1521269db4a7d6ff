import type { Network, Socket } from '@/lib/device/network';

import type { AuthSession } from './AuthSession';
import type { ClientEvent, ServerEvent } from './generated';
import { zServerEvent } from './generated/zod.gen';

const HEARTBEAT_INTERVAL_MS = 20_000;
const REPLY_TIMEOUT_MS = 10_000;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 30_000;
const CLOSE_CODE_UNAUTHORIZED = 4401;

interface EventSocketOptions {
  baseUrl: string;
  orgId: string;
  auth: Pick<AuthSession, 'getAccessToken' | 'refreshAccessToken'>;
  network: Pick<Network, 'openSocket'>;
  onDisconnected(): void;
}

/**
 * The app's one socket. Events can be missed between connections, so a listener refetches its
 * data on every `ready` event.
 */
export class EventSocket {
  private readonly listeners = new Set<(event: ServerEvent) => void>();
  private socket: Socket | null = null;
  private state: 'stopped' | 'connecting' | 'ready' | 'waiting' = 'stopped';
  private failureCount = 0;
  /** The next heartbeat, reply timeout or reconnection; only one is due at a time. */
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: EventSocketOptions) {}

  start(): void {
    void this.connect();
  }

  stop(): void {
    this.state = 'stopped';
    this.closeSocket();
  }

  subscribe(listener: (event: ServerEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Returns false, without queueing `event`, when the socket is not connected. */
  sendEvent(event: ClientEvent): boolean {
    if (this.state !== 'ready') return false;
    this.socket?.send(JSON.stringify(event));
    return true;
  }

  /** Skips the backoff, or tests an open socket, after the network or the app's state changed. */
  checkConnection(): void {
    if (this.state === 'waiting') void this.connect();
    else if (this.state === 'ready') this.sendHeartbeat();
  }

  private async connect(refusedToken?: string): Promise<void> {
    const { auth } = this.options;
    this.closeSocket();
    this.state = 'connecting';
    const [token] = await Promise.allSettled([
      refusedToken ? auth.refreshAccessToken(refusedToken) : auth.getAccessToken(),
    ]);
    if (this.state !== 'connecting') return;
    if (token.status === 'fulfilled') this.openSocket(token.value);
    else this.scheduleReconnection();
  }

  private openSocket(token: string): void {
    const { baseUrl, network, orgId } = this.options;
    const socket = network.openSocket(`${baseUrl.replace(/^http/, 'ws')}/ws`);
    socket.onopen = () =>
      socket.send(JSON.stringify({ type: 'auth', token, orgId } satisfies ClientEvent));
    socket.onmessage = ({ data }) => this.handleFrame(data);
    socket.onclose = ({ code }) =>
      this.scheduleReconnection(code === CLOSE_CODE_UNAUTHORIZED ? token : undefined);
    this.socket = socket;
    this.setTimer(() => this.scheduleReconnection(), REPLY_TIMEOUT_MS);
  }

  private handleFrame(frame: string): void {
    this.setTimer(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
    const { data: event } = zServerEvent.safeParse(JSON.parse(frame));
    // A newer server may send types that this release does not know.
    if (!event) return;
    if (event.type === 'ready') {
      this.state = 'ready';
      this.failureCount = 0;
    }
    for (const listener of this.listeners) listener(event);
  }

  private sendHeartbeat(): void {
    this.sendEvent({ type: 'heartbeat' });
    this.setTimer(() => this.scheduleReconnection(), REPLY_TIMEOUT_MS);
  }

  private scheduleReconnection(refusedToken?: string): void {
    this.closeSocket();
    this.state = 'waiting';
    const maxDelayMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    this.failureCount += 1;
    // The jitter spreads out the clients of a restarted server.
    this.setTimer(() => void this.connect(refusedToken), maxDelayMs * (0.5 + Math.random() / 2));
    this.options.onDisconnected();
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private closeSocket(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }
}
