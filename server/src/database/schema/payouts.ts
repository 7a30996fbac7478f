import { index, integer, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';

import { createIdColumn, createInstantColumn, createSequenceColumn } from './columns.js';
import { createUserIdColumn } from './users.js';

export const payoutStatusEnum = pgEnum('payout_status', ['pending', 'paid', 'failed']);

export const payouts = pgTable(
  'payouts',
  {
    id: createIdColumn(),
    sequence: createSequenceColumn(),
    userId: createUserIdColumn().notNull(),
    amountCents: integer().notNull(),
    providerRef: text(),
    status: payoutStatusEnum().notNull(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [index().on(table.userId, table.sequence)],
);

export type PayoutRow = typeof payouts.$inferSelect;
