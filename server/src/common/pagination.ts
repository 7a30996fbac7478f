import { type Column, lt, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';

/** A cursor is the `sequence` of the last row of the previous page. */
export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .transform(Number)
    .optional(),
  limit: z.coerce.number().int().min(1).max(100).default(30),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{ items: z.ZodArray<ItemSchema>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** The condition that continues a list ordered by descending `sequenceColumn`. */
export function isBeforeCursor(sequenceColumn: Column, { cursor }: PageQuery): SQL | undefined {
  return cursor === undefined ? undefined : lt(sequenceColumn, cursor);
}

/** `isBeforeCursor` for a prepared query. `toPageValues` fills it and `PAGE_LIMIT`. */
export function isInPage(sequenceColumn: Column): SQL {
  return lt(sequenceColumn, sql.placeholder('cursor'));
}

export const PAGE_LIMIT = sql.placeholder('limit');

export function toPageValues({
  cursor = Number.MAX_SAFE_INTEGER,
  limit,
}: PageQuery): Required<PageQuery> {
  return { cursor, limit: limit + 1 };
}

/** Builds a page from `rows`, selected with `limit + 1` so that an extra row signals a next page. */
export function toPage<Row extends { sequence: number }, Item>(
  rows: Row[],
  { limit }: PageQuery,
  toItem: (row: Row) => Item,
): Page<Item> {
  const pageRows = rows.slice(0, limit);
  const nextCursor = rows.length > limit ? String(pageRows.at(-1)?.sequence) : null;
  return { items: pageRows.map(toItem), nextCursor };
}
