import { eq, getTableColumns, getTableName, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { type Executor, getOnlyRow } from './database.js';
import { selectJsonRow } from './json-rows.js';
import {
  createPlaceholders,
  type PreparedQuery,
  prepareQuery,
  type QueryBuilder,
} from './prepared-query.js';

// Drizzle takes longer to build one of these statements than PostgreSQL takes to run it, so each
// combination of a table and its written columns is prepared once.

type Row = Record<string, unknown>;

const queriesBySignature = new Map<string, PreparedQuery<{ row: Row }[]>>();

/** Inserts one row and returns it. An undefined value leaves the column's default. */
export async function insertRow<Table extends PgTable>(
  executor: Executor,
  table: Table,
  values: Table['$inferInsert'],
): Promise<Table['$inferSelect']> {
  const parameters = encodeValues(table, values);
  const columnNames = Object.keys(parameters);
  const query = getQuery(`insert_${getTableName(table)}`, columnNames, (executor) =>
    executor
      .insert<PgTable>(table)
      .values(createPlaceholders(...columnNames))
      .returning({ row: selectJsonRow<PgTable>(table) }),
  );
  return getOnlyRow(await query.execute(executor, parameters)).row;
}

/** Updates the row of `rowId` and returns it. An undefined value leaves the column unchanged. */
export async function updateRow<Table extends PgTable & { id: PgColumn }>(
  executor: Executor,
  table: Table,
  rowId: string,
  changes: Partial<Table['$inferInsert']>,
): Promise<Table['$inferSelect']> {
  const parameters = encodeValues(table, changes);
  const columnNames = Object.keys(parameters);
  const query = getQuery(`update_${getTableName(table)}`, columnNames, (executor) =>
    executor
      .update<PgTable>(table)
      .set(createPlaceholders(...columnNames))
      .where(eq(table.id, sql.placeholder('rowId')))
      .returning({ row: selectJsonRow<PgTable>(table) }),
  );
  return getOnlyRow(await query.execute(executor, { ...parameters, rowId })).row;
}

/** Keeps the defined values that are columns of `table`, in the form that the driver takes. */
function encodeValues(table: PgTable, values: Row): Row {
  const parameters: Row = {};
  for (const [name, column] of Object.entries(getTableColumns(table))) {
    const value = values[name];
    if (value !== undefined) {
      parameters[name] = value === null ? null : column.mapToDriverValue(value);
    }
  }
  return parameters;
}

function getQuery(
  namePrefix: string,
  columnNames: string[],
  buildQuery: QueryBuilder<{ row: Row }[]>,
): PreparedQuery<{ row: Row }[]> {
  const signature = [namePrefix, ...columnNames].join();
  // PostgreSQL truncates a statement's name at 63 bytes, so the signature cannot be the name.
  const query =
    queriesBySignature.get(signature) ??
    prepareQuery(`${namePrefix}_${queriesBySignature.size}`, buildQuery);
  queriesBySignature.set(signature, query);
  return query;
}
