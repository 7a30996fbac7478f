import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';

import type { Database } from './database.js';

/** Brings our tables and the job queue's up to date. The working directory must be `server/`. */
export async function applyMigrations(database: Database): Promise<void> {
  await migrate(drizzle(database.pool), { migrationsFolder: 'migrations' });
  await runMigrations({ pgPool: database.pool });
}
