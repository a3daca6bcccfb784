import { AxiosError } from 'axios';

import { RefusalError } from '../../dev/InMemoryApi/Router';
import { createSignedInStore, flushPromises } from '../../dev/jest/store';
import {
  selectAccount,
  selectIsOnline,
  selectSessionEndReason,
  selectToken,
  signOut,
  startSession,
} from '../store';
import { api as rtkApi, shareApiFile } from '.';
import { REQUEST_TIMEOUT_MS } from './httpClient';

function fetchAccount(store) {
  return store.dispatch(rtkApi.endpoints.getAccount.initiate(undefined, { forceRefetch: true }));
}

describe('baseQuery', () => {
  it('sends the token as a bearer header', async () => {
    const { store, api } = await createSignedInStore();

    await fetchAccount(store);

    expect(api.getRequests('GET /me')[0].authorization).toBe('Bearer token-manager-1');
  });

  it("returns a refusal with the server's message, code and field errors", async () => {
    const { store, api } = await createSignedInStore();
    const body = {
      code: 'invalid_input',
      message: 'Check this.',
      fieldErrors: { email: 'Required.' },
    };
    api.refuse('GET /me', 422, body);

    const { error } = await fetchAccount(store);

    expect(error).toEqual({ kind: 'refused', status: 422, ...body });
  });

  it("replaces a proxy's error page with a readable message", async () => {
    const { store, api } = await createSignedInStore();
    api.refuse('GET /me', 502, '<html>Bad Gateway</html>');

    const { error } = await fetchAccount(store);

    expect(error.message).toBe('HomeRounds is unavailable. Try again in a moment.');
  });

  it('stays online after a timeout', async () => {
    const { store, api } = await createSignedInStore();
    api.timeOut('GET /me');

    const { error } = await fetchAccount(store);

    expect([error.kind, selectIsOnline(store.getState())]).toEqual(['timeout', true]);
  });

  it("reports Android's network error at the deadline as a timeout", async () => {
    const { store, api } = await createSignedInStore();
    api.on('GET /me', () => {
      jest.setSystemTime(Date.now() + REQUEST_TIMEOUT_MS);
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    });

    const { error } = await fetchAccount(store);

    expect(error.kind).toBe('timeout');
  });

  it('goes offline when the server is unreachable', async () => {
    const { store, api } = await createSignedInStore();
    api.isOffline = true;

    const { error } = await fetchAccount(store);

    expect([error.kind, selectIsOnline(store.getState())]).toEqual(['offline', false]);
  });

  it('stays online when one request breaks but /health answers', async () => {
    const { store, api } = await createSignedInStore();
    api.on('GET /me', () =>
      Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)),
    );

    await fetchAccount(store);

    expect(selectIsOnline(store.getState())).toBe(true);
  });

  it.each([
    [401, 'unauthenticated', 'expired'],
    [401, 'account_disabled', 'accountDisabled'],
    [403, 'account_disabled', 'accountDisabled'],
  ])('ends the session on %i %s', async (status, code, expectedReason) => {
    const { store, api, services } = await createSignedInStore();
    api.refuse('GET /me', status, { code, message: 'Refused.' });

    await fetchAccount(store);
    await flushPromises();

    expect(selectSessionEndReason(store.getState())).toBe(expectedReason);
    expect(services.secureStorage.items.size).toBe(0);
  });

  it("ignores a late 401 for the previous session's token", async () => {
    const { store, api } = await createSignedInStore();
    let rejectRequest;
    api.on('GET /me', () => new Promise((_resolve, reject) => (rejectRequest = reject)));
    fetchAccount(store);
    await flushPromises();
    store.dispatch(startSession({ ...api.account, token: 'next-token' }));

    rejectRequest(new RefusalError(401, { code: 'unauthenticated', message: 'Sign in.' }));
    await flushPromises();

    expect(selectToken(store.getState())).toBe('next-token');
  });

  it('drops a response that arrives after sign-out', async () => {
    const { store, api } = await createSignedInStore();
    let resolveRequest;
    api.on('GET /me', () => new Promise((resolve) => (resolveRequest = resolve)));
    fetchAccount(store);
    await flushPromises();
    store.dispatch(signOut());

    resolveRequest(api.account);
    await flushPromises();

    expect(selectAccount(store.getState())).toBeNull();
  });

  it('revokes the token on sign-out', async () => {
    const { store, api } = await createSignedInStore();

    store.dispatch(signOut());
    await flushPromises();

    expect(api.getRequests('POST /auth/logout')).toMatchObject([
      { authorization: 'Bearer token-manager-1' },
    ]);
  });
});

describe('shareApiFile', () => {
  const file = { path: '/reports/export?days=7', fileName: 'visits.csv', mimeType: 'text/csv' };

  it('downloads from the API with the token', async () => {
    const { store, services } = await createSignedInStore();

    await store.dispatch(shareApiFile(file));

    expect(services.fileSharing.shareDownload.mock.calls[0][0]).toMatchObject({
      url: 'https://api.homerounds.test/reports/export?days=7',
      headers: { Authorization: 'Bearer token-manager-1' },
    });
  });

  it("rejects with the server's refusal", async () => {
    const { store, services } = await createSignedInStore();
    const body = { code: 'forbidden', message: 'Not allowed.' };
    services.fileSharing.shareDownload.mockResolvedValue({
      status: 'refused',
      httpStatus: 403,
      body,
    });

    await expect(store.dispatch(shareApiFile(file))).rejects.toMatchObject({
      kind: 'refused',
      ...body,
    });
  });
});
