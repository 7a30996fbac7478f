import { eq, getTableColumns, getTableName, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { type Executor, getOnlyRow } from './database.js';
import { type PreparedQuery, prepareQuery, type QueryBuilder } from './prepared-query.js';

// Drizzle takes longer to build one of these statements than PostgreSQL takes to run it, so each
// combination of a table and its written columns is prepared once.

const queriesBySignature = new Map<string, PreparedQuery<unknown[]>>();

/** Inserts one row and returns it. An undefined value leaves the column's default. */
export function insertRow<Table extends PgTable>(
  executor: Executor,
  table: Table,
  values: Table['$inferInsert'],
): Promise<Table['$inferSelect']> {
  const { placeholders, parameters } = encodeValues(table, values);
  const query = getQuery('insert', table, placeholders, (executor) =>
    executor.insert<PgTable>(table).values(placeholders).returning(),
  );
  return query.execute(executor, parameters).then(getOnlyRow);
}

/** Updates the row of `rowId` and returns it. An undefined value leaves the column unchanged. */
export function updateRow<Table extends PgTable & { id: PgColumn }>(
  executor: Executor,
  table: Table,
  rowId: string,
  changes: Partial<Table['$inferInsert']>,
): Promise<Table['$inferSelect']> {
  const { placeholders, parameters } = encodeValues(table, changes);
  const query = getQuery('update', table, placeholders, (executor) =>
    executor
      .update<PgTable>(table)
      .set(placeholders)
      .where(eq(table.id, sql.placeholder('rowId')))
      .returning(),
  );
  return query.execute(executor, { ...parameters, rowId }).then(getOnlyRow);
}

/** Encodes here, because Drizzle passes a placeholder's null to the column's encoder. */
function encodeValues(
  table: PgTable,
  values: Record<string, unknown>,
): { placeholders: Record<string, SQL>; parameters: Record<string, unknown> } {
  const placeholders: Record<string, SQL> = {};
  const parameters: Record<string, unknown> = {};
  for (const [name, column] of Object.entries(getTableColumns(table))) {
    const value = values[name];
    if (value !== undefined) {
      placeholders[name] = sql.placeholder(name).getSQL();
      parameters[name] = value === null ? null : column.mapToDriverValue(value);
    }
  }
  return { placeholders, parameters };
}

function getQuery<Table extends PgTable>(
  command: 'insert' | 'update',
  table: Table,
  placeholders: Record<string, SQL>,
  buildQuery: QueryBuilder<unknown[]>,
): PreparedQuery<Table['$inferSelect'][]> {
  const namePrefix = `${command}_${getTableName(table)}`;
  const signature = [namePrefix, ...Object.keys(placeholders)].join();
  const query =
    queriesBySignature.get(signature) ??
    prepareQuery(`${namePrefix}_${queriesBySignature.size}`, buildQuery);
  queriesBySignature.set(signature, query);
  return query as PreparedQuery<Table['$inferSelect'][]>;
}
