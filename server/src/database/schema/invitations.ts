import { index, pgTable, primaryKey } from 'drizzle-orm/pg-core';

import { createInstantColumn, createSequenceColumn } from './columns.js';
import { createParcelIdColumn } from './parcels.js';
import { createUserIdColumn } from './users.js';

/** A sender's request that a driver make an offer. Rows outlive it, because its limits count them. */
export const invitations = pgTable(
  'invitations',
  {
    parcelId: createParcelIdColumn().notNull(),
    driverId: createUserIdColumn().notNull(),
    sequence: createSequenceColumn(),
    createdAt: createInstantColumn().notNull(),
    dismissedAt: createInstantColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.parcelId, table.driverId] }),
    index().on(table.driverId, table.sequence),
  ],
);
