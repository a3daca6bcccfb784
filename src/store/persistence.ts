import type { Middleware } from '@reduxjs/toolkit';

import type { Services } from '../services';
import { decryptJson, encryptJson } from './encryption';
import { decryptQueryCache, encryptQueryCache } from './queryCacheEncryption';
import type { RootState } from './rootReducer';
import type { Credentials } from './sessionSlice';

export const CREDENTIALS_KEY = 'homerounds.credentials';
const SIGNED_OUT_TOKENS_KEY = 'homerounds.signedOutTokens';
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

/** Resolves to undefined when the slice is absent or damaged. Rejects when the storage fails. */
async function readSlice<Name extends SliceName>(
  { keyValueStorage }: Storages,
  sliceName: Name,
  { encryptionKey }: Credentials,
): Promise<RootState[Name] | undefined> {
  const ciphertext = await keyValueStorage.getItem(getStorageKey(sliceName));
  const decrypt = sliceName === 'queryCache' ? decryptQueryCache : decryptJson;
  try {
    return ciphertext === null
      ? undefined
      : (decrypt(ciphertext, encryptionKey) as RootState[Name]);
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
    readSlice(storages, 'queryCache', credentials).catch(() => undefined),
  ]);
  // The iOS keychain survives an uninstall and AsyncStorage does not, so
  // credentials without a stored account belong to an earlier installation.
  if (!account) {
    return undefined;
  }
  return { session: { credentials, endReason: null }, account, drafts, queryCache };
}

/** Resolves to the stored state. After a storage error it is undefined, and nothing is erased. */
export async function loadPersistedState(
  storages: Storages,
): Promise<Partial<RootState> | undefined> {
  try {
    const state = await readSession(storages);
    if (state === undefined) {
      await eraseSession(storages);
    }
    const tokensJson = await storages.secureStorage.getItem(SIGNED_OUT_TOKENS_KEY);
    return { ...state, signedOutTokens: JSON.parse(tokensJson ?? '[]') as string[] };
  } catch (error) {
    reportStorageError(error);
    return undefined;
  }
}

function writeSignedOutTokens({ secureStorage }: Storages, tokens: string[]): Promise<void> {
  return tokens.length === 0
    ? secureStorage.removeItem(SIGNED_OUT_TOKENS_KEY)
    : secureStorage.setItem(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens));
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
  if (state.signedOutTokens !== storedState.signedOutTokens) {
    await writeSignedOutTokens(storages, state.signedOutTokens);
  }
  if (credentials === null) {
    return;
  }
  for (const name of PERSISTED_SLICES) {
    if (state[name] !== storedState[name]) {
      const ciphertext =
        name === 'queryCache'
          ? encryptQueryCache(state.queryCache, credentials.encryptionKey)
          : encryptJson(state[name], credentials.encryptionKey);
      await storages.keyValueStorage.setItem(getStorageKey(name), ciphertext);
    }
  }
}

/**
 * Mirrors the tokens to the keychain, and the persisted slices, encrypted, to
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
