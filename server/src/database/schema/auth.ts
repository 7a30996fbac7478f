import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { createIdColumn, createInstantColumn } from './columns.js';
import { createUserIdColumn } from './users.js';

/** The unused code of each e-mail and purpose. Using a code deletes its row. */
export const signInCodes = pgTable('sign_in_codes', {
  emailHmac: text().primaryKey(),
  codeHmac: text().notNull(),
  /** Identifies the request that sent the code, so that its repeat sends none. */
  clientId: uuid(),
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
    /** As the device reported it. Null, like `createdAt`, for a session of release 1.0. */
    deviceName: text(),
    createdAt: createInstantColumn(),
    /** Until then, a sensitive change needs no further e-mailed code. */
    freshUntil: createInstantColumn(),
    hasSecondFactor: boolean().notNull().default(false),
    lastUsedAt: createInstantColumn().notNull(),
    /** The session's open WebSocket; each heartbeat extends `connectedUntil`. */
    socketId: uuid(),
    connectedUntil: createInstantColumn(),
  },
  (table) => [index().on(table.userId)],
);
export type SessionRow = typeof sessions.$inferSelect;

/** The authenticator app of each enrolled agent. */
export const secondFactors = pgTable('second_factors', {
  userId: createUserIdColumn().primaryKey(),
  /** The key is derived from this and `HMAC_SECRET`, so the database alone cannot reveal it. */
  seed: uuid().notNull(),
  /** The time step of the last accepted code. That code and earlier ones are refused. */
  lastTimeStep: integer().notNull(),
});
export type SecondFactorRow = typeof secondFactors.$inferSelect;
