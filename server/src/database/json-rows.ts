import { getTableColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Executor } from './database.js';

// Parsing one JSON value is several times as fast as letting the driver decode each column.

/** JSON holds the values of these SQL types as strings. */
const DECODERS_BY_TYPE: Record<string, (text: string) => unknown> = {
  'timestamp with time zone': (text) => new Date(text),
  bytea: (text) => Buffer.from(text.replace('\\x', ''), 'hex'),
};

/** Selects a whole row of `table`, which must not be the nullable side of a join. */
export function selectJsonRow<Table extends PgTable>(table: Table): SQL<Table['$inferSelect']> {
  const columns = getTableColumns(table);
  const decoders = Object.entries(columns).flatMap(([name, column]) => {
    const decodeValue = DECODERS_BY_TYPE[column.getSQLType()];
    return decodeValue ? { name, decodeValue } : [];
  });
  return sql`(select to_json(result) from (select ${buildSelectList(columns)}) as result)`.mapWith(
    (row: Record<string, unknown>) => {
      for (const { name, decodeValue } of decoders) {
        row[name] &&= decodeValue(row[name] as string);
      }
      return row as Table['$inferSelect'];
    },
  );
}

/** Selects `fields` from `source`, a table and its clauses. A timestamp would arrive as a string. */
export const selectJsonRows = <Row>(
  executor: Executor,
  fields: Record<keyof Row, SQLWrapper>,
  source: SQL,
) =>
  executor
    .select({ rows: sql<Row[]>`coalesce(json_agg(result), '[]')` })
    .from(sql`(select ${buildSelectList(fields)} from ${source}) as result`);

function buildSelectList(fields: Record<string, SQLWrapper>): SQL {
  const items = Object.entries(fields).map(
    ([name, field]) => sql`${field} as ${sql.identifier(name)}`,
  );
  return sql.join(items, sql`, `);
}
