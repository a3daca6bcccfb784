import { checkConnection, createAuthorizationHeaders, type SignedInAccount } from '../api';
import type { AppThunk } from './createAppStore';
import { generateEncryptionKey } from './encryption';
import { selectToken, sessionEnded, sessionStarted } from './sessionSlice';
import { tokenRevoked, tokenSignedOut } from './signedOutTokensSlice';

/** Asks the server to revoke each signed-out token. One that fails stays for the next call. */
export function revokeSignedOutTokens(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { httpClient }) => {
    for (const token of getState().signedOutTokens) {
      const response = await httpClient
        .post('/auth/logout', undefined, { headers: createAuthorizationHeaders(token) })
        .catch(() => null);
      if (response === null) {
        await dispatch(checkConnection());
      } else if (response.status < 500) {
        dispatch(tokenRevoked(token));
      }
    }
  };
}

/** Erases the session on the device at once, and on the server as soon as it can be reached. */
export function signOut(): AppThunk {
  return (dispatch, getState) => {
    const token = selectToken(getState());
    if (token === null) {
      return;
    }
    dispatch(sessionEnded(null));
    dispatch(tokenSignedOut(token));
    void dispatch(revokeSignedOutTokens());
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
