import type { CanvasPointerMove, ClientEvent, ServerEvent } from '@/lib/api';

import { buildCanvasUrl } from './CanvasApi';
import { RETRY_DELAY_MS } from './retry';

const POINTER_INTERVAL_MS = 50;
const HEARTBEAT_INTERVAL_MS = 15_000;
const REPLY_TIMEOUT_MS = 10_000;

type Pointer = Omit<CanvasPointerMove, 'type'>;

interface SocketListeners {
  onEvent(event: ServerEvent): void;
  onDisconnected(): void;
}

/** Receives the canvas's events and sends the pointer. Each connection starts with `ready`. */
export class CanvasSocket {
  isConnected = false;
  private socket?: WebSocket;
  private timer?: number;
  private unsentPointer: Pointer | null = null;

  constructor(
    private readonly getToken: () => string,
    private readonly listeners: SocketListeners,
  ) {}

  connect(): void {
    this.socket = new WebSocket(buildCanvasUrl('ws').replace(/^http/, 'ws'));
    this.socket.onopen = () => this.sendEvent({ type: 'canvas.auth', token: this.getToken() });
    this.socket.onmessage = ({ data }) => this.handleEvent(JSON.parse(data));
    this.socket.onclose = () => this.reconnect();
    this.expectReply();
  }

  /** Sends only the latest pointer of each interval. */
  sendPointer(pointer: Pointer): void {
    if (!this.unsentPointer) setTimeout(() => this.flushPointer(), POINTER_INTERVAL_MS);
    this.unsentPointer = pointer;
  }

  private flushPointer(): void {
    // On a congested link a dropped pointer is better than a late one.
    if (this.unsentPointer && this.isConnected && this.socket?.bufferedAmount === 0) {
      this.sendEvent({ type: 'canvas.move', ...this.unsentPointer });
    }
    this.unsentPointer = null;
  }

  private sendEvent(event: ClientEvent): void {
    this.socket?.send(JSON.stringify(event));
  }

  private handleEvent(event: ServerEvent): void {
    if (event.type === 'ready') this.isConnected = true;
    this.setTimer(HEARTBEAT_INTERVAL_MS, () => {
      // The server echoes every pointer.
      this.sendPointer({ position: null, draft: null });
      this.expectReply();
    });
    this.listeners.onEvent(event);
  }

  private expectReply(): void {
    this.setTimer(REPLY_TIMEOUT_MS, () => this.reconnect());
  }

  private reconnect(): void {
    if (this.socket) this.socket.onmessage = this.socket.onclose = null;
    this.socket?.close();
    this.isConnected = false;
    this.setTimer(RETRY_DELAY_MS * (0.5 + Math.random()), () => this.connect());
    this.listeners.onDisconnected();
  }

  private setTimer(delayMs: number, callback: () => void): void {
    window.clearTimeout(this.timer);
    this.timer = window.setTimeout(callback, delayMs);
  }
}
