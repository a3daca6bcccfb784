import type { Middleware } from '@reduxjs/toolkit';

import type { Services } from '../services';
import { decryptJson, encryptJson } from './encryption';
import type { RootState } from './rootReducer';
import type { Credentials } from './sessionSlice';

export const CREDENTIALS_KEY = 'homerounds.credentials';
const PERSISTED_SLICES = ['account', 'drafts', 'queryCache'] as const;

type SliceName = (typeof PERSISTED_SLICES)[number];
type Storages = Pick<Services, 'secureStorage' | 'keyValueStorage'>;

export function getStorageKey(sliceName: SliceName): string {
  return `homerounds.${sliceName}`;
}

function reportStorageError(error: unknown): void {
  // eslint-disable-next-line no-console -- The app works on from memory, and the error holds no stored value.
  console.warn('Device storage operation failed', error);
}

async function eraseSession({ secureStorage, keyValueStorage }: Storages): Promise<void> {
  await Promise.all([
    secureStorage.removeItem(CREDENTIALS_KEY),
    ...PERSISTED_SLICES.map((name) => keyValueStorage.removeItem(getStorageKey(name))),
  ]);
}

/** Resolves to undefined when the slice is absent or unreadable. */
async function readSlice<Name extends SliceName>(
  { keyValueStorage }: Storages,
  sliceName: Name,
  { encryptionKey }: Credentials,
): Promise<RootState[Name] | undefined> {
  try {
    const ciphertext = await keyValueStorage.getItem(getStorageKey(sliceName));
    return ciphertext === null
      ? undefined
      : (decryptJson(ciphertext, encryptionKey) as RootState[Name]);
  } catch {
    return undefined;
  }
}

async function readSession(storages: Storages): Promise<Partial<RootState> | undefined> {
  const credentialsJson = await storages.secureStorage.getItem(CREDENTIALS_KEY);
  if (credentialsJson === null) {
    return undefined;
  }
  const credentials = JSON.parse(credentialsJson) as Credentials;
  const [account, drafts, queryCache] = await Promise.all([
    readSlice(storages, 'account', credentials),
    readSlice(storages, 'drafts', credentials),
    readSlice(storages, 'queryCache', credentials),
  ]);
  // The iOS keychain survives an uninstall and AsyncStorage does not, so
  // credentials without a stored account belong to an earlier installation.
  if (!account) {
    return undefined;
  }
  return { session: { credentials, endReason: null }, account, drafts, queryCache };
}

/** Resolves to the stored session's state, or to undefined when the user must sign in. */
export async function loadPersistedState(
  storages: Storages,
): Promise<Partial<RootState> | undefined> {
  try {
    const state = await readSession(storages);
    if (state === undefined) {
      await eraseSession(storages);
    }
    return state;
  } catch (error) {
    reportStorageError(error);
    return undefined;
  }
}

async function writeChanges(
  storages: Storages,
  storedState: RootState,
  state: RootState,
): Promise<void> {
  const { credentials } = state.session;
  if (credentials !== storedState.session.credentials) {
    await eraseSession(storages);
    if (credentials !== null) {
      await storages.secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
    }
  }
  if (credentials === null) {
    return;
  }
  for (const name of PERSISTED_SLICES) {
    if (state[name] !== storedState[name]) {
      const ciphertext = encryptJson(state[name], credentials.encryptionKey);
      await storages.keyValueStorage.setItem(getStorageKey(name), ciphertext);
    }
  }
}

/**
 * Mirrors the credentials to the keychain, and the persisted slices, encrypted, to
 * key-value storage. Writes run in sequence, so none can land after a sign-out's
 * erasure. Each takes the latest state, and a failed one repeats on the next action.
 */
export function createPersistenceMiddleware(storages: Storages): Middleware<object, RootState> {
  return (store) => {
    let storedState = store.getState();
    let writeQueue = Promise.resolve();

    async function writeLatestState(): Promise<void> {
      const state = store.getState();
      await writeChanges(storages, storedState, state);
      storedState = state;
    }

    return (next) => (action) => {
      const result = next(action);
      writeQueue = writeQueue.then(writeLatestState).catch(reportStorageError);
      return result;
    };
  };
}
