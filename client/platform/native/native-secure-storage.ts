import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '../device-services';

const MARKER_PREFIX = 'has-secret/';
/** Readable when iOS starts the app on a locked phone, and never restored to another phone. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * The iOS keychain outlives an uninstall and AsyncStorage does not, so a secret counts only with
 * its marker in AsyncStorage. A reinstalled app then starts signed out.
 */
export const nativeSecureStorage: SecureStorage = {
  readSecret: async (key) => {
    const hasMarker = (await AsyncStorage.getItem(MARKER_PREFIX + key)) !== null;
    return hasMarker ? SecureStore.getItemAsync(key) : null;
  },
  writeSecret: async (key, secret) => {
    await SecureStore.setItemAsync(key, secret, KEYCHAIN_OPTIONS);
    await AsyncStorage.setItem(MARKER_PREFIX + key, 'true');
  },
  deleteSecret: (key) => SecureStore.deleteItemAsync(key),
};
