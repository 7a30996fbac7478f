import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Executor } from './database.js';

/**
 * Selects `fields` from `source`, a table and its clauses, as one JSON array. Parsing that is
 * several times as fast as decoding each value of each row. A timestamp would arrive as a string.
 */
export const selectJsonRows = <Row>(
  executor: Executor,
  fields: Record<keyof Row, SQLWrapper>,
  source: SQL,
) => {
  const columns = Object.entries<SQLWrapper>(fields).map(
    ([name, field]) => sql`${field} as ${sql.identifier(name)}`,
  );
  return executor
    .select({ rows: sql<Row[]>`coalesce(json_agg(result), '[]')` })
    .from(sql`(select ${sql.join(columns, sql`, `)} from ${source}) as result`);
};
