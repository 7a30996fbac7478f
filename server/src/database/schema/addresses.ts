import { index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import type { Coordinates } from '../../common/coordinates.js';
import { createIdColumn, createSequenceColumn } from './columns.js';
import type { Stop } from './parcels.js';
import { createUserIdColumn } from './users.js';

/** A stop that its user keeps for later parcels. */
export const savedAddresses = pgTable(
  'saved_addresses',
  {
    id: createIdColumn(),
    sequence: createSequenceColumn(),
    userId: createUserIdColumn().notNull(),
    version: integer().notNull(),
    name: text(),
    stop: jsonb().$type<Stop>().notNull(),
    /** The place's own position, when a pin can refine it. */
    approximatePosition: jsonb().$type<Coordinates>(),
  },
  (table) => [index().on(table.userId, table.sequence)],
);
export type SavedAddressRow = typeof savedAddresses.$inferSelect;
