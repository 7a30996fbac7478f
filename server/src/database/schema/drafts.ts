import { index, integer, jsonb, pgTable } from 'drizzle-orm/pg-core';

import { createIdColumn, createInstantColumn, createSequenceColumn } from './columns.js';
import { createParcelIdColumn } from './parcels.js';
import { createUserIdColumn } from './users.js';

/** An unfinished parcel form. It has its own table so that no column of `parcels` is optional. */
export const drafts = pgTable(
  'drafts',
  {
    id: createIdColumn(),
    sequence: createSequenceColumn(),
    senderId: createUserIdColumn().notNull(),
    /** The cancelled parcel that this draft copies. */
    originalParcelId: createParcelIdColumn().unique(),
    version: integer().notNull().default(1),
    content: jsonb().$type<object>().notNull(),
    updatedAt: createInstantColumn().notNull(),
  },
  (table) => [index().on(table.senderId, table.sequence)],
);
export type DraftRow = typeof drafts.$inferSelect;
