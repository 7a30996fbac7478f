import { sql } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { createIdColumn, createInstantColumn, createSequenceColumn } from './columns.js';
import { payments } from './payments.js';

export const chargebackDecisionEnum = pgEnum('chargeback_decision', [
  'pay_driver',
  'reverse_earning',
  // The platform contested the chargeback, and the bank gave the money back.
  'won',
]);

/** Money that a cardholder's bank has taken back. It is open until it has a decision. */
export const chargebacks = pgTable(
  'chargebacks',
  {
    id: createIdColumn(),
    sequence: createSequenceColumn().unique(),
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    amountCents: integer().notNull(),
    /** In the gateway's words. */
    reason: text().notNull(),
    decision: chargebackDecisionEnum(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    index().on(table.paymentId),
    index('chargebacks_open_index')
      .on(table.sequence)
      .where(sql`${table.decision} is null`),
  ],
);
export type ChargebackRow = typeof chargebacks.$inferSelect;
export type ChargebackDecision = NonNullable<ChargebackRow['decision']>;
export type AgentDecision = Exclude<ChargebackDecision, 'won'>;
