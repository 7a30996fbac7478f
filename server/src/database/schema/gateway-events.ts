import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import type { GatewayEvent } from '../../integrations/payment/payment-gateway.js';
import { createInstantColumn, createSequenceColumn } from './columns.js';

/** Each event read from the gateway's feed. The primary key discards its repeats. */
export const gatewayEvents = pgTable(
  'gateway_events',
  {
    id: text().primaryKey(),
    sequence: createSequenceColumn(),
    /** Erased once the event is applied. */
    payload: jsonb().$type<GatewayEvent>(),
    receivedAt: createInstantColumn().notNull(),
  },
  (table) => [
    index()
      .on(table.sequence)
      .where(sql`${table.payload} is not null`),
  ],
);
export type GatewayEventRow = typeof gatewayEvents.$inferSelect;

/** How far each feed has been read. */
export const gatewayCursors = pgTable('gateway_cursors', {
  feedName: text().primaryKey(),
  cursor: text().notNull(),
});
