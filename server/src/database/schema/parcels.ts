import { type Column, eq, or, sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  boolean,
  char,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { selectParcelCellId } from '../grid.js';
import { selectSearchEntry } from '../search-entry.js';
import { buildTrigramKey } from '../search-text.js';
import { createBytesColumn } from './binary-columns.js';
import { createIdColumn, createInstantColumn, createSequenceColumn } from './columns.js';
import type { DoorHours } from './door-hours.js';
import type { ParcelItem } from './parcel-items.js';
import { createScheduleColumns } from './schedule.js';
import { createUserIdColumn } from './users.js';

export const parcelStatusEnum = pgEnum('parcel_status', [
  'draft',
  'published',
  'booked',
  'picked_up',
  'delivered',
  'completed',
  'paid_out',
  'cancelled',
  'disputed',
]);
export const sizeClassEnum = pgEnum('size_class', ['S', 'M', 'L', 'XL']);
export const actorRoleEnum = pgEnum('actor_role', ['sender', 'driver', 'agent', 'system']);

/** One end of a delivery, copied from the gazetteer so that a later import cannot change it. */
export interface Stop {
  placeId: string;
  townName: string;
  postcode: string | null;
  addressLine: string;
  latitude: number;
  longitude: number;
  isApproximate: boolean;
  /** The sender set the position on a map. */
  isPinned: boolean;
  floor: number;
  hasLift: boolean;
  hasCarryingHelp: boolean;
  contactName: string | null;
  contactPhone: string | null;
  instructions: string | null;
  hours: DoorHours;
}

/** The parcels that a search can list. A query must state this to use `parcels_search_index`. */
export const isListedParcel = (table: { status: Column; isSenderSuspended: Column }) =>
  sql`${table.status} = 'published' and not ${table.isSenderSuspended}`;

/** A query must use this expression for `parcels_pickup_index` to apply. */
export const selectPickupPoint = (table: { pickupXKm: Column; pickupYKm: Column }) =>
  sql`point(${table.pickupXKm}, ${table.pickupYKm})`;

export const parcels = pgTable(
  'parcels',
  {
    id: createIdColumn(),
    sequence: createSequenceColumn().unique(),
    senderId: createUserIdColumn().notNull(),
    status: parcelStatusEnum().notNull(),
    /** Incremented when the sender changes the terms: anything but the price and the cover. */
    version: integer().notNull().default(1),
    /** Incremented by every edit. */
    formVersion: integer().notNull().default(1),
    title: text().notNull(),
    description: text(),
    photoIds: uuid().array().notNull(),
    items: jsonb().$type<ParcelItem[]>().notNull(),
    /** The size class and dimensions are the longest item's. The weight and volume are totals. */
    sizeClass: sizeClassEnum().notNull(),
    lengthCm: integer().notNull(),
    widthCm: integer().notNull(),
    heightCm: integer().notNull(),
    weightKg: doublePrecision().notNull(),
    volumeM3: doublePrecision('volume_m3').notNull(),
    fragile: boolean().notNull(),
    pickup: jsonb().$type<Stop>().notNull(),
    drop: jsonb().$type<Stop>().notNull(),
    /** The rounded, public coordinates of each end, in Lambert-93 kilometres. */
    pickupXKm: doublePrecision('pickup_x_km').notNull(),
    pickupYKm: doublePrecision('pickup_y_km').notNull(),
    dropXKm: doublePrecision('drop_x_km').notNull(),
    dropYKm: doublePrecision('drop_y_km').notNull(),
    /** By road, between those points. */
    distanceKm: doublePrecision().notNull(),
    durationMinutes: doublePrecision().notNull().default(0),
    /** While false, the six columns above are out of date, and `db:migrate` computes them. */
    isRouted: boolean().notNull().default(false),
    windowStart: date().notNull(),
    windowEnd: date().notNull(),
    urgent: boolean().notNull(),
    suggestedPriceCents: integer().notNull(),
    coverLevelCents: integer().notNull(),
    pickupCellId: integer().generatedAlwaysAs(selectParcelCellId('pickup')),
    dropCellId: integer().generatedAlwaysAs(selectParcelCellId('drop')),
    searchEntry: createBytesColumn().generatedAlwaysAs(selectSearchEntry()),
    /** Copies the sender's suspension, so that the search index needs no join. */
    isSenderSuspended: boolean().notNull().default(false),
    /** An agent cancelled it outside a dispute. Only its parties and agents can read it. */
    isTakenDown: boolean().notNull().default(false),
    driverId: createUserIdColumn(),
    agreedPriceCents: integer(),
    pickupDate: date(),
    ...createScheduleColumns(),
    pickupCode: char({ length: 4 }).notNull(),
    deliveryCode: char({ length: 4 }).notNull(),
    /** Set at delivery: when the parcel completes unless its sender acts first. */
    completionDeadlineAt: createInstantColumn(),
    isCompletionReminderSent: boolean().notNull().default(false),
    /** The parcel as which this cancelled one was published again. */
    copyParcelId: uuid().references((): AnyPgColumn => parcels.id),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    index().on(table.createdAt),
    index().on(table.senderId, table.sequence),
    index().on(table.driverId, table.sequence),
    index().on(table.status, table.sequence),
    index('parcels_with_driver_index')
      .on(table.sequence)
      .where(sql`${table.driverId} is not null`),
    index('parcels_title_search_index').using('gin', buildTrigramKey(table.title)),
    index('parcels_taken_down_index')
      .on(table.senderId)
      .where(sql`${table.isTakenDown}`),
    // The two cells narrow a search; the other columns allow an index-only scan.
    index('parcels_search_index')
      .on(
        table.pickupCellId,
        table.dropCellId,
        table.windowEnd,
        table.windowStart,
        table.sizeClass,
        table.senderId,
        table.searchEntry,
      )
      .where(isListedParcel(table)),
    index('parcels_pickup_index')
      .using('gist', selectPickupPoint(table))
      .where(isListedParcel(table)),
    // A wide radius sorted by price reads from the highest price down, until its results are full.
    index('parcels_price_index')
      .on(
        table.suggestedPriceCents,
        table.sequence,
        table.pickupXKm,
        table.pickupYKm,
        table.senderId,
        table.windowStart,
        table.windowEnd,
        table.sizeClass,
      )
      .where(isListedParcel(table)),
    check('parcels_window_order', sql`${table.windowStart} <= ${table.windowEnd}`),
    check('parcels_distinct_parties', sql`${table.driverId} <> ${table.senderId}`),
  ],
);
export type ParcelRow = typeof parcels.$inferSelect;
export type ParcelStatus = ParcelRow['status'];
export type SizeClass = ParcelRow['sizeClass'];

/** `userId` is the parcel's sender or its booked driver. */
export const hasParty = (userId: string) =>
  or(eq(parcels.senderId, userId), eq(parcels.driverId, userId));

/** `parcelId` names a parcel that `userId` sends or carries. */
export const isParcelOfParty = (parcelId: Column, userId: string) =>
  sql`${parcelId} = any(array(select ${parcels.id} from ${parcels} where ${hasParty(userId)}))`;

export const createParcelIdColumn = () => uuid().references(() => parcels.id);

export const cancellationReasonEnum = pgEnum('cancellation_reason', [
  'date_unsuitable',
  'plans_changed',
  'other_transport',
  'no_suitable_offer',
  'driver_unreachable',
  'driver_absent',
  'trip_cancelled',
  'item_too_large',
  'sender_unreachable',
]);

/** One row for each status change. */
export const parcelEvents = pgTable(
  'parcel_events',
  {
    sequence: createSequenceColumn().primaryKey(),
    parcelId: createParcelIdColumn().notNull(),
    previousStatus: parcelStatusEnum().notNull(),
    status: parcelStatusEnum().notNull(),
    actorRole: actorRoleEnum().notNull(),
    actorId: createUserIdColumn(),
    reason: text(),
    /** A preset reason, which each reader gets in their own language. */
    reasonCode: cancellationReasonEnum(),
    photoId: uuid(),
    /** The time on the driver's phone. Evidence only: deadlines use `createdAt`. */
    deviceTime: createInstantColumn(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [index().on(table.parcelId), index().on(table.createdAt)],
);
export type ParcelEventRow = typeof parcelEvents.$inferSelect;
export type ActorRole = ParcelEventRow['actorRole'];
