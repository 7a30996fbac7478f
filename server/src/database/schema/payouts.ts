import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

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
    /** The payout was paid, and failed when the bank sent it back. */
    isReturned: boolean().notNull().default(false),
    /** The app's id for a press of Transfer now. */
    clientId: uuid(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    index().on(table.userId, table.sequence),
    index()
      .on(table.userId, table.status)
      .where(sql`${table.status} <> 'paid'`),
    uniqueIndex().on(table.userId, table.clientId),
    index().on(table.providerRef),
  ],
);

export type PayoutRow = typeof payouts.$inferSelect;
