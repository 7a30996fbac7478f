import assert from 'node:assert';
import { AsyncLocalStorage } from 'node:async_hooks';

import { Logger } from '@nestjs/common';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

type Executor = PgDatabase<NodePgQueryResultHKT>;

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 20_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const DEADLOCK_SQLSTATE = '40P01';
const MAX_TRANSACTION_ATTEMPTS = 3;

export class Database {
  readonly pool: pg.Pool;
  private readonly poolExecutor: Executor;
  private readonly executorsByClient = new WeakMap<pg.PoolClient, Executor>();
  private readonly currentTransaction = new AsyncLocalStorage<Executor>();
  private readonly logger = new Logger(Database.name);

  constructor(readonly url: string) {
    this.pool = new pg.Pool({
      connectionString: url,
      max: POOL_SIZE,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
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
    return this.currentTransaction.getStore() ?? this.poolExecutor;
  }

  /** The caller's transaction, for row locks and money, which are unsafe outside one. */
  get transaction(): Executor {
    const transaction = this.currentTransaction.getStore();
    assert(transaction, 'This statement must run inside Database.runInTransaction.');
    return transaction;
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

  async close(): Promise<void> {
    await this.pool.end();
  }

  /** Takes the client itself: on a pool, Drizzle never releases a client whose `begin` fails. */
  private async attemptTransaction<Result>(operation: () => Promise<Result>): Promise<Result> {
    const client = await this.pool.connect();
    const executor = this.executorsByClient.get(client) ?? createExecutor(client);
    this.executorsByClient.set(client, executor);
    try {
      // `executor` outlives the transaction, so each connection builds a prepared query only once.
      return await executor.transaction(() => this.currentTransaction.run(executor, operation));
    } finally {
      client.release();
    }
  }
}

function createExecutor(client: pg.Pool | pg.PoolClient): Executor {
  return drizzle(client, { casing: 'snake_case' });
}

function isDeadlock(error: unknown): boolean {
  const cause = error instanceof Error ? error.cause : undefined;
  return cause instanceof pg.DatabaseError && cause.code === DEADLOCK_SQLSTATE;
}

/** Returns the row of a statement that always yields exactly one. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}.`);
  }
  return row;
}
