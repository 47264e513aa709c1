import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { Keychain } from '../services/keychain';

const getService = (name: string): string => `shamash.${name}`;

export const nativeKeychain: Keychain = {
  async getItem(name) {
    const credentials = await getGenericPassword({ service: getService(name) });
    return credentials ? credentials.password : null;
  },

  async setItem(name, secret) {
    // Both options allow a read while the screen is locked, which a notification event needs.
    const result = await setGenericPassword(name, secret, {
      service: getService(name),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the item "${name}".`);
    }
  },

  async removeItem(name) {
    await resetGenericPassword({ service: getService(name) });
  },
};
