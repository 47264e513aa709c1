import type { Keychain } from '../../../src/services/keychain';
import { getDeviceState } from '../deviceState';

const getStorageKey = (name: string) => `preview.keychain.${name}`;

export const previewKeychain: Keychain = {
  async getItem(name) {
    if (!getDeviceState().isKeychainReadable) {
      throw new Error('The simulated keychain is not readable.');
    }
    return localStorage.getItem(getStorageKey(name));
  },
  setItem: async (name, secret) => localStorage.setItem(getStorageKey(name), secret),
  removeItem: async name => localStorage.removeItem(getStorageKey(name)),
};
