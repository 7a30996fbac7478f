import { index, pgEnum, pgTable, primaryKey } from 'drizzle-orm/pg-core';

import { createInstantColumn } from './columns.js';
import { createParcelIdColumn } from './parcels.js';

export const reminderKindEnum = pgEnum('reminder_kind', [
  'no_offer',
  'listing_lapsed',
  'pickup_eve',
  'missed_pickup',
]);

/** The reminders that are still to be sent. Sending one deletes its row. */
export const reminders = pgTable(
  'reminders',
  {
    parcelId: createParcelIdColumn().notNull(),
    kind: reminderKindEnum().notNull(),
    dueAt: createInstantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.parcelId, table.kind] }), index().on(table.dueAt)],
);
export type ReminderRow = typeof reminders.$inferSelect;
export type ReminderKind = ReminderRow['kind'];
