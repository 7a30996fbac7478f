import { pino } from 'pino';

import { runCommand } from '../src/commands/run-command.js';
import { JobRunner } from '../src/modules/jobs/job-runner.js';
import { prepareDatabase } from '../src/prepare-database.js';
import { createMissingDatabase, getLocalDatabaseUrl } from './local-database.js';
import { seedEmptyDatabase } from './seed/seed-database.js';
import { startLocalServer } from './start-local-server.js';

await runCommand(async () => {
  const databaseUrl = getLocalDatabaseUrl();
  await createMissingDatabase(databaseUrl);
  await prepareDatabase(databaseUrl);

  const port = Number(process.env.PORT ?? 3000);
  const server = await startLocalServer({
    databaseUrl,
    photoDirectory: 'storage/photos',
    logger: pino({ level: process.env.LOG_LEVEL ?? 'warn' }),
    // Every interface, so that a phone on the same network can connect.
    address: { host: '0.0.0.0', port },
  });
  await seedEmptyDatabase(server);
  server.inbox.onMail = ({ to, subject }) => console.log(`E-mail to ${to}: ${subject}`);
  await server.app.get(JobRunner).startWorker();
  console.log(`API: http://localhost:${port}`);
});
