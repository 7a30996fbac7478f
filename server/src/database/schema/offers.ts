import { sql } from 'drizzle-orm';
import {
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { createIdColumn, createInstantColumn, createSequenceColumn } from './columns.js';
import { createParcelIdColumn } from './parcels.js';
import type { PriceProposal } from './proposals.js';
import { createScheduleColumns } from './schedule.js';
import { createUserIdColumn } from './users.js';

export const offerStatusEnum = pgEnum('offer_status', [
  'pending',
  'accepted',
  'declined',
  'withdrawn',
  'expired',
]);

export const offers = pgTable(
  'offers',
  {
    id: createIdColumn(),
    sequence: createSequenceColumn(),
    parcelId: createParcelIdColumn().notNull(),
    driverId: createUserIdColumn().notNull(),
    priceCents: integer().notNull(),
    pickupDate: date().notNull(),
    ...createScheduleColumns(),
    status: offerStatusEnum().notNull(),
    /** Incremented when the price or the schedule changes. */
    version: integer().notNull().default(1),
    /** Oldest first. Only the last can be open. */
    priceProposals: jsonb().$type<PriceProposal[]>().notNull().default([]),
    /** Set while the offer is accepted and not yet paid for. */
    paymentDeadlineAt: createInstantColumn(),
    cardDeclineCount: integer().notNull().default(0),
    /** The offer whose acceptance declined this one. */
    declinedForOfferId: uuid(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    index().on(table.createdAt),
    index().on(table.parcelId, table.sequence),
    index().on(table.driverId, table.sequence),
    index()
      .on(table.paymentDeadlineAt)
      .where(sql`${table.paymentDeadlineAt} is not null`),
    index()
      .on(table.pickupDate)
      .where(sql`${table.status} = 'pending'`),
    uniqueIndex('offers_one_accepted_per_parcel')
      .on(table.parcelId)
      .where(sql`${table.status} = 'accepted'`),
    uniqueIndex('offers_one_pending_per_driver')
      .on(table.parcelId, table.driverId)
      .where(sql`${table.status} = 'pending'`),
  ],
);
export type OfferRow = typeof offers.$inferSelect;
