import { emitAppState } from '../../dev/fakes/appState';
import { createSignedInStore, flushPromises } from '../../dev/jest/store';
import { createAppStore, selectToken, signOut, startDeviceListeners } from '.';

const LOGOUT_ROUTE = 'POST /auth/logout';

let stopListening: (() => void) | undefined;

afterEach(() => stopListening?.());

async function signOutOffline() {
  const context = await createSignedInStore();
  context.api.isOffline = true;
  context.store.dispatch(signOut());
  await flushPromises();
  context.api.isOffline = false;
  return context;
}

describe('signOut', () => {
  it('revokes the token when the connection returns', async () => {
    const { store, api, services } = await signOutOffline();
    stopListening = startDeviceListeners(store, services.networkStatus);

    services.networkStatus.emit(true);
    await flushPromises();

    expect(api.getRequests(LOGOUT_ROUTE)).toMatchObject([
      { authorization: 'Bearer token-manager-1' },
    ]);
  });

  it('revokes and erases the token on the next launch', async () => {
    const { api, services } = await signOutOffline();

    stopListening = startDeviceListeners(await createAppStore(services), services.networkStatus);
    await flushPromises();

    expect(api.getRequests(LOGOUT_ROUTE)).toHaveLength(1);
    expect(services.secureStorage.items.size).toBe(0);
  });

  it('stays signed out after a restart while the token is not revoked', async () => {
    const { services } = await signOutOffline();

    const store = await createAppStore(services);

    expect(selectToken(store.getState())).toBeNull();
  });

  it('tries again in the foreground after a 503', async () => {
    const { store, api, services } = await createSignedInStore();
    stopListening = startDeviceListeners(store, services.networkStatus);
    api.refuse(LOGOUT_ROUTE, 503, { code: 'unavailable', message: 'Try again.' });
    store.dispatch(signOut());
    await flushPromises();

    emitAppState('active');
    await flushPromises();

    expect(api.getRequests(LOGOUT_ROUTE)).toHaveLength(2);
  });
});
