import AsyncStorage from '@react-native-async-storage/async-storage';

import { migrateToVersion2 } from './version-2';

/** Covers every stored format: the query cache, the queues and the drafts. Version 1 has no such key. */
const VERSION_KEY = 'storage-version';

/**
 * A release that changes a stored format, or adds a field to a response, appends a migration.
 * Each must be safe to repeat, since the app can be terminated before the version is written.
 */
const MIGRATIONS = [{ version: 2, migrate: migrateToVersion2 }];

export async function migrateStorage(): Promise<void> {
  const storedVersion = Number((await AsyncStorage.getItem(VERSION_KEY)) ?? 1);
  for (const { version, migrate } of MIGRATIONS) {
    if (version > storedVersion) {
      await migrate();
      await AsyncStorage.setItem(VERSION_KEY, String(version));
    }
  }
}
