import AsyncStorage from '@react-native-async-storage/async-storage';

import { nativeSecureStorage } from './native-secure-storage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, secret: string) => keychain.set(key, secret),
    deleteItemAsync: async (key: string) => keychain.delete(key),
  };
});

beforeEach(() => nativeSecureStorage.writeSecret('token', 'secret'));

it('reads back a secret', async () => {
  expect(await nativeSecureStorage.readSecret('token')).toBe('secret');
});

it('reads null after a deletion', async () => {
  await nativeSecureStorage.deleteSecret('token');
  expect(await nativeSecureStorage.readSecret('token')).toBeNull();
});

it('ignores a secret that an earlier installation left in the keychain', async () => {
  await AsyncStorage.clear();
  expect(await nativeSecureStorage.readSecret('token')).toBeNull();
});
