import { index, integer, jsonb, pgEnum, pgTable, text, unique } from 'drizzle-orm/pg-core';

import type { Operator } from '../../config/operator.js';
import { createIdColumn, createInstantColumn, createSequenceColumn } from './columns.js';
import { createParcelIdColumn } from './parcels.js';
import { createUserIdColumn } from './users.js';

export const invoiceKindEnum = pgEnum('invoice_kind', ['invoice', 'credit_note']);

/** Everything that the document prints, copied when it is issued. */
export interface InvoiceContent {
  seller: Pick<Operator, 'name' | 'legalForm' | 'address' | 'registration' | 'vatNumber'>;
  customer: {
    name: string;
    address: string | null;
    companyId: string | null;
    vatNumber: string | null;
    isProfessional: boolean;
  };
  parcel: { reference: string; title: string; pickupTown: string; dropTown: string };
  /** VAT included. */
  serviceFeeCents: number;
  vatPercent: number;
  vatCents: number;
  priceCents: number;
  coverFeeCents: number;
  /** On a credit note, the invoice that it cancels. */
  cancelledInvoice: { number: string; date: string } | null;
}

/** Invoices and credit notes. A trigger refuses updates and deletions. */
export const invoices = pgTable(
  'invoices',
  {
    id: createIdColumn(),
    sequence: createSequenceColumn(),
    kind: invoiceKindEnum().notNull(),
    number: text().notNull().unique(),
    userId: createUserIdColumn().notNull(),
    parcelId: createParcelIdColumn().notNull(),
    content: jsonb().$type<InvoiceContent>().notNull(),
    issuedAt: createInstantColumn().notNull(),
  },
  (table) => [index().on(table.userId, table.sequence), unique().on(table.parcelId, table.kind)],
);
export type InvoiceRow = typeof invoices.$inferSelect;
export type InvoiceKind = InvoiceRow['kind'];

/** Unlike a PostgreSQL sequence, a counter rolls back with its transaction, which leaves no gap. */
export const invoiceCounters = pgTable('invoice_counters', {
  kind: invoiceKindEnum().primaryKey(),
  issuedCount: integer().notNull(),
});

/** The name and address that a user wants on their next invoices. */
export const billingDetails = pgTable('billing_details', {
  userId: createUserIdColumn().primaryKey(),
  name: text().notNull(),
  addressLine: text().notNull(),
  postcode: text().notNull(),
  town: text().notNull(),
  vatNumber: text(),
});
export type BillingDetailsRow = typeof billingDetails.$inferSelect;
