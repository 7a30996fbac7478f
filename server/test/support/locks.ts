import pg from 'pg';
import { onTestFinished } from 'vitest';

import { server } from './test-server.js';

/** Runs `lockStatement` in a transaction, and returns the function that ends it. */
export async function acquireLock(lockStatement: string) {
  const client = new pg.Client(server.database.url);
  onTestFinished(() => client.end());
  await client.connect();
  await client.query(`begin; ${lockStatement}`);
  return () => client.query('rollback');
}
