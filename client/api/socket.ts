import { computeBackoffMs } from '@/lib/backoff';
import type { ClientEvents, ServerEvents } from './socket-events';

const PING_INTERVAL_MS = 15_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

interface SocketOptions {
  url: string;
  token: string;
  onTokenRejected: () => void;
}

/** The session's WebSocket. It reconnects with backoff until `disconnect` is called. */
export class SessionSocket {
  private socket?: WebSocket;
  private isReady = false;
  private hasRecentFrame = false;
  private failureCount = 0;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private pingTimer?: ReturnType<typeof setInterval>;
  private readonly listeners = new Set<{ event: string; handleEvent: (data: never) => void }>();

  constructor(private readonly options: SocketOptions) {}

  connect(): void {
    if (this.socket) {
      return;
    }
    clearTimeout(this.reconnectTimer);
    const socket = new WebSocket(this.options.url);
    this.socket = socket;
    this.hasRecentFrame = false;
    this.pingTimer = setInterval(() => this.checkLiveness(), PING_INTERVAL_MS);
    socket.onopen = () =>
      socket.send(JSON.stringify({ event: 'session.start', data: { token: this.options.token } }));
    socket.onmessage = (message) => this.receiveFrame(JSON.parse(message.data));
    // A close event follows every error.
    socket.onerror = () => undefined;
    socket.onclose = ({ code }) => this.handleClose(code);
  }

  disconnect(): void {
    clearTimeout(this.reconnectTimer);
    clearInterval(this.pingTimer);
    const { socket } = this;
    if (socket) {
      this.socket = undefined;
      this.isReady = false;
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      this.emitEvent('session.closed', {});
    }
  }

  /** Returns false, and sends nothing, while the socket is not ready. */
  sendFrame<Event extends keyof ClientEvents>(event: Event, data: ClientEvents[Event]): boolean {
    if (this.isReady) {
      this.socket?.send(JSON.stringify({ event, data }));
    }
    return this.isReady;
  }

  /** Returns a function that removes the listener. */
  addListener<Event extends keyof ServerEvents>(
    event: Event,
    handleEvent: (data: ServerEvents[Event]) => void,
  ): () => void {
    const listener = { event, handleEvent };
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private receiveFrame({ event, data }: { event: keyof ServerEvents; data: unknown }): void {
    this.hasRecentFrame = true;
    if (event === 'session.ready') {
      this.isReady = true;
      this.failureCount = 0;
    }
    this.emitEvent(event, data);
  }

  private emitEvent(event: keyof ServerEvents, data: unknown): void {
    for (const listener of [...this.listeners]) {
      if (listener.event === event) {
        listener.handleEvent(data as never);
      }
    }
  }

  /** A mobile connection can drop with no close event, so an interval with no frame counts as one. */
  private checkLiveness(): void {
    if (this.hasRecentFrame) {
      this.hasRecentFrame = false;
      this.sendFrame('session.ping', {});
    } else {
      this.handleClose();
    }
  }

  private handleClose(closeCode?: number): void {
    this.disconnect();
    if (closeCode === UNAUTHENTICATED_CLOSE_CODE) {
      this.options.onTokenRejected();
    } else {
      this.reconnectTimer = setTimeout(() => this.connect(), computeBackoffMs(this.failureCount));
      this.failureCount += 1;
    }
  }
}
