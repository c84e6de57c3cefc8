import * as SecureStore from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

export type SecureStorageAdapter = StateStorage;

export const nativeSecureStorage: SecureStorageAdapter = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) => SecureStore.setItemAsync(key, value),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};
