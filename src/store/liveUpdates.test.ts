import { emitAppState } from '../../dev/fakes/appState';
import { createSignedInStore, flushPromises } from '../../dev/jest/store';
import { api as appApi } from '../api';
import { selectSessionEndReason, signOut, startLiveUpdates, startSession } from '.';
import { connectionLost, serverResponded } from './connectionSlice';
import { EVENT_BATCH_WINDOW_MS } from './liveUpdates';
import { queryCached } from './queryCacheSlice';

const REQUEST_CHANGED = { type: 'request_changed', subjectId: null } as const;

let stopLiveUpdates: () => void;

/** Starts live updates with one subscribed visit list. */
async function startWithVisitList() {
  const { store, api, services } = await createSignedInStore();
  api.on('GET /requests/assigned', () => ({ items: [], nextCursor: null }));
  stopLiveUpdates = startLiveUpdates(store, services);
  void store.dispatch(appApi.endpoints.listAssignedVisits.initiate());
  await flushPromises();
  const getRefetchCount = () => api.getRequests('GET /requests/assigned').length - 1;
  return { store, api, server: services.socketServer, getRefetchCount };
}

afterEach(() => stopLiveUpdates());

it('refetches once, within a second, for a burst of events', async () => {
  const { server, getRefetchCount } = await startWithVisitList();

  for (let index = 0; index < 50; index += 1) {
    server.send(REQUEST_CHANGED);
    await jest.advanceTimersByTimeAsync(4);
  }
  await jest.advanceTimersByTimeAsync(800);

  expect(getRefetchCount()).toBe(1);
});

it('evicts the stored copy of a request that changed', async () => {
  const { store, server } = await startWithVisitList();
  const keys = ['getRequest({"requestId":"request-1"})', 'getRequest({"requestId":"request-12"})'];
  keys.forEach((key) => store.dispatch(queryCached({ key, data: {}, updatedAt: 0 })));

  server.send({ ...REQUEST_CHANGED, subjectId: 'request-1' });

  expect(store.getState().queryCache.entries).toMatchObject([{ key: keys[1] }]);
});

it('keeps refetching during a steady stream of events', async () => {
  const { server, getRefetchCount } = await startWithVisitList();

  for (let index = 0; index < 4; index += 1) {
    server.send(REQUEST_CHANGED);
    await jest.advanceTimersByTimeAsync(EVENT_BATCH_WINDOW_MS * 0.6);
  }

  expect(getRefetchCount()).toBe(2);
});

it.each([
  [{ type: 'ready' }, 1],
  [{ type: 'resync' }, 1],
  [{ type: 'heartbeat' }, 0],
  [{ type: 'notifications_changed', subjectId: null }, 0],
] as const)('after %j, refetches the visit list %i times', async (message, expectedCount) => {
  const { server, getRefetchCount } = await startWithVisitList();

  server.send(message);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(getRefetchCount()).toBe(expectedCount);
});

it('reconnects on a return to the foreground', async () => {
  const { server } = await startWithVisitList();

  emitAppState('background');
  emitAppState('active');

  expect(server.sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

it('reconnects when the network returns', async () => {
  const { store, server } = await startWithVisitList();

  store.dispatch(connectionLost());
  store.dispatch(serverResponded({ clockOffsetMs: null }));

  expect(server.sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

it.each([
  [4401, 'expired'],
  [4403, 'accountDisabled'],
])('ends the session on close code %i as %s', async (code, expectedReason) => {
  const { store, server } = await startWithVisitList();

  server.close(code);

  expect(selectSessionEndReason(store.getState())).toBe(expectedReason);
});

it('reports no expiry while the user is signing out everywhere', async () => {
  const { store, api, server } = await startWithVisitList();
  api.suspend('POST /auth/logout-all');
  void store.dispatch(appApi.endpoints.signOutEverywhere.initiate());
  await flushPromises();

  server.close(4401);

  expect(selectSessionEndReason(store.getState())).toBeNull();
});

it('leaves no socket open after sign-out', async () => {
  const { store, server } = await startWithVisitList();

  store.dispatch(signOut());
  emitAppState('background');
  emitAppState('active');

  expect(server.sockets.map((socket) => socket.isClosed)).toEqual([true]);
});

it('connects with the token of the next session', async () => {
  const { store, api, server } = await startWithVisitList();

  store.dispatch(startSession({ ...api.account, token: 'next-token' }));
  server.accept();

  expect(server.sockets.at(-1)?.sentFrames).toEqual(['{"token":"next-token"}']);
});
