import * as Keychain from 'expo-secure-store';

import type { SecureStore } from '../secureStore';

// Uploads continue while the phone is locked, so tokens must stay readable then.
const OPTIONS = { keychainAccessible: Keychain.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeSecureStore: SecureStore = {
  getItem: (key) => Keychain.getItemAsync(key, OPTIONS),
  setItem: (key, value) => Keychain.setItemAsync(key, value, OPTIONS),
  deleteItem: (key) => Keychain.deleteItemAsync(key, OPTIONS),
};
