import { asc, type Column, desc, eq, gt, lt, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { textSchema } from '../common/field-schemas.js';
import { pageQuerySchema } from '../common/pagination.js';

/** The query of a list that agents work through: searchable, and oldest first by default. */
export const queueQuerySchema = pageQuerySchema.extend({
  q: textSchema.max(200).optional(),
  order: z.enum(['oldest', 'newest']).default('oldest'),
});
type QueueQuery = z.output<typeof queueQuerySchema>;

export function buildSortOrder(sequenceColumn: Column, { order }: QueueQuery): SQL {
  return order === 'oldest' ? asc(sequenceColumn) : desc(sequenceColumn);
}

/** The condition that continues a list ordered by `buildSortOrder`. */
export function isPastCursor(
  sequenceColumn: Column,
  { order, cursor }: QueueQuery,
): SQL | undefined {
  if (cursor === undefined) {
    return undefined;
  }
  return order === 'oldest' ? gt(sequenceColumn, cursor) : lt(sequenceColumn, cursor);
}

/** An optional filter: no condition when `value` is undefined. */
export function matchesFilter<FilteredColumn extends Column>(
  column: FilteredColumn,
  value: FilteredColumn['_']['data'] | undefined,
): SQL | undefined {
  return value === undefined ? undefined : eq(column, value);
}
