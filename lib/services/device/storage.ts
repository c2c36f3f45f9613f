import * as SecureStore from 'expo-secure-store';
import SqliteStorage from 'expo-sqlite/kv-store';
import type { KeyValueStorage } from '../storage';

/** Background work reads the session while the phone is locked. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

export const deviceStorage: KeyValueStorage = SqliteStorage;
