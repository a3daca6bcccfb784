import { InMemoryApi } from '../../dev/InMemoryApi';
import { createProviderAccount } from '../../dev/InMemoryApi/fixtures/accounts';
import { createSignedInStore, flushPromises } from '../../dev/jest/store';
import { createAppStore, selectAccount, selectToken, signOut } from '.';
import { draftSaved } from './draftsSlice';
import { CREDENTIALS_KEY, getStorageKey } from './persistence';
import { queryCached } from './queryCacheSlice';

const PATIENT_NAME = 'Zoë Nguyễn 李 🙂 100%';

async function createStoreWithPatientData() {
  const context = await createSignedInStore();
  context.store.dispatch(draftSaved({ key: 'request', json: PATIENT_NAME }));
  context.store.dispatch(queryCached({ key: 'list', data: [PATIENT_NAME], updatedAt: 1 }));
  await flushPromises();
  return context;
}

describe('persistence', () => {
  it('restores the account, drafts and cached lists after a restart', async () => {
    const { services, api } = await createStoreWithPatientData();

    const store = await createAppStore(services);

    expect(store.getState()).toMatchObject({
      account: api.account,
      drafts: { request: PATIENT_NAME },
      queryCache: { entries: [{ data: [PATIENT_NAME] }] },
    });
  });

  it('writes neither patient data nor the token to plain storage', async () => {
    const { services } = await createStoreWithPatientData();

    const values = [...services.keyValueStorage.items.values()];

    const decodedValues = values.map((value) => Buffer.from(value, 'hex').toString());
    expect(values).toHaveLength(3);
    expect([...values, ...decodedValues].join()).not.toMatch(/Nguyễn|token-|Dana/);
  });

  it('erases both storages on sign-out', async () => {
    const { store, services } = await createStoreWithPatientData();

    store.dispatch(signOut());
    await flushPromises();

    expect([...services.secureStorage.items, ...services.keyValueStorage.items]).toEqual([]);
  });

  it('erases the stored data and its key on an offline sign-out', async () => {
    const { store, services, api } = await createStoreWithPatientData();
    api.isOffline = true;

    store.dispatch(signOut());
    await flushPromises();

    expect(services.keyValueStorage.items.size).toBe(0);
    expect(services.secureStorage.items.has(CREDENTIALS_KEY)).toBe(false);
  });

  it('does not encrypt an unchanged response again', async () => {
    const { store, services } = await createStoreWithPatientData();
    const getLines = () =>
      services.keyValueStorage.items.get(getStorageKey('queryCache')).split('\n');
    const [, responseLine] = getLines();

    store.dispatch(queryCached({ key: 'other', data: null, updatedAt: 2 }));
    await flushPromises();

    expect(getLines()).toEqual([expect.any(String), expect.any(String), responseLine]);
  });

  it('keeps the session and drafts for the next launch when the storage fails to read', async () => {
    const { services } = await createStoreWithPatientData();
    jest.spyOn(services.keyValueStorage, 'getItem').mockRejectedValueOnce(new Error('disk busy'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await createAppStore(services);

    const store = await createAppStore(services);

    expect(store.getState().drafts).toEqual({ request: PATIENT_NAME });
  });

  it('stores nothing that was queued before a sign-out', async () => {
    const { store, services } = await createSignedInStore();

    store.dispatch(draftSaved({ key: 'request', json: PATIENT_NAME }));
    store.dispatch(signOut());
    await flushPromises();

    expect(services.keyValueStorage.items.size).toBe(0);
  });

  it("gives the next user nothing of the previous user's, even if the erasure failed", async () => {
    const { store, services } = await createStoreWithPatientData();
    const previousCache = services.keyValueStorage.items.get(getStorageKey('queryCache'));
    store.dispatch(signOut());
    await flushPromises();
    await createSignedInStore(new InMemoryApi(createProviderAccount()), services);
    services.keyValueStorage.items.set(getStorageKey('queryCache'), previousCache);

    const state = (await createAppStore(services)).getState();

    expect(state.account.user.displayName).toBe('Priya Nair');
    expect(JSON.stringify(state)).not.toMatch(/Nguyễn|Dana/);
  });

  it('starts signed out when only the keychain survived an uninstall', async () => {
    const { services } = await createStoreWithPatientData();
    services.keyValueStorage.items.clear();

    const store = await createAppStore(services);

    expect(selectToken(store.getState())).toBeNull();
    expect(services.secureStorage.items.size).toBe(0);
  });

  it('discards an unreadable cache and keeps the session and drafts', async () => {
    const { services, api } = await createStoreWithPatientData();
    services.keyValueStorage.items.set(getStorageKey('queryCache'), 'not ciphertext');

    const state = (await createAppStore(services)).getState();

    expect(state).toMatchObject({
      account: api.account,
      drafts: { request: PATIENT_NAME },
      queryCache: { entries: [] },
    });
  });

  it('starts signed out when the keychain cannot be read', async () => {
    const { services } = await createStoreWithPatientData();
    jest.spyOn(services.secureStorage, 'getItem').mockRejectedValue(new Error('keystore failure'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    const store = await createAppStore(services);

    expect(selectAccount(store.getState())).toBeNull();
  });
});
