import { pino } from 'pino';

import { runCommand } from '../src/commands/run-command.js';
import { parseEnvironment, serverEnvironmentSchema } from '../src/config/environment.js';
import { JobRunner } from '../src/modules/jobs/job-runner.js';
import { getLocalDatabaseUrl } from './local-database.js';
import { seedEmptyDatabase } from './seed/seed-database.js';
import { startSeededServer } from './start-seeded-server.js';
import { printAuthenticatorCode, TEST_AGENT_EMAIL } from './test-authenticator.js';

const devEnvironmentSchema = serverEnvironmentSchema
  .pick({ PORT: true, PUBLIC_URL: true })
  .partial({ PUBLIC_URL: true });

await runCommand(async () => {
  const { PORT: port, PUBLIC_URL: publicUrl } = parseEnvironment(devEnvironmentSchema, process.env);
  const options = {
    databaseUrl: getLocalDatabaseUrl(),
    photoDirectory: 'storage/photos',
    logger: pino({ level: process.env.LOG_LEVEL ?? 'warn' }),
    // Every interface, so that a phone on the same network can connect.
    address: { host: '0.0.0.0', port },
    publicUrl,
  };
  const server = await startSeededServer(options, seedEmptyDatabase);
  server.inbox.onMail = ({ to, subject }) => {
    console.log(`E-mail to ${to}: ${subject}`);
    if (to === TEST_AGENT_EMAIL) {
      void printAuthenticatorCode(server);
    }
  };
  await server.app.get(JobRunner).startWorker();
  console.log(`API: http://localhost:${port}`);
  await printAuthenticatorCode(server);
});
