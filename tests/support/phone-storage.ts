import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

/** Every key and value in the phone's storage, as one text. */
export async function readStoredText() {
  return String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** Waits until the phone's storage has a key that contains each of `keyParts`. */
export async function waitForStorageKey(...keyParts: string[]) {
  await waitFor(async () => {
    const keys = await AsyncStorage.getAllKeys();
    expect(keys.some((key) => keyParts.every((part) => key.includes(part)))).toBe(true);
  });
}
