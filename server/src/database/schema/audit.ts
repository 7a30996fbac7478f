import { index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { createIdColumn, createInstantColumn, createSequenceColumn } from './columns.js';
import { createParcelIdColumn } from './parcels.js';
import { tickets } from './tickets.js';
import { createUserIdColumn } from './users.js';

export const auditActionEnum = pgEnum('audit_action', [
  'assign_ticket',
  'answer_ticket',
  'close_ticket',
  'start_ticket',
  'read_chat',
  'open_dispute',
  'settle_dispute',
  'cancel_parcel',
  'complete_handover',
  'unlock_code',
  'retry_operation',
  'suspend_user',
  'reinstate_user',
  'grant_agent',
  'revoke_agent',
  'export_earnings',
  'enrol_second_factor',
  'reset_second_factor',
  'write_off_payout',
  'release_payouts',
  'remove_payout_account',
  'resolve_chargeback',
]);

/** One action of an agent, with the user, the parcel and the ticket that it concerned. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: createIdColumn(),
    sequence: createSequenceColumn().unique(),
    /** Null for an operator's command. */
    agentId: createUserIdColumn(),
    action: auditActionEnum().notNull(),
    /** Null only for an action that decides nothing, such as taking a ticket. */
    reason: text(),
    userId: createUserIdColumn(),
    parcelId: createParcelIdColumn(),
    ticketId: uuid().references(() => tickets.id),
    /** The action's parameters, such as the amounts of a settlement. */
    details: jsonb().$type<Record<string, string | number>>().notNull().default({}),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    index().on(table.action, table.sequence),
    index().on(table.agentId, table.sequence),
    index().on(table.userId, table.sequence),
    index().on(table.parcelId, table.sequence),
    index().on(table.ticketId, table.sequence),
  ],
);
