import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { nativeKeychain } from './nativeKeychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it('stores an item for this device only, readable after the first unlock', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue({ service: 'shamash.dataKey' } as never);
  await nativeKeychain.setItem('dataKey', 'secret');
  expect(setGenericPassword).toHaveBeenCalledWith('dataKey', 'secret', {
    service: 'shamash.dataKey',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the library stores nothing', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);
  await expect(nativeKeychain.setItem('dataKey', 'secret')).rejects.toThrow('"dataKey"');
});

it('returns the secret of an item', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue({ password: 'secret' } as never);
  expect(await nativeKeychain.getItem('dataKey')).toBe('secret');
});

it('returns null for an absent item', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);
  expect(await nativeKeychain.getItem('dataKey')).toBeNull();
});

it('rejects for an unreadable item', async () => {
  jest.mocked(getGenericPassword).mockRejectedValue(new Error('User interaction is not allowed.'));
  await expect(nativeKeychain.getItem('dataKey')).rejects.toThrow('not allowed');
});

it("removes only the item's service", async () => {
  await nativeKeychain.removeItem('dataKey');
  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'shamash.dataKey' });
});
