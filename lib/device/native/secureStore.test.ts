import * as Keychain from 'expo-secure-store';

import { nativeSecureStore } from './secureStore';

jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
}));

it('stores tokens as readable after the first unlock', async () => {
  await nativeSecureStore.setItem('key', 'value');

  expect(Keychain.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'after-first-unlock',
  });
});
