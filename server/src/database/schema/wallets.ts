import { bigint, boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { createInstantColumn } from './columns.js';
import { ledgerEntries } from './ledger.js';
import { payouts } from './payouts.js';
import { createUserIdColumn } from './users.js';

/** The gateway holds the IBAN and the holder's name; only its token is stored here. */
export const payoutAccounts = pgTable('payout_accounts', {
  userId: createUserIdColumn().primaryKey(),
  accountToken: text().notNull(),
  /** The gateway's id for the IBAN. Null for an account that release 1.0 saved. */
  fingerprint: text(),
  last4: text().notNull(),
  /** In the future while an account that replaced another is on hold. */
  usableFrom: createInstantColumn().notNull(),
  /** Set by a failed payout. It stops automatic payouts until the user or an agent acts. */
  isRefused: boolean().notNull(),
  /** An agent has removed the account. The row stays, so that the next one counts as a change. */
  isRemoved: boolean().notNull().default(false),
});

export type PayoutAccountRow = typeof payoutAccounts.$inferSelect;

/** The pending or paid payout that includes each wallet credit. The key allows only one. */
export const payoutCredits = pgTable(
  'payout_credits',
  {
    ledgerSequence: bigint({ mode: 'number' })
      .primaryKey()
      .references(() => ledgerEntries.sequence),
    payoutId: uuid()
      .notNull()
      .references(() => payouts.id),
  },
  (table) => [index().on(table.payoutId)],
);
