import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  jsonb,
  pgEnum,
  pgSequence,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { createIdColumn, createInstantColumn } from './columns.js';
import { createParcelIdColumn } from './parcels.js';
import { photos } from './photos.js';
import type { PriceProposal, ScheduleProposal } from './proposals.js';
import type { Schedule } from './schedule.js';
import { createUserIdColumn } from './users.js';

export const conversationEventEnum = pgEnum('conversation_event', [
  'offer_pending',
  'offer_accepted',
  'offer_declined',
  'offer_withdrawn',
  'offer_expired',
  'booked',
  'picked_up',
  'delivered',
  'completed',
  'cancelled',
  'disputed',
  'offer_updated',
  'price_proposal_open',
  'price_proposal_accepted',
  'price_proposal_declined',
  'price_proposal_withdrawn',
  'price_proposal_lapsed',
  'schedule_proposal_open',
  'schedule_proposal_accepted',
  'schedule_proposal_declined',
  'schedule_proposal_withdrawn',
  'schedule_proposal_lapsed',
]);

/** What an event is about, as it was at that instant. A later change is another event. */
export interface EventDetails {
  schedule?: Schedule;
  priceProposal?: PriceProposal;
  scheduleProposal?: ScheduleProposal;
  occurredAt?: string;
}

export const messageSequence = pgSequence('message_sequence');
export const NEXT_MESSAGE_SEQUENCE = sql`nextval('message_sequence')`;

export const conversations = pgTable(
  'conversations',
  {
    id: createIdColumn(),
    parcelId: createParcelIdColumn().notNull(),
    senderId: createUserIdColumn().notNull(),
    driverId: createUserIdColumn().notNull(),
    /** Null until the first message. The list sorts and pages by it. */
    lastMessageSequence: bigint({ mode: 'number' }),
  },
  (table) => [
    uniqueIndex('conversations_one_per_parcel_and_driver').on(table.parcelId, table.driverId),
    index().on(table.senderId),
    index().on(table.driverId),
  ],
);
export type ConversationRow = typeof conversations.$inferSelect;

/** What a user wrote or, when `event` is set, an offer, proposal or status change, which has no author. */
export const messages = pgTable(
  'messages',
  {
    id: createIdColumn(),
    sequence: bigint({ mode: 'number' }).notNull().default(NEXT_MESSAGE_SEQUENCE),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id),
    authorId: createUserIdColumn(),
    /** Denormalized from the conversation, so that one index counts a user's unread messages. */
    recipientId: uuid(),
    clientId: uuid(),
    body: text().notNull().default(''),
    photoId: uuid().references(() => photos.id, { onDelete: 'set null' }),
    event: conversationEventEnum(),
    priceCents: integer(),
    details: jsonb().$type<EventDetails>().notNull().default({}),
    sentAt: createInstantColumn().notNull(),
    readAt: createInstantColumn(),
    /** When an unread message that was delivered only to a socket is also pushed. */
    pushDueAt: createInstantColumn(),
  },
  (table) => [
    index().on(table.conversationId, table.sequence),
    uniqueIndex('messages_one_per_author_and_client_id').on(table.authorId, table.clientId),
    index('messages_unread_index')
      .on(table.recipientId, table.conversationId)
      .where(sql`${table.recipientId} is not null and ${table.readAt} is null`),
    index()
      .on(table.pushDueAt)
      .where(sql`${table.pushDueAt} is not null`),
    index()
      .on(table.photoId)
      .where(sql`${table.photoId} is not null`),
  ],
);
export type MessageRow = typeof messages.$inferSelect;
export type ConversationEvent = NonNullable<MessageRow['event']>;
