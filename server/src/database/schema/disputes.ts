import { sql } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { createInstantColumn, createSequenceColumn } from './columns.js';
import { actorRoleEnum, createParcelIdColumn } from './parcels.js';
import { createUserIdColumn } from './users.js';

export const disputeStatusEnum = pgEnum('dispute_status', ['open', 'settled']);
export const disputeReasonEnum = pgEnum('dispute_reason', [
  'damaged',
  'incomplete',
  'not_delivered',
  'not_collected',
  'lost',
  'other',
]);
export const settlementOutcomeEnum = pgEnum('settlement_outcome', ['pay', 'split', 'refund']);

/** A parcel is disputed at most once, so its id identifies the dispute. */
export const disputes = pgTable(
  'disputes',
  {
    parcelId: createParcelIdColumn().primaryKey(),
    sequence: createSequenceColumn().unique(),
    status: disputeStatusEnum().notNull(),
    openerRole: actorRoleEnum().notNull(),
    reason: disputeReasonEnum().notNull(),
    description: text().notNull(),
    photoIds: uuid().array().notNull(),
    /** What the sender asks of the cover; 0 when they claim nothing. */
    claimCents: integer().notNull(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    index('disputes_open_index')
      .on(table.sequence)
      .where(sql`${table.status} = 'open'`),
  ],
);
export type DisputeRow = typeof disputes.$inferSelect;
export type DisputeReason = DisputeRow['reason'];

/** An agent's decision. The primary key makes a second settlement impossible. */
export const disputeSettlements = pgTable('dispute_settlements', {
  parcelId: uuid()
    .primaryKey()
    .references(() => disputes.parcelId),
  agentId: createUserIdColumn().notNull(),
  outcome: settlementOutcomeEnum().notNull(),
  reason: text().notNull(),
  refundCents: integer().notNull(),
  coverClaimCents: integer().notNull(),
  driverCents: integer().notNull(),
  createdAt: createInstantColumn().notNull(),
});
export type DisputeSettlementRow = typeof disputeSettlements.$inferSelect;
