import { randomBytes } from 'node:crypto';
import { tmpdir } from 'node:os';

import { pino } from 'pino';
import { expect, inject, it, onTestFinished, vi } from 'vitest';

import {
  createMissingDatabase,
  dropDatabase,
  getLocalDatabaseUrl,
} from '../../dev/local-database.js';
import type { LocalServer } from '../../dev/start-local-server.js';
import { startSeededServer } from '../../dev/start-seeded-server.js';
import { users } from '../../src/database/schema/users.js';
import { UsersService } from '../../src/modules/users/users.service.js';

async function createOptions() {
  const databaseUrl = getLocalDatabaseUrl(`hayon_test_${randomBytes(6).toString('hex')}`);
  await createMissingDatabase(databaseUrl, inject('templateDatabaseName'));
  onTestFinished(() => dropDatabase(databaseUrl));
  return { databaseUrl, photoDirectory: tmpdir(), logger: pino({ enabled: false }) };
}

async function seedUser({ app }: LocalServer, email: string) {
  await app.get(UsersService).findOrCreateUser(email, 'en');
}

it('starts an interrupted seed again from an empty database', async () => {
  const options = await createOptions();
  const interruptedStart = startSeededServer(options, async (seedServer) => {
    await seedUser(seedServer, 'partial@example.com');
    throw new Error('Interrupted.');
  });
  await expect(interruptedStart).rejects.toThrow('Interrupted.');

  const server = await startSeededServer(options, (seedServer) =>
    seedUser(seedServer, 'complete@example.com'),
  );
  onTestFinished(server.close);

  expect(await server.database.executor.select({ email: users.email }).from(users)).toEqual([
    { email: 'complete@example.com' },
  ]);
});

it('seeds on another instance than the one that it serves', async () => {
  const seedDatabase = vi.fn<(server: LocalServer) => Promise<void>>().mockResolvedValue();
  const server = await startSeededServer(await createOptions(), seedDatabase);
  onTestFinished(server.close);

  expect(seedDatabase.mock.lastCall![0].app.getHttpServer().listening).toBe(false);
});
