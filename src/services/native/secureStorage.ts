import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { KeyValueStorage } from '../types';

export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    const entry = await getGenericPassword({ service: key });
    return entry ? entry.password : null;
  },
  async setItem(key, value) {
    await setGenericPassword(key, value, {
      service: key,
      // THIS_DEVICE_ONLY entries are not restored to another phone from a backup.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
};
