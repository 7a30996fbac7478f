import { and, desc, eq, inArray, or, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { isInPage, PAGE_LIMIT } from '../../common/pagination.js';
import type { Executor } from '../../database/database.js';
import { selectJsonRow } from '../../database/json-rows.js';
import {
  createPlaceholders,
  type PreparedQuery,
  prepareQuery,
  prepareRowQuery,
} from '../../database/prepared-query.js';
import {
  type ConversationRow,
  conversations,
  type MessageRow,
  messages,
} from '../../database/schema/chat.js';
import { type ParcelRow, parcels } from '../../database/schema/parcels.js';
import { type UserRow, users } from '../../database/schema/users.js';
import { hasOpenSocket } from '../auth/presence.repository.js';
import { selectRelationship } from '../users/interaction-conditions.js';
import type { RestrictionContext } from './chat-restriction.js';
import { isUnreadBy } from './messages.repository.js';

/** A conversation with the facts that decide what one of its two parties sees. */
export interface ViewedConversation extends RestrictionContext {
  sequence: number;
  conversation: ConversationRow;
  parcel: ParcelRow;
  counterpart: UserRow;
  lastMessage: MessageRow | null;
  unreadCount: number;
}

/** A conversation with what sending a message in it needs to know. */
export interface ConversationContext extends RestrictionContext {
  conversation: ConversationRow;
  parcel: Pick<ParcelRow, 'status' | 'driverId'>;
  counterpartId: string;
  isCounterpartConnected: boolean;
}

const counterparts = alias(users, 'counterparts');

const VIEWER_ID = sql.placeholder('viewerId');
const IS_VIEWER_PARTY = or(
  eq(conversations.senderId, VIEWER_ID),
  eq(conversations.driverId, VIEWER_ID),
);
const IS_REQUESTED = and(eq(conversations.id, sql.placeholder('conversationId')), IS_VIEWER_PARTY);
const COUNTERPART_ID = sql`case when ${conversations.senderId} = ${VIEWER_ID}
  then ${conversations.driverId} else ${conversations.senderId} end`;
const RESTRICTION_FLAGS = selectRelationship(VIEWER_ID, counterparts.id);

const IS_ON_PARCEL = eq(conversations.parcelId, sql.placeholder('parcelId'));

export const FIND_DRIVER_CONVERSATION = prepareRowQuery(
  'find_driver_conversation',
  conversations,
  (rows) => rows.where(and(IS_ON_PARCEL, eq(conversations.driverId, sql.placeholder('driverId')))),
);

export const LIST_PARCEL_CONVERSATIONS = prepareRowQuery(
  'list_parcel_conversations',
  conversations,
  (rows) => rows.where(IS_ON_PARCEL),
);

/** The update changes nothing, but makes the statement return the existing row. */
export const UPSERT_CONVERSATION = prepareQuery('upsert_conversation', (executor) =>
  executor
    .insert(conversations)
    .values(createPlaceholders('parcelId', 'senderId', 'driverId'))
    .onConflictDoUpdate({
      target: [conversations.parcelId, conversations.driverId],
      set: { senderId: conversations.senderId },
    })
    .returning(),
);

export const FIND_CONTEXT = prepareQuery('find_conversation_context', (executor) =>
  executor
    .select({
      conversation: conversations,
      parcel: { status: parcels.status, driverId: parcels.driverId },
      counterpartId: counterparts.id,
      isCounterpartConnected: hasOpenSocket(counterparts.id),
      ...RESTRICTION_FLAGS,
    })
    .from(conversations)
    .innerJoin(parcels, eq(parcels.id, conversations.parcelId))
    .innerJoin(counterparts, eq(counterparts.id, COUNTERPART_ID))
    .where(IS_REQUESTED),
);

export const FIND_VIEWED_CONVERSATION = prepareViewQuery('find_conversation', () => IS_REQUESTED);

/** Selects the page before the joins, so that their cost does not grow with the history. */
export const LIST_VIEWED_CONVERSATIONS = prepareViewQuery('list_conversations', (executor) => {
  const pageIds = executor
    .select({ id: conversations.id })
    .from(conversations)
    .where(and(IS_VIEWER_PARTY, isInPage(conversations.lastMessageSequence)))
    .orderBy(desc(conversations.lastMessageSequence))
    .limit(PAGE_LIMIT);
  return inArray(conversations.id, pageIds);
});

function prepareViewQuery(
  name: string,
  buildCondition: (executor: Executor) => SQL | undefined,
): PreparedQuery<ViewedConversation[]> {
  const isInConversation = eq(messages.conversationId, conversations.id);
  return prepareQuery(name, (executor) =>
    executor
      .select({
        sequence: sql`coalesce(${conversations.lastMessageSequence}, 0)`.mapWith(Number),
        conversation: conversations,
        parcel: selectJsonRow(parcels),
        counterpart: selectJsonRow(counterparts),
        lastMessage: messages,
        unreadCount: executor.$count(messages, and(isInConversation, isUnreadBy(VIEWER_ID))),
        ...RESTRICTION_FLAGS,
      })
      .from(conversations)
      .innerJoin(parcels, eq(parcels.id, conversations.parcelId))
      .innerJoin(counterparts, eq(counterparts.id, COUNTERPART_ID))
      .leftJoin(
        messages,
        and(isInConversation, eq(messages.sequence, conversations.lastMessageSequence)),
      )
      .where(buildCondition(executor))
      .orderBy(desc(conversations.lastMessageSequence)),
  );
}
