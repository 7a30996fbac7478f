import { type Column, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { foldText } from '../search-text.js';
import { conversations } from './chat.js';
import { createIdColumn, createInstantColumn, createSequenceColumn } from './columns.js';
import { createParcelIdColumn } from './parcels.js';
import { createUserIdColumn } from './users.js';

export const ticketTopicEnum = pgEnum('ticket_topic', ['payment', 'damage', 'account', 'other']);
export const ticketStatusEnum = pgEnum('ticket_status', ['open', 'answered', 'closed']);
export const ticketKindEnum = pgEnum('ticket_kind', [
  'question',
  'driver_help',
  'listing_report',
  'user_report',
  'code_after_cancellation',
  'dispute',
  'agent_message',
  'suspension',
]);
export const reportOutcomeEnum = pgEnum('report_outcome', ['action_taken', 'no_breach']);
export const ticketMessageKindEnum = pgEnum('ticket_message_kind', [
  'text',
  'dispute_report',
  'dispute_decision',
]);
export const ticketReasonEnum = pgEnum('ticket_reason', [
  'nobody_there',
  'item_not_as_described',
  'no_code',
  'prohibited_item',
  'scam',
  'outside_payment',
  'abuse',
  'other',
]);

/** A thread between one user and the agents. Its opening text is its first message. */
export const tickets = pgTable(
  'tickets',
  {
    id: createIdColumn(),
    /** Also the number that users and agents quote. */
    sequence: createSequenceColumn().unique(),
    /** Takes a new value with each message, which orders a user's tickets by activity. */
    activitySequence: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    userId: createUserIdColumn().notNull(),
    parcelId: createParcelIdColumn(),
    reportedUserId: createUserIdColumn(),
    /** For a report: the chat between its two users, which agents may read. */
    conversationId: uuid().references(() => conversations.id),
    /** For a report: what its author was told when it was closed. */
    reportOutcome: reportOutcomeEnum(),
    kind: ticketKindEnum().notNull(),
    topic: ticketTopicEnum().notNull(),
    /** Set for a driver's help request and for a report. */
    reason: ticketReasonEnum(),
    status: ticketStatusEnum().notNull(),
    assigneeId: createUserIdColumn(),
    statusChangedAt: createInstantColumn().notNull(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    index().on(table.userId, table.activitySequence),
    index().on(table.status, table.sequence),
    index().on(table.assigneeId, table.sequence),
    index().on(table.parcelId),
    index().on(table.reportedUserId),
  ],
);
export type TicketRow = typeof tickets.$inferSelect;
export type ReportOutcome = NonNullable<TicketRow['reportOutcome']>;

/** A query must use this expression for `ticket_messages_words_index` to apply. */
export const selectMessageWords = (body: Column) => sql`to_tsvector('simple', ${foldText(body)})`;

export const ticketMessages = pgTable(
  'ticket_messages',
  {
    id: createIdColumn(),
    sequence: createSequenceColumn(),
    ticketId: uuid()
      .notNull()
      .references(() => tickets.id),
    authorId: createUserIdColumn().notNull(),
    isFromAgent: boolean().notNull(),
    clientId: uuid(),
    kind: ticketMessageKindEnum().notNull().default('text'),
    /** Empty for a photo sent alone. */
    body: text().notNull(),
    photoId: uuid(),
    sentAt: createInstantColumn().notNull(),
    /** When the user read an agent's message. */
    readAt: createInstantColumn(),
  },
  (table) => [
    index().on(table.ticketId, table.sequence),
    index('ticket_messages_words_index').using('gin', selectMessageWords(table.body)),
    uniqueIndex('ticket_messages_one_per_client_id').on(table.authorId, table.clientId),
  ],
);
export type TicketMessageRow = typeof ticketMessages.$inferSelect;
