import { index, pgEnum, pgTable } from 'drizzle-orm/pg-core';

import { createIdColumn, createInstantColumn } from './columns.js';
import { createUserIdColumn } from './users.js';

export const photoPurposeEnum = pgEnum('photo_purpose', [
  'avatar',
  'parcel',
  'chat',
  'handover',
  'claim',
]);

export const photos = pgTable(
  'photos',
  {
    id: createIdColumn(),
    ownerId: createUserIdColumn().notNull(),
    purpose: photoPurposeEnum().notNull(),
    /** The other party, who may read a chat, handover or claim photo. */
    readerId: createUserIdColumn(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);
export type PhotoRow = typeof photos.$inferSelect;
export type PhotoPurpose = PhotoRow['purpose'];
