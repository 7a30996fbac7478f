import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';

import { createIdColumn, createInstantColumn, createSequenceColumn } from './columns.js';
import { createParcelIdColumn } from './parcels.js';
import { createUserIdColumn } from './users.js';

export const reviews = pgTable(
  'reviews',
  {
    id: createIdColumn(),
    sequence: createSequenceColumn(),
    parcelId: createParcelIdColumn().notNull(),
    authorId: createUserIdColumn().notNull(),
    targetId: createUserIdColumn().notNull(),
    stars: integer().notNull(),
    text: text(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    index().on(table.targetId, table.sequence),
    uniqueIndex('reviews_one_per_side').on(table.parcelId, table.authorId),
    check('reviews_star_range', sql`${table.stars} between 1 and 5`),
  ],
);
