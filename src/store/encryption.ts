import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import {
  bytesToHex,
  hexToBytes,
  managedNonce,
  randomBytes,
  utf8ToBytes,
} from '@noble/ciphers/utils.js';

const KEY_LENGTH_BYTES = 32;
const createCipher = managedNonce(xchacha20poly1305);

export function generateEncryptionKey(): string {
  return bytesToHex(randomBytes(KEY_LENGTH_BYTES));
}

export function encryptJson(value: unknown, encryptionKey: string): string {
  const cipher = createCipher(hexToBytes(encryptionKey));
  return bytesToHex(cipher.encrypt(utf8ToBytes(JSON.stringify(value))));
}

/** Throws when `ciphertext` is damaged or was encrypted with another key. */
export function decryptJson(ciphertext: string, encryptionKey: string): unknown {
  const cipher = createCipher(hexToBytes(encryptionKey));
  const plaintext = cipher.decrypt(hexToBytes(ciphertext));
  // React Native has no TextDecoder; decodeURIComponent decodes percent-encoded UTF-8.
  return JSON.parse(decodeURIComponent(bytesToHex(plaintext).replace(/../g, '%$&')));
}
