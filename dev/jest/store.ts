import { type AppStore, createAppStore, startSession } from '../../src/store';
import { createFakeServices, type FakeServices } from '../fakes/services';
import { InMemoryApi } from '../InMemoryApi';

/** Lets the store's queued writes and the fake API's responses settle. */
export function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

export async function createSignedInStore(
  api = new InMemoryApi(),
  services = createFakeServices(api),
): Promise<{ store: AppStore; api: InMemoryApi; services: FakeServices }> {
  const store = await createAppStore(services);
  store.dispatch(startSession(api.getSignedInAccount()));
  await flushPromises();
  return { store, api, services };
}
