import { EventEmitter, once } from 'node:events';

import pg from 'pg';
import { vi } from 'vitest';

import { server } from '../support/test-server.js';

/**
 * Forces a race. The first transaction of `first` does all its work but does not commit until
 * `second` waits for one of its locks or, if no lock stops it, has finished.
 */
export async function runOverlapping<First, Second>(
  first: () => PromiseLike<First>,
  second: () => PromiseLike<Second>,
) {
  const transaction = suspendNextCommit();
  const firstResult = Promise.resolve(first());
  await Promise.race([once(transaction, 'suspended'), firstResult]);

  const secondResult = Promise.resolve(second());
  try {
    await waitUntilBlockedOrSettled(secondResult);
  } finally {
    transaction.emit('resume');
  }
  return Promise.all([firstResult, secondResult]);
}

function suspendNextCommit() {
  const transaction = new EventEmitter();
  const { database } = server;
  const runInTransaction = database.runInTransaction.bind(database);
  vi.spyOn(database, 'runInTransaction').mockImplementationOnce((operation) =>
    runInTransaction(async () => {
      const result = await operation();
      transaction.emit('suspended');
      await once(transaction, 'resume');
      return result;
    }),
  );
  return transaction;
}

async function waitUntilBlockedOrSettled(operation: Promise<unknown>) {
  let isSettled = false;
  void Promise.allSettled([operation]).then(() => {
    isSettled = true;
  });
  // Blocked requests can hold every connection of the server's pool.
  const client = new pg.Client(server.database.url);
  await client.connect();
  try {
    await vi.waitUntil(async () => isSettled || (await hasBlockedQuery(client)), {
      interval: 10,
      timeout: 30_000,
    });
  } finally {
    await client.end();
  }
}

/** Only a query inside a transaction counts: the rate limiter's single statements wait briefly too. */
async function hasBlockedQuery(client: pg.Client) {
  const { rows } = await client.query(
    `select from pg_stat_activity
     where datname = current_database() and wait_event_type = 'Lock' and xact_start < query_start`,
  );
  return rows.length > 0;
}
