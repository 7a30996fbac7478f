import { boolean, pgTable } from 'drizzle-orm/pg-core';

import { createUserIdColumn } from './users.js';

/** Deleted users whose wallet is not closed yet: money can still be owed to them. */
export const pendingDeletions = pgTable('pending_deletions', {
  userId: createUserIdColumn().primaryKey(),
  /** The user had no working payout account and agreed to give up what they were owed. */
  isForfeiting: boolean().notNull(),
});

export type PendingDeletionRow = typeof pendingDeletions.$inferSelect;
