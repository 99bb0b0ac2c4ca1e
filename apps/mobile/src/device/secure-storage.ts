import * as SecureStore from 'expo-secure-store';

export interface SecureStorage {
  getItem(name: string): string | null;
  setItem(name: string, value: string): unknown;
  removeItem(name: string): unknown;
}

/** The iOS Keychain or the Android Keystore. */
export const secureStorage: SecureStorage = {
  getItem: SecureStore.getItem,
  setItem: SecureStore.setItem,
  removeItem: SecureStore.deleteItemAsync,
};
