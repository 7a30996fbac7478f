import { integer, pgEnum, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { createInstantColumn } from './columns.js';
import { createParcelIdColumn } from './parcels.js';

export const handoverActionEnum = pgEnum('handover_action', ['pickup', 'delivery']);
export const handoverOutcomeEnum = pgEnum('handover_outcome', [
  'accepted',
  'wrong_code',
  'after_cancellation',
]);

/** Each code that was checked. `clientId` makes a resend return the same outcome. */
export const handoverEntries = pgTable(
  'handover_entries',
  {
    parcelId: createParcelIdColumn().notNull(),
    clientId: uuid().notNull(),
    action: handoverActionEnum().notNull(),
    outcome: handoverOutcomeEnum().notNull(),
    photoId: uuid(),
    deviceTime: createInstantColumn().notNull(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.parcelId, table.clientId] })],
);
export type HandoverEntryRow = typeof handoverEntries.$inferSelect;
export type HandoverAction = HandoverEntryRow['action'];

export const codeLocks = pgTable(
  'code_locks',
  {
    parcelId: createParcelIdColumn().notNull(),
    action: handoverActionEnum().notNull(),
    wrongEntryCount: integer().notNull(),
    lockedUntil: createInstantColumn(),
  },
  (table) => [primaryKey({ columns: [table.parcelId, table.action] })],
);
export type CodeLockRow = typeof codeLocks.$inferSelect;
