import { type Column, type SQL, sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';

import type { Coordinates } from '../../common/coordinates.js';
import { createIdColumn, createInstantColumn, createSequenceColumn } from './columns.js';
import { createParcelIdColumn } from './parcels.js';
import { createUserIdColumn } from './users.js';

interface RouteEnd extends Coordinates {
  label: string;
}

type BoundsColumns = Record<
  'originXKm' | 'originYKm' | 'destinationXKm' | 'destinationYKm' | 'effectiveCorridorKm',
  Column
>;

/** The box around an alert's corridor. A query must use these expressions for the index to apply. */
export function selectAlertBounds(
  table: BoundsColumns,
): Record<'minXKm' | 'maxXKm' | 'minYKm' | 'maxYKm', SQL> {
  const { originXKm, originYKm, destinationXKm, destinationYKm, effectiveCorridorKm } = table;
  const selectMin = (start: Column, end: Column): SQL =>
    sql`(least(${start}, ${end}) - ${effectiveCorridorKm})`;
  const selectMax = (start: Column, end: Column): SQL =>
    sql`(greatest(${start}, ${end}) + ${effectiveCorridorKm})`;
  return {
    minXKm: selectMin(originXKm, destinationXKm),
    maxXKm: selectMax(originXKm, destinationXKm),
    minYKm: selectMin(originYKm, destinationYKm),
    maxYKm: selectMax(originYKm, destinationYKm),
  };
}

export const alerts = pgTable(
  'alerts',
  {
    id: createIdColumn(),
    sequence: createSequenceColumn(),
    userId: createUserIdColumn().notNull(),
    active: boolean().notNull(),
    corridorKm: integer().notNull(),
    /** The next ten columns are the `Corridor` that `origin`, `destination` and `corridorKm` imply. */
    originXKm: doublePrecision('origin_x_km').notNull(),
    originYKm: doublePrecision('origin_y_km').notNull(),
    destinationXKm: doublePrecision('destination_x_km').notNull(),
    destinationYKm: doublePrecision('destination_y_km').notNull(),
    directionX: doublePrecision().notNull(),
    directionY: doublePrecision().notNull(),
    originAlongKm: doublePrecision().notNull(),
    destinationAlongKm: doublePrecision().notNull(),
    acrossKm: doublePrecision().notNull(),
    effectiveCorridorKm: doublePrecision().notNull(),
    weekdays: integer().array().notNull(),
    origin: jsonb().$type<RouteEnd>().notNull(),
    destination: jsonb().$type<RouteEnd>().notNull(),
  },
  (table) => [
    index().on(table.userId, table.sequence),
    // The first six columns narrow a matching; the others let it apply the rule without the table.
    index('alerts_matching_index')
      .on(
        table.directionY,
        table.directionX,
        selectAlertBounds(table).minYKm,
        selectAlertBounds(table).maxYKm,
        selectAlertBounds(table).minXKm,
        selectAlertBounds(table).maxXKm,
        table.originXKm,
        table.originYKm,
        table.destinationXKm,
        table.destinationYKm,
        table.originAlongKm,
        table.destinationAlongKm,
        table.acrossKm,
        table.effectiveCorridorKm,
        table.userId,
        table.weekdays,
      )
      .where(sql`${table.active}`),
  ],
);
export type AlertRow = typeof alerts.$inferSelect;

/** Parcels whose matching job has not finished. A deadline takes over when the job's worker dies. */
export const pendingAlertMatchings = pgTable('pending_alert_matchings', {
  parcelId: createParcelIdColumn().primaryKey(),
  deadlineAt: createInstantColumn().notNull(),
});

/** The users whom a published parcel has matched, so that an edit does not notify them again. */
export const alertMatches = pgTable(
  'alert_matches',
  // No foreign keys: one parcel adds thousands of rows, which are deleted when it leaves the search.
  { parcelId: uuid().notNull(), userId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.parcelId, table.userId] })],
);

/** How many alert pushes each user was sent on `day`, the last day on which they had one. */
export const alertPushCounts = pgTable('alert_push_counts', {
  userId: createUserIdColumn().primaryKey(),
  day: date().notNull(),
  pushCount: integer().notNull(),
});
