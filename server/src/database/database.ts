import assert from 'node:assert';
import { AsyncLocalStorage } from 'node:async_hooks';

import { Logger } from '@nestjs/common';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

import { isConnectionError } from './connection-error.js';
import { isDeadlock } from './lock-errors.js';

export type Executor = PgDatabase<NodePgQueryResultHKT>;

interface Transaction {
  executor: Executor;
  /** Sent with the commit, when PostgreSQL delivers them anyway, to save a round trip for each. */
  notifyStatements: string[];
}

/** Each of the three job runners keeps one of these connections, to listen on. */
const POOL_SIZE = 13;
const IDLE_TIMEOUT_MS = 300_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const MAX_TRANSACTION_ATTEMPTS = 3;

/** Make a server answer 503 when PostgreSQL is silent or a row stays locked. Commands have none. */
export const SERVER_TIMEOUTS: pg.PoolConfig = {
  connectionTimeoutMillis: 8000,
  lock_timeout: 5000,
  query_timeout: 8000,
};

export class Database {
  readonly pool: pg.Pool;
  /** Never joins a transaction, for a query that several callers share. */
  readonly poolExecutor: Executor;
  private readonly executorsByClient = new WeakMap<pg.PoolClient, Executor>();
  private readonly currentTransaction = new AsyncLocalStorage<Transaction>();
  private readonly logger = new Logger(Database.name);

  constructor(
    readonly url: string,
    timeouts: pg.PoolConfig = {},
  ) {
    this.pool = new pg.Pool({
      connectionString: url,
      max: POOL_SIZE,
      // A new connection must prepare each statement again.
      idleTimeoutMillis: IDLE_TIMEOUT_MS,
      ...timeouts,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
      // Compiling a search query takes longer than running it.
      options: '-c jit=off',
    });
    // Without these listeners, a connection that PostgreSQL drops would end the process.
    const logError = (error: Error): void => this.logger.warn(`Connection lost: ${error.message}`);
    this.pool.on('error', logError);
    this.pool.on('connect', (client) => client.on('error', logError));
    this.poolExecutor = createExecutor(this.pool);
  }

  /** The caller's transaction, or the pool outside `runInTransaction`. */
  get executor(): Executor {
    return this.currentTransaction.getStore()?.executor ?? this.poolExecutor;
  }

  /** The caller's transaction, for row locks and money, which are unsafe outside one. */
  get transaction(): Executor {
    const transaction = this.currentTransaction.getStore();
    assert(transaction, 'This statement must run inside Database.runInTransaction.');
    return transaction.executor;
  }

  /**
   * Runs `operation` in a transaction, joining the caller's when there is one. It runs again after
   * a deadlock, so it must have no effect outside the database: enqueue a job for that.
   */
  async runInTransaction<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (this.currentTransaction.getStore()) {
      return operation();
    }
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await this.attemptTransaction(operation);
      } catch (error) {
        if (!isDeadlock(error) || attemptCount === MAX_TRANSACTION_ATTEMPTS) {
          throw error;
        }
      }
    }
  }

  /** Sends each of `payloads` to the listeners of `channel`, once the caller's transaction commits. */
  async notifyListeners(channel: string, payloads: string[]): Promise<void> {
    if (payloads.length === 0) {
      return;
    }
    // A query of several statements cannot have parameters.
    const statement = `select count(pg_notify(${pg.escapeLiteral(channel)}, payload))
      from unnest(array[${payloads.map(pg.escapeLiteral).join()}]) as payload`;
    const transaction = this.currentTransaction.getStore();
    if (transaction) {
      transaction.notifyStatements.push(statement);
    } else {
      await this.pool.query(statement);
    }
  }

  /** Runs `operation` under an advisory lock, or does nothing when any process holds that lock. */
  async runUnlessLocked(lockName: string, operation: () => Promise<void>): Promise<void> {
    await this.runOnClient(async (client) => {
      const { rowCount } = await client.query('select where pg_try_advisory_lock(hashtext($1))', [
        lockName,
      ]);
      if (rowCount === 1) {
        await operation().finally(() => client.query('select pg_advisory_unlock_all()'));
      }
    });
  }

  async close(): Promise<void> {
    await this.pool.end();
    // Until then, Node copies this storage into each promise that the process creates.
    this.currentTransaction.disable();
  }

  private attemptTransaction<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.runOnClient(async (client) => {
      // `executor` outlives the transaction, so each connection builds a prepared query only once.
      const executor = this.executorsByClient.get(client) ?? createExecutor(client);
      this.executorsByClient.set(client, executor);
      await client.query('begin');
      try {
        const transaction: Transaction = { executor, notifyStatements: [] };
        const result = await this.currentTransaction.run(transaction, operation);
        await client.query([...transaction.notifyStatements, 'commit'].join(';'));
        return result;
      } catch (error) {
        // Closing a failed connection rolls back, without a second wait for its timeout.
        if (!isConnectionError(error)) {
          await client.query('rollback');
        }
        throw error;
      }
    });
  }

  /** Closes the connection after a connection error, since a query may still be running on it. */
  private async runOnClient<Result>(
    operation: (client: pg.PoolClient) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.pool.connect();
    try {
      const result = await operation(client);
      client.release();
      return result;
    } catch (error) {
      client.release(isConnectionError(error));
      throw error;
    }
  }
}

function createExecutor(client: pg.Pool | pg.PoolClient): Executor {
  return drizzle(client, { casing: 'snake_case' });
}

/** Returns the row of a statement that always yields exactly one. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}.`);
  }
  return row;
}
