import { sql } from 'drizzle-orm';
import { bigint, check, index, integer, pgEnum, pgTable, uuid } from 'drizzle-orm/pg-core';

import { createInstantColumn, createSequenceColumn } from './columns.js';
import { createParcelIdColumn } from './parcels.js';
import { payments } from './payments.js';
import { payouts } from './payouts.js';
import { createUserIdColumn } from './users.js';

export const ledgerAccountEnum = pgEnum('ledger_account', [
  'card',
  'escrow',
  'refunds_due',
  'platform',
  'wallet',
  'payouts_due',
  'bank',
]);
export const ledgerEntryKindEnum = pgEnum('ledger_entry_kind', [
  'payment',
  // Release 1.0 wrote both fees as one row of this kind.
  'fees',
  'earning',
  'cancellation_share',
  'cover_claim',
  'refund_requested',
  'refund_paid',
  'payout_requested',
  'payout_paid',
  'payout_returned',
  'forfeit',
  'service_fee',
  'cover_fee',
  'payout_reversed',
  'chargeback',
  'refund_offset',
  'credit_reversed',
  'chargeback_won',
  'refund_restored',
  'credit_restored',
]);

/** One movement of money between two accounts. A trigger refuses updates and deletions. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    sequence: createSequenceColumn().primaryKey(),
    kind: ledgerEntryKindEnum().notNull(),
    sourceAccount: ledgerAccountEnum().notNull(),
    targetAccount: ledgerAccountEnum().notNull(),
    amountCents: integer().notNull(),
    parcelId: createParcelIdColumn(),
    paymentId: uuid().references(() => payments.id),
    /** The owner of the wallet or of the payout. */
    userId: createUserIdColumn(),
    payoutId: uuid().references(() => payouts.id),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    index().on(table.createdAt),
    index().on(table.parcelId),
    index().on(table.userId, table.sequence),
    check('ledger_entries_positive_amount', sql`${table.amountCents} > 0`),
  ],
);
export type LedgerEntryRow = typeof ledgerEntries.$inferSelect;
export type LedgerEntryKind = LedgerEntryRow['kind'];
export type LedgerAccount = LedgerEntryRow['sourceAccount'];

/** The entries that add new money to a wallet. */
export const CREDIT_KINDS = [
  'earning',
  'cancellation_share',
  'cover_claim',
  'credit_restored',
] as const;

/** The entries that sum to what a driver has earned. A cover claim compensates a loss instead. */
export const EARNING_KINDS = [
  'earning',
  'cancellation_share',
  'credit_reversed',
  'credit_restored',
] as const;

/** The credits that are still in a wallet, so that finding them never reads the history. */
export const unpaidCredits = pgTable(
  'unpaid_credits',
  {
    ledgerSequence: bigint({ mode: 'number' })
      .primaryKey()
      .references(() => ledgerEntries.sequence),
    userId: createUserIdColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Each user's sum of `EARNING_KINDS`, updated with each entry, so that a wallet reads one row. */
export const earningTotals = pgTable('earning_totals', {
  userId: createUserIdColumn().primaryKey(),
  totalCents: bigint({ mode: 'number' }).notNull(),
});
