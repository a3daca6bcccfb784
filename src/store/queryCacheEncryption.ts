import { decryptJson, encryptJson } from './encryption';
import type { QueryCacheState } from './queryCacheSlice';

const SEPARATOR = '\n';

type Index = Omit<QueryCacheState['entries'][number], 'data'>[];

/**
 * Encryption runs on the JavaScript thread, and every poll rewrites the cache, so a response is
 * encrypted only once. No response object outlives its session, and hence its encryption key.
 */
const ciphertextByResponse = new WeakMap<object, string>();

function rememberCiphertext(data: unknown, ciphertext: string): void {
  if (typeof data === 'object' && data !== null) {
    ciphertextByResponse.set(data, ciphertext);
  }
}

function encryptResponse(data: unknown, encryptionKey: string): string {
  const ciphertext = ciphertextByResponse.get(data as object) ?? encryptJson(data, encryptionKey);
  rememberCiphertext(data, ciphertext);
  return ciphertext;
}

/** The first line is the encrypted index of entries; each further line is one entry's response. */
export function encryptQueryCache({ entries }: QueryCacheState, encryptionKey: string): string {
  const index: Index = entries.map(({ key, updatedAt, jsonLength }) => ({
    key,
    updatedAt,
    jsonLength,
  }));
  const responses = entries.map(({ data }) => encryptResponse(data, encryptionKey));
  return [encryptJson(index, encryptionKey), ...responses].join(SEPARATOR);
}

/** Throws when `ciphertext` is damaged or was encrypted with another key. */
export function decryptQueryCache(ciphertext: string, encryptionKey: string): QueryCacheState {
  const [indexLine = '', ...responseLines] = ciphertext.split(SEPARATOR);
  const index = decryptJson(indexLine, encryptionKey) as Index;
  const entries = index.map((entry, entryIndex) => {
    const responseLine = responseLines[entryIndex] ?? '';
    const data = decryptJson(responseLine, encryptionKey);
    rememberCiphertext(data, responseLine);
    return { ...entry, data };
  });
  return { entries };
}
