import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { createIdColumn, createInstantColumn } from './columns.js';
import { createUserIdColumn } from './users.js';

/** The unused code of each e-mail. Using a code deletes its row. */
export const signInCodes = pgTable('sign_in_codes', {
  emailHmac: text().primaryKey(),
  codeHmac: text().notNull(),
  guessCount: integer().notNull(),
  createdAt: createInstantColumn().notNull(),
});
export type SignInCodeRow = typeof signInCodes.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    id: createIdColumn(),
    userId: createUserIdColumn().notNull(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    lastUsedAt: createInstantColumn().notNull(),
    /** The session's open WebSocket; each heartbeat extends `connectedUntil`. */
    socketId: uuid(),
    connectedUntil: createInstantColumn(),
  },
  (table) => [index().on(table.userId)],
);
