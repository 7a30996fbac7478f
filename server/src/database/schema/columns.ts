import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

export const createIdColumn = () => uuid().primaryKey().defaultRandom();

/** Has no default: times come from the injected clock, not from PostgreSQL's. */
export const createInstantColumn = () => timestamp({ withTimezone: true });

/** The insertion order, which lists sort and page by. */
export const createSequenceColumn = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();
