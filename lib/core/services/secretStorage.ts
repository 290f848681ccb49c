import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from './storage';

export type SecretStorage = Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'>;

export const keychainStorage: SecretStorage = {
  getItem: SecureStore.getItemAsync,
  setItem: SecureStore.setItemAsync,
  removeItem: SecureStore.deleteItemAsync,
};
