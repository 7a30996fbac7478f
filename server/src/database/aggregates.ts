import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** Gives 0 for no rows, and a number where PostgreSQL's `bigint` would be a string. */
export function sumCents(cents: SQLWrapper): SQL<number> {
  return sql`coalesce(sum(${cents}), 0)`.mapWith(Number);
}
