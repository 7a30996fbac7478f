import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { createIdColumn, createInstantColumn, createSequenceColumn } from './columns.js';
import { offers } from './offers.js';
import { createParcelIdColumn } from './parcels.js';
import { payouts } from './payouts.js';

export const paymentStatusEnum = pgEnum('payment_status', [
  'pending',
  'authorized',
  'captured',
  'refunded',
  'failed',
]);
export const operationKindEnum = pgEnum('payment_operation_kind', [
  'authorize',
  'capture',
  'refund',
  'payout',
]);
export const operationStatusEnum = pgEnum('payment_operation_status', [
  'pending',
  'approved',
  'declined',
  'refused',
]);

/** One attempt to pay for an offer. `failed` covers each attempt that did not book the parcel. */
export const payments = pgTable(
  'payments',
  {
    id: createIdColumn(),
    parcelId: createParcelIdColumn().notNull(),
    offerId: uuid()
      .notNull()
      .references(() => offers.id),
    amountCents: integer().notNull(),
    feeCents: integer().notNull(),
    coverFeeCents: integer().notNull(),
    providerRef: text(),
    status: paymentStatusEnum().notNull(),
    /** The app's id for the attempt. */
    clientId: uuid(),
    saveCard: boolean().notNull().default(false),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.parcelId, table.clientId),
    index().on(table.providerRef),
    uniqueIndex('payments_one_active_per_parcel')
      .on(table.parcelId)
      .where(sql`${table.status} <> 'failed'`),
  ],
);
export type PaymentRow = typeof payments.$inferSelect;

/** One call to the gateway, recorded before it is made. Its `id` is the idempotency key. */
export const paymentOperations = pgTable(
  'payment_operations',
  {
    id: createIdColumn(),
    sequence: createSequenceColumn(),
    kind: operationKindEnum().notNull(),
    paymentId: uuid().references(() => payments.id),
    payoutId: uuid().references(() => payouts.id),
    amountCents: integer().notNull(),
    /** What the platform takes of an authorization, or gives up with a refund. */
    platformShareCents: integer().notNull().default(0),
    /** What the gateway acts on: a card token, an authorization's reference or an account token. */
    subjectRef: text().notNull(),
    status: operationStatusEnum().notNull().default('pending'),
    providerRef: text(),
    failureReason: text(),
    /** The bank's 3-D Secure page, while the authorization waits for the cardholder. */
    actionUrl: text(),
    /** A refused operation needs an agent until it is retried or has become unnecessary. */
    isResolved: boolean().notNull().default(false),
    retryCount: integer().notNull().default(0),
    retryAt: createInstantColumn().notNull(),
    createdAt: createInstantColumn().notNull(),
    finalizedAt: timestamp('settled_at', { withTimezone: true }),
  },
  (table) => [
    index().on(table.paymentId),
    index().on(table.payoutId),
    index()
      .on(table.status, table.retryAt)
      .where(sql`${table.status} <> 'approved'`),
  ],
);
export type PaymentOperationRow = typeof paymentOperations.$inferSelect;
export type CardOperation = PaymentOperationRow & {
  kind: 'authorize' | 'capture' | 'refund';
  paymentId: string;
};
export type PayoutOperation = PaymentOperationRow & { kind: 'payout'; payoutId: string };
