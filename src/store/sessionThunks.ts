import { createAuthorizationHeaders, type SignedInAccount } from '../api';
import type { AppThunk } from './createAppStore';
import { generateEncryptionKey } from './encryption';
import { selectToken, sessionEnded, sessionStarted } from './sessionSlice';

/** Erases the session on the device at once, then asks the server to revoke its token. */
export function signOut(): AppThunk {
  return (dispatch, getState, { httpClient }) => {
    const token = selectToken(getState());
    if (token === null) {
      return;
    }
    dispatch(sessionEnded(null));
    httpClient
      .post('/auth/logout', undefined, { headers: createAuthorizationHeaders(token) })
      // Offline, the erased token stays unused until the server expires it.
      .catch(() => undefined);
  };
}

/** Starts a session from a sign-in response, replacing the current one. */
export function startSession({ token, ...account }: SignedInAccount): AppThunk {
  return (dispatch) => {
    dispatch(signOut());
    const credentials = { token, encryptionKey: generateEncryptionKey() };
    dispatch(sessionStarted({ credentials, account }));
  };
}
