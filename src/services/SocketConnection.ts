import type { LiveMessage } from '../api';
import type { SessionEndReason } from '../store/sessionSlice';
import type { LiveConnection, LiveSession } from './types';

/** The server sends a heartbeat after 20 s of silence. */
export const HEARTBEAT_TIMEOUT_MS = 45_000;
export const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

const END_REASON_BY_CLOSE_CODE: Partial<Record<number, SessionEndReason>> = {
  4401: 'expired',
  4403: 'accountDisabled',
};

/** Exponential backoff. The jitter spreads the reconnections that follow a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** The WebSocket to the API's `/live`. */
export class SocketConnection implements LiveConnection {
  private readonly listeners = new Set<(message: LiveMessage) => void>();
  private session: LiveSession | null = null;
  private socket: WebSocket | null = null;
  /** The heartbeat timeout while there is a socket, else the reconnection delay. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly apiUrl: string,
    private readonly createSocket = (url: string) => new WebSocket(url),
  ) {}

  connect(session: LiveSession): void {
    this.session = session;
    this.reconnect();
  }

  reconnect(): void {
    this.failureCount = 0;
    this.openSocket();
  }

  disconnect(): void {
    this.session = null;
    this.closeSocket();
  }

  onMessage(listener: (message: LiveMessage) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private openSocket(): void {
    this.closeSocket();
    const { session } = this;
    if (session === null) {
      return;
    }
    const socket = this.createSocket(`${this.apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({ token: session.token }));
    socket.onmessage = ({ data }) => this.handleMessage(JSON.parse(String(data)) as LiveMessage);
    socket.onclose = ({ code }) => this.handleClose(session, code);
    this.socket = socket;
    this.restartHeartbeatTimeout();
  }

  private closeSocket(): void {
    clearTimeout(this.timer);
    if (this.socket !== null) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
  }

  private handleMessage(message: LiveMessage): void {
    this.restartHeartbeatTimeout();
    if (message.type === 'ready') {
      this.failureCount = 0;
    }
    this.listeners.forEach((listener) => listener(message));
  }

  private handleClose(session: LiveSession, code = 0): void {
    const endReason = END_REASON_BY_CLOSE_CODE[code];
    if (endReason === undefined) {
      this.scheduleReconnect();
    } else {
      this.disconnect();
      session.onEnded(endReason);
    }
  }

  private restartHeartbeatTimeout(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleReconnect(), HEARTBEAT_TIMEOUT_MS);
  }

  private scheduleReconnect(): void {
    this.closeSocket();
    this.timer = setTimeout(() => this.openSocket(), getReconnectDelayMs(this.failureCount));
    this.failureCount += 1;
  }
}
