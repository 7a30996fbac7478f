import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import type { Coordinates } from '../../common/coordinates.js';
import { createLineColumn } from './binary-columns.js';
import { createIdColumn, createInstantColumn, createSequenceColumn } from './columns.js';
import { createParcelIdColumn } from './parcels.js';
import { createUserIdColumn } from './users.js';

export interface RouteEnd extends Coordinates {
  label: string;
}

/** What senders can learn of a route: the gazetteer's towns at its ends, and the drive between them. */
export interface PublicRoute {
  origin: RouteEnd;
  destination: RouteEnd;
  /** Null for a route with stops, which does not follow the road between the two towns. */
  leg: StoredLeg | null;
}

interface StoredLeg {
  distanceKm: number;
  durationMinutes: number;
}

export const alerts = pgTable(
  'alerts',
  {
    id: createIdColumn(),
    sequence: createSequenceColumn(),
    userId: createUserIdColumn().notNull(),
    active: boolean().notNull(),
    origin: jsonb().$type<RouteEnd>().notNull(),
    stops: jsonb().$type<RouteEnd[]>().notNull().default([]),
    destination: jsonb().$type<RouteEnd>().notNull(),
    corridorKm: integer().notNull(),
    weekdays: integer().array().notNull(),
    /** Set for a single trip, which has no `weekdays`. The alert is deleted after that day. */
    date: date(),
    fitsVehicle: boolean().notNull().default(false),
    /** Null while the alert is hidden from senders. */
    publicRoute: jsonb().$type<PublicRoute>(),
    /** The next four columns are derived from the route, on the network of `networkVersion`. */
    roadLine: createLineColumn()
      .notNull()
      .default(sql`''`),
    straightLine: createLineColumn()
      .notNull()
      .default(sql`''`),
    legs: jsonb().$type<StoredLeg[]>().notNull().default([]),
    cellIds: integer().array().notNull().default([]),
    networkVersion: text(),
    /** 18:00 on the eve of the next driving day. Null when there is none, or the alert is paused. */
    nextSummaryAt: createInstantColumn(),
    /** When the last summary that covered this trip was pushed. */
    lastSummaryAt: createInstantColumn(),
  },
  (table) => [
    index().on(table.userId, table.sequence),
    index('alerts_cells_index')
      .using('gin', table.cellIds)
      .where(sql`${table.active}`),
    index().on(table.nextSummaryAt, table.userId),
    index()
      .on(table.date)
      .where(sql`${table.date} is not null`),
  ],
);
export type AlertRow = typeof alerts.$inferSelect;

/** Parcels whose matching job has not finished. A deadline takes over when the job's worker dies. */
export const pendingAlertMatchings = pgTable('pending_alert_matchings', {
  parcelId: createParcelIdColumn().primaryKey(),
  deadlineAt: createInstantColumn().notNull(),
});

/** When a published parcel was last edited, or held during a summary, which makes it new to the next. */
export const listingEdits = pgTable('listing_edits', {
  parcelId: createParcelIdColumn().primaryKey(),
  editedAt: createInstantColumn().notNull(),
});

/** The users who were pushed a published parcel, so that no edit or summary repeats it. */
export const alertMatches = pgTable(
  'alert_matches',
  // No foreign keys: one parcel adds thousands of rows, which are deleted when it leaves the search.
  { parcelId: uuid().notNull(), userId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.parcelId, table.userId] }), index().on(table.userId)],
);

/** How many alert pushes each user was sent on `day`, the last day on which they had one. */
export const alertPushCounts = pgTable('alert_push_counts', {
  userId: createUserIdColumn().primaryKey(),
  day: date().notNull(),
  pushCount: integer().notNull(),
});
