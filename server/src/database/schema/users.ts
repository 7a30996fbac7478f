import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { LOCALES } from '../../common/locale.js';
import type { Verification } from '../../integrations/payment/payment-gateway.js';
import { buildTrigramKey } from '../search-text.js';
import { createIdColumn, createInstantColumn, createSequenceColumn } from './columns.js';

export const accountTypeEnum = pgEnum('account_type', ['individual', 'professional']);
export const localeEnum = pgEnum('locale', LOCALES);

export const VEHICLE_TYPES = ['car', 'estate', 'small_van', 'large_van'] as const;

export interface Vehicle {
  type: (typeof VEHICLE_TYPES)[number];
  maxLengthCm: number;
  maxVolumeM3: number;
  maxLoadKg: number;
  model?: string;
  color?: string;
  plate?: string;
}

/** Personal fields are null before Profile setup and after deletion. */
export const users = pgTable(
  'users',
  {
    id: createIdColumn(),
    sequence: createSequenceColumn().unique(),
    email: text().unique(),
    displayName: text(),
    phone: text(),
    photoId: uuid(),
    accountType: accountTypeEnum().notNull().default('individual'),
    companyId: text(),
    /** Increases with each change of the five profile columns above. */
    profileVersion: integer().notNull().default(1),
    vehicle: jsonb().$type<Vehicle>(),
    locale: localeEnum().notNull(),
    /** The terms that the latest sign-in accepted. */
    termsVersion: text(),
    termsAcceptedAt: createInstantColumn(),
    isAgent: boolean().notNull().default(false),
    ratingSum: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    deliveryCount: integer().notNull().default(0),
    shipmentCount: integer().notNull().default(0),
    co2SavedKg: integer().notNull().default(0),
    createdAt: createInstantColumn().notNull(),
    suspendedAt: createInstantColumn(),
    /** An agent has lifted the hold that the current suspension puts on payouts. */
    arePayoutsReleased: boolean().notNull().default(false),
    /** The payment provider's identity check. Null until the provider reports on this user. */
    verification: jsonb().$type<Verification>(),
    deletedAt: createInstantColumn(),
  },
  (table) => [
    index('users_suspended_or_agent_index')
      .on(table.sequence)
      .where(sql`${table.suspendedAt} is not null or ${table.isAgent}`),
    index('users_inactive_index')
      .on(table.id)
      .where(sql`${table.suspendedAt} is not null or ${table.deletedAt} is not null`),
    index('users_search_index').using(
      'gin',
      buildTrigramKey(table.displayName),
      buildTrigramKey(table.email),
      buildTrigramKey(table.phone),
    ),
  ],
);
export type UserRow = typeof users.$inferSelect;

export const createUserIdColumn = () => uuid().references(() => users.id);

export const userBlocks = pgTable(
  'user_blocks',
  {
    blockerId: createUserIdColumn().notNull(),
    blockedId: createUserIdColumn().notNull(),
    sequence: createSequenceColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId),
  ],
);

/** Keeps a suspension in force when its account is deleted and the e-mail signs up again. */
export const suspendedEmails = pgTable('suspended_emails', {
  emailHmac: text().primaryKey(),
});
