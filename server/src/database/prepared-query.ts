import type { Database } from './database.js';

type Executor = Database['executor'];

export interface PreparedQuery<Row> {
  execute(placeholderValues: Record<string, unknown>): Promise<Row[]>;
}

/**
 * Returns a query that runs in the caller's transaction, or on the pool outside one. Drizzle binds
 * a prepared query to its executor, so `buildQuery` is called once for each executor.
 */
export function prepareQuery<Row>(
  database: Database,
  buildQuery: (executor: Executor) => PreparedQuery<Row>,
): PreparedQuery<Row> {
  const queriesByExecutor = new WeakMap<Executor, PreparedQuery<Row>>();
  return {
    execute: (placeholderValues) => {
      const { executor } = database;
      const query = queriesByExecutor.get(executor) ?? buildQuery(executor);
      queriesByExecutor.set(executor, query);
      return query.execute(placeholderValues);
    },
  };
}
