import { databaseEnvironmentSchema, parseEnvironment } from '../config/environment.js';
import { prepareDatabase } from '../prepare-database.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  await prepareDatabase(parseEnvironment(databaseEnvironmentSchema, process.env).DATABASE_URL);
  console.log('The database is up to date.');
});
