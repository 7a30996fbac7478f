import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'user/';

/** Reads a value that belongs to the signed-in user. Signing out erases every such value. */
export async function readUserValue<Value>(key: string): Promise<Value | undefined> {
  const json = await AsyncStorage.getItem(KEY_PREFIX + key);
  return json === null ? undefined : (JSON.parse(json) as Value);
}

export function writeUserValue(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(KEY_PREFIX + key, JSON.stringify(value));
}

export async function listUserKeys(prefix = ''): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(KEY_PREFIX + prefix))
    .map((key) => key.slice(KEY_PREFIX.length));
}

export async function deleteUserValues(keys: string[]): Promise<void> {
  if (keys.length > 0) {
    await AsyncStorage.multiRemove(keys.map((key) => KEY_PREFIX + key));
  }
}
