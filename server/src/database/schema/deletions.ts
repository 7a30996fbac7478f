import { boolean, pgTable } from 'drizzle-orm/pg-core';

import { createUserIdColumn } from './users.js';

/** Deleted users whose wallet is not closed yet: money can still be owed to them. */
export const pendingDeletions = pgTable('pending_deletions', {
  userId: createUserIdColumn().primaryKey(),
  /** The user left with no working payout account, so no credit can be paid to them. */
  isForfeiting: boolean().notNull(),
});

export type PendingDeletionRow = typeof pendingDeletions.$inferSelect;
