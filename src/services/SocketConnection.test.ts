import { FakeSocketServer } from '../../dev/fakes/FakeSocketServer';
import { HEARTBEAT_TIMEOUT_MS, MIN_RECONNECT_DELAY_MS, SocketConnection } from './SocketConnection';

const ABNORMAL_CLOSE_CODE = 1006;

function connectToFakeServer() {
  const server = new FakeSocketServer();
  const connection = new SocketConnection('https://api.homerounds.test', server.createSocket);

  connection.connect({ token: 'token-1', onEnded: jest.fn() });
  return { server, connection };
}

function measureReconnectDelayMs(server: FakeSocketServer) {
  const closedAt = Date.now();
  server.close(ABNORMAL_CLOSE_CODE);
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.clearAllTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

it('sends the token in the first frame, not in the URL', () => {
  const { server } = connectToFakeServer();

  server.accept();

  expect(server.sockets).toMatchObject([
    { url: 'wss://api.homerounds.test/live', sentFrames: ['{"token":"token-1"}'] },
  ]);
});

it('doubles the reconnection delay up to 30 s', () => {
  const { server } = connectToFakeServer();

  const delaysMs = Array.from({ length: 7 }, () => measureReconnectDelayMs(server));

  expect(delaysMs).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

it('resets the reconnection delay once the server is ready', () => {
  const { server } = connectToFakeServer();
  measureReconnectDelayMs(server);

  server.send({ type: 'ready' });

  expect(measureReconnectDelayMs(server)).toBe(MIN_RECONNECT_DELAY_MS);
});

it('replaces a socket that misses its heartbeats', () => {
  const { server } = connectToFakeServer();

  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS + MIN_RECONNECT_DELAY_MS);

  expect(server.sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

it('keeps a socket that receives heartbeats', () => {
  const { server } = connectToFakeServer();
  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);

  server.send({ type: 'heartbeat' });
  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);

  expect(server.sockets.map((socket) => socket.isClosed)).toEqual([false]);
});

it('does not reconnect after the server rejects the token', () => {
  const { server } = connectToFakeServer();

  server.close(4401);
  jest.runAllTimers();

  expect(server.sockets).toHaveLength(1);
});

it('cancels a scheduled reconnection on disconnect', () => {
  const { server, connection } = connectToFakeServer();
  server.close(ABNORMAL_CLOSE_CODE);

  connection.disconnect();
  jest.runAllTimers();

  expect(server.sockets).toHaveLength(1);
});
