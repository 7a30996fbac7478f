import { sql } from 'drizzle-orm';
import { date, index, jsonb, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { createIdColumn, createInstantColumn } from './columns.js';
import { createParcelIdColumn } from './parcels.js';
import type { Schedule } from './schedule.js';
import { createUserIdColumn } from './users.js';

export const proposalStatusEnum = pgEnum('proposal_status', [
  'open',
  'accepted',
  'declined',
  'withdrawn',
  'lapsed',
]);
export type ProposalStatus = (typeof proposalStatusEnum.enumValues)[number];

/** A sender's counter-offer. An offer has at most three, so its row holds them. */
export interface PriceProposal {
  id: string;
  offerId: string;
  status: ProposalStatus;
  priceCents: number;
  previousPriceCents: number;
}

/** One party's request to move a booking. */
export const scheduleProposals = pgTable(
  'schedule_proposals',
  {
    id: createIdColumn(),
    parcelId: createParcelIdColumn().notNull(),
    proposerId: createUserIdColumn().notNull(),
    clientId: uuid(),
    status: proposalStatusEnum().notNull(),
    schedule: jsonb().$type<Schedule>().notNull(),
    previousSchedule: jsonb().$type<Schedule>().notNull(),
    /** The day of the next proposed handover. The proposal lapses after it. */
    lastAnswerDate: date().notNull(),
    note: text(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    uniqueIndex('schedule_proposals_one_open_per_parcel')
      .on(table.parcelId)
      .where(sql`${table.status} = 'open'`),
    uniqueIndex('schedule_proposals_one_per_client_id').on(
      table.proposerId,
      table.parcelId,
      table.clientId,
    ),
    index()
      .on(table.lastAnswerDate)
      .where(sql`${table.status} = 'open'`),
  ],
);
export type ScheduleProposalRow = typeof scheduleProposals.$inferSelect;

export type ScheduleProposal = Pick<
  ScheduleProposalRow,
  'id' | 'parcelId' | 'proposerId' | 'status' | 'schedule' | 'previousSchedule' | 'note'
>;
