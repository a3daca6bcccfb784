import type { LiveMessage } from '../../src/api';

class FakeSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  isClosed = false;
  readonly sentFrames: string[] = [];

  constructor(readonly url: string) {}

  send(frame: string): void {
    this.sentFrames.push(frame);
  }

  close(): void {
    this.isClosed = true;
  }
}

/** The server's end of `/live`. It acts on the newest socket, and only when a test tells it to. */
export class FakeSocketServer {
  readonly sockets: FakeSocket[] = [];

  readonly createSocket = (url: string): WebSocket => {
    const socket = new FakeSocket(url);
    this.sockets.push(socket);
    return socket as unknown as WebSocket;
  };

  accept(): void {
    this.sockets.at(-1)?.onopen?.();
  }

  send(message: LiveMessage): void {
    this.sockets.at(-1)?.onmessage?.({ data: JSON.stringify(message) });
  }

  close(code: number): void {
    this.sockets.at(-1)?.onclose?.({ code });
  }
}
