import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { createIdColumn, createSequenceColumn } from './columns.js';
import { createUserIdColumn } from './users.js';

/** The gateway holds the card. Its token works only for this user, and never leaves the server. */
export const savedCards = pgTable(
  'saved_cards',
  {
    id: createIdColumn(),
    sequence: createSequenceColumn(),
    userId: createUserIdColumn().notNull(),
    cardToken: text().notNull(),
    brand: text().notNull(),
    last4: text().notNull(),
    expiryMonth: integer().notNull(),
    expiryYear: integer().notNull(),
  },
  (table) => [index().on(table.userId, table.sequence)],
);
export type SavedCardRow = typeof savedCards.$inferSelect;
