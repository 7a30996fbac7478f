import { createTestDatabase } from '../../dev/local-database.js';
import { prepareDatabase } from '../../src/prepare-database.js';
import { useTestServer } from '../support/test-server.js';
import { createClient } from '../support/users.js';
import { restoreRecordedRelease } from './recorded-release.js';
import manifest from './release-1.0/manifest.json' with { type: 'json' };

export { manifest };

type UserName = keyof typeof manifest.users;

/**
 * Gives the calling file a server on the migrated data of release 1.0, at the time of its recording.
 * `setupSql` changes that data before it is migrated.
 */
export function useUpgradedServer(setupSql?: string) {
  useTestServer({
    startTime: new Date(manifest.recordedAt),
    createStorage: async (databaseUrl, photoDirectory) => {
      await createTestDatabase(databaseUrl);
      await restoreRecordedRelease(databaseUrl, photoDirectory, setupSql);
      await prepareDatabase(databaseUrl);
    },
  });
}

/** The user's client sends the session token that release 1.0 issued. */
export function getRecordedUser(userName: string) {
  const user = manifest.users[userName as UserName];
  return { ...user, ...createClient(user.token) };
}
