import { Database } from '../src/database/database.js';
import { users } from '../src/database/schema/users.js';
import { prepareDatabase } from '../src/prepare-database.js';
import {
  createMissingDatabase,
  dropDatabase,
  getDatabaseComment,
  setDatabaseComment,
} from './local-database.js';
import {
  type LocalServer,
  type LocalServerOptions,
  startLocalServer,
} from './start-local-server.js';

const SEEDING_COMMENT = 'The seed has not finished.';

/**
 * Creates, migrates and seeds the database as needed. The seed moves the clock, so it runs on a
 * private instance, and `options.address` answers only afterwards.
 */
export async function startSeededServer(
  options: LocalServerOptions,
  seedDatabase: (server: LocalServer) => Promise<void>,
): Promise<LocalServer> {
  const { databaseUrl } = options;
  // Such a database was never served, so it holds nothing but part of the seed.
  if ((await getDatabaseComment(databaseUrl)) === SEEDING_COMMENT) {
    await dropDatabase(databaseUrl);
  }
  await createMissingDatabase(databaseUrl);
  await prepareDatabase(databaseUrl);
  if (await hasUsers(databaseUrl)) {
    return startLocalServer(options);
  }

  await setDatabaseComment(databaseUrl, SEEDING_COMMENT);
  const seedServer = await startLocalServer({ ...options, address: undefined });
  await seedDatabase(seedServer).finally(seedServer.close);
  await setDatabaseComment(databaseUrl, '');
  const { clock, paymentGateway } = seedServer;
  return startLocalServer({ ...options, clock, paymentGateway });
}

async function hasUsers(databaseUrl: string): Promise<boolean> {
  const database = new Database(databaseUrl);
  const userCount = await database.executor.$count(users);
  await database.close();
  return userCount > 0;
}
