import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { pino } from 'pino';

import { runCommand } from '../src/commands/run-command.js';
import { JobRunner } from '../src/modules/jobs/job-runner.js';
import { prepareDatabase } from '../src/prepare-database.js';
import { restoreRecordedRelease } from '../test/upgrade/recorded-release.js';
import manifest from '../test/upgrade/release-1.0/manifest.json' with { type: 'json' };
import { createTestDatabase, dropDatabase, getLocalDatabaseUrl } from './local-database.js';
import { seedEmptyDatabase } from './seed/seed-database.js';
import { startLocalServer } from './start-local-server.js';

// The server of the acceptance and end-to-end tests. Its data is deleted when it is stopped.
await runCommand(async () => {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '0' },
      seed: { type: 'boolean' },
      upgrade: { type: 'boolean' },
    },
  });
  const databaseUrl = getLocalDatabaseUrl(`hayon_test_app_${process.pid}`);
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'hayon-photos-'));
  await createTestDatabase(databaseUrl);
  if (values.upgrade) {
    await restoreRecordedRelease(databaseUrl, photoDirectory);
  }
  await prepareDatabase(databaseUrl);
  const server = await startLocalServer({
    databaseUrl,
    photoDirectory,
    backOfficeDirectory: path.resolve('../admin/dist'),
    logger: pino({ level: 'warn' }, process.stderr),
    address: { host: '127.0.0.1', port: Number(values.port) },
  });
  if (values.upgrade) {
    server.clock.setTime(new Date(manifest.recordedAt));
  }
  if (values.seed) {
    await seedEmptyDatabase(server);
  }
  await server.app.get(JobRunner).startWorker();

  async function stopServer(): Promise<void> {
    await server.close();
    await dropDatabase(databaseUrl);
    await rm(photoDirectory, { recursive: true });
  }
  process.once('SIGTERM', () => void stopServer());
  console.log(`Listening on ${server.url}`);
});
