import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';

import type { Database } from './database.js';

/** The working directory must be `server/`. */
const MIGRATION_CONFIG = { migrationsFolder: 'migrations' };
const UNDEFINED_TABLE_SQLSTATE = '42P01';

/** Brings our tables and the job queue's up to date. */
export async function applyMigrations(database: Database): Promise<void> {
  await migrate(drizzle(database.pool), MIGRATION_CONFIG);
  await runMigrations({ pgPool: database.pool });
}

/** Without this check, a server on an older schema would report itself ready and fail requests. */
export async function assertMigrated(database: Database): Promise<void> {
  const latestMigration = readMigrationFiles(MIGRATION_CONFIG).at(-1);
  const { rowCount } = await database.pool
    .query('select from drizzle.__drizzle_migrations where created_at >= $1', [
      latestMigration?.folderMillis,
    ])
    .catch((error: NodeJS.ErrnoException) => {
      if (error.code !== UNDEFINED_TABLE_SQLSTATE) {
        throw new Error(`Cannot read DATABASE_URL: ${error.message || error.code}.`);
      }
      return { rowCount: 0 };
    });
  if (rowCount === 0) {
    throw new Error('The database lacks a migration of this release. Run npm run db:migrate.');
  }
}
