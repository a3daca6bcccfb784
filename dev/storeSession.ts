import type { SignedInAccount } from '../src/api';
import type { Services } from '../src/services';
import { encryptJson, generateEncryptionKey } from '../src/store/encryption';
import { CREDENTIALS_KEY, getStorageKey } from '../src/store/persistence';

/** Writes what a sign-in leaves on the device, so that the next launch starts signed in. */
export async function storeSession(
  { secureStorage, keyValueStorage }: Services,
  { token, ...account }: SignedInAccount,
): Promise<void> {
  const encryptionKey = generateEncryptionKey();
  await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify({ token, encryptionKey }));
  await keyValueStorage.setItem(getStorageKey('account'), encryptJson(account, encryptionKey));
}
