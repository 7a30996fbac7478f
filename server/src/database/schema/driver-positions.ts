import { index, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import type { Coordinates } from '../../common/coordinates.js';
import { createInstantColumn } from './columns.js';
import { createParcelIdColumn } from './parcels.js';
import { stopNameEnum } from './tracking.js';
import { createUserIdColumn } from './users.js';

/** The one stop to which a driver is on the way. The row is deleted when sharing ends. */
export const driverPositions = pgTable(
  'driver_positions',
  {
    driverId: createUserIdColumn().primaryKey(),
    parcelId: createParcelIdColumn().notNull().unique('driver_positions_parcel_id_unique'),
    stopName: stopNameEnum().notNull(),
    /** The session of the phone that shares. */
    sessionId: uuid().notNull(),
    /** The latest one, rounded. Null when the driver gave a time instead. */
    position: jsonb().$type<Coordinates>(),
    arrivalAt: createInstantColumn().notNull(),
    updatedAt: createInstantColumn().notNull(),
    expiresAt: createInstantColumn().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);
export type DriverPositionRow = typeof driverPositions.$inferSelect;

/** Outlives a row of `driverPositions`, so that stopping and starting again sends no second push. */
export const arrivalNotices = pgTable(
  'arrival_notices',
  {
    parcelId: createParcelIdColumn().notNull(),
    stopName: stopNameEnum().notNull(),
    sentAt: createInstantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.parcelId, table.stopName] })],
);
