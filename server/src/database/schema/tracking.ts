import { pgEnum, pgTable, text, unique } from 'drizzle-orm/pg-core';

import { createIdColumn, createInstantColumn } from './columns.js';
import { createParcelIdColumn } from './parcels.js';

export const stopNameEnum = pgEnum('stop_name', ['pickup', 'drop']);

/** The link for the contact at one end of a delivery. Revoking it deletes the row. */
export const trackingLinks = pgTable(
  'tracking_links',
  {
    id: createIdColumn(),
    parcelId: createParcelIdColumn().notNull(),
    stopName: stopNameEnum().notNull(),
    tokenHash: text().notNull().unique(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [unique().on(table.parcelId, table.stopName)],
);
export type TrackingLinkRow = typeof trackingLinks.$inferSelect;
export type StopName = TrackingLinkRow['stopName'];
