import { type Column, type SQL, sql } from 'drizzle-orm';
import type { PgSelect, PgTable } from 'drizzle-orm/pg-core';

import type { Executor } from './database.js';
import { selectJsonRow } from './json-rows.js';

type PlaceholderValues = Record<string, unknown>;

interface Statement<Result> {
  execute(values: PlaceholderValues): Promise<Result>;
}

export type QueryBuilder<Result> = (executor: Executor) => {
  prepare(name: string): Statement<Result>;
};

type RowSelection<Table extends PgTable> = PgSelect<
  string,
  { row: SQL<Table['$inferSelect']> },
  'partial'
>;

export interface PreparedQuery<Result> {
  execute(executor: Executor, values: PlaceholderValues): Promise<Result>;
}

/** PostgreSQL plans this statement at each run, for a query whose best plan depends on its values. */
export const UNNAMED_STATEMENT = '';

/**
 * For a frequent query, which takes longer to build and plan than to run. Drizzle binds a prepared
 * query to its executor, so `buildQuery` is called once for each executor. `name` must be unique.
 */
export function prepareQuery<Result>(
  name: string,
  buildQuery: QueryBuilder<Result>,
): PreparedQuery<Result> {
  const statementsByExecutor = new WeakMap<Executor, Statement<Result>>();
  return {
    execute: (executor, values) => {
      const statement = statementsByExecutor.get(executor) ?? buildQuery(executor).prepare(name);
      statementsByExecutor.set(executor, statement);
      return statement.execute(values);
    },
  };
}

/** `prepareQuery` for whole rows of `table`. `addClauses` filters, sorts or locks them. */
export function prepareRowQuery<Table extends PgTable>(
  name: string,
  table: Table,
  addClauses: (rows: RowSelection<Table>) => RowSelection<Table>,
): PreparedQuery<Table['$inferSelect'][]> {
  const query = prepareQuery(name, (executor) =>
    addClauses(
      executor
        .select({ row: selectJsonRow(table) })
        .from<PgTable>(table)
        .$dynamic(),
    ),
  );
  return {
    execute: async (executor, values) =>
      (await query.execute(executor, values)).map(({ row }) => row),
  };
}

/** `inArray` for a prepared query: the whole array is the value of one placeholder. */
export function isAnyOf(column: Column, placeholderName: string): SQL {
  return sql`${column} = any(${sql.placeholder(placeholderName)})`;
}

/** A placeholder for each column, named after it. Its value goes to the driver unencoded. */
export function createPlaceholders<Name extends string>(...columnNames: Name[]): Record<Name, SQL> {
  const entries = columnNames.map((name) => [name, sql.placeholder(name).getSQL()]);
  return Object.fromEntries(entries) as Record<Name, SQL>;
}
