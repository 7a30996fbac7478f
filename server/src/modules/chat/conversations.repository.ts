import { Injectable } from '@nestjs/common';
import { and, desc, eq, inArray, lt, or, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { createNotFoundError } from '../../common/errors/api-error.js';
import type { PageQuery } from '../../common/pagination.js';
import { Database, getOnlyRow } from '../../database/database.js';
import { type PreparedQuery, prepareQuery } from '../../database/prepared-query.js';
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
interface ConversationContext extends RestrictionContext {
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

/** A method that takes a `viewerId` finds only the conversations that this user is party to. */
@Injectable()
export class ConversationsRepository {
  private readonly contextQuery: PreparedQuery<ConversationContext>;
  private readonly viewQuery: PreparedQuery<ViewedConversation>;
  private readonly pageQuery: PreparedQuery<ViewedConversation>;

  constructor(private readonly database: Database) {
    this.contextQuery = prepareQuery(database, () => this.buildContextQuery());
    this.viewQuery = prepareQuery(database, () =>
      this.buildViewQuery('find_conversation', IS_REQUESTED),
    );
    this.pageQuery = prepareQuery(database, () => this.buildPageQuery());
  }

  /** Creates the conversation, or returns the existing one unchanged. */
  async upsertConversation(parcel: ParcelRow, driverId: string): Promise<ConversationRow> {
    const { id: parcelId, senderId } = parcel;
    return getOnlyRow(
      await this.database.executor
        .insert(conversations)
        .values({ parcelId, senderId, driverId })
        .onConflictDoUpdate({
          target: [conversations.parcelId, conversations.driverId],
          set: { senderId },
        })
        .returning(),
    );
  }

  async findConversation(parcelId: string, driverId: string): Promise<ConversationRow | undefined> {
    const [conversation] = await this.database.executor
      .select()
      .from(conversations)
      .where(and(eq(conversations.parcelId, parcelId), eq(conversations.driverId, driverId)));
    return conversation;
  }

  async listDriverIds(parcelId: string): Promise<string[]> {
    const rows = await this.database.executor
      .select({ id: conversations.driverId })
      .from(conversations)
      .where(eq(conversations.parcelId, parcelId));
    return rows.map((row) => row.id);
  }

  /** Lists each user who has a conversation with `userId`. */
  async listCounterpartIds(userId: string): Promise<string[]> {
    const { executor } = this.database;
    const { senderId, driverId } = conversations;
    const rows = await executor
      .select({ id: driverId })
      .from(conversations)
      .where(eq(senderId, userId))
      .union(executor.select({ id: senderId }).from(conversations).where(eq(driverId, userId)));
    return rows.map((row) => row.id);
  }

  async getContext(conversationId: string, viewerId: string): Promise<ConversationContext> {
    const [row] = await this.contextQuery.execute({ conversationId, viewerId });
    return row ?? throwConversationNotFound(conversationId);
  }

  async getViewedConversation(
    conversationId: string,
    viewerId: string,
  ): Promise<ViewedConversation> {
    const [row] = await this.viewQuery.execute({ conversationId, viewerId });
    return row ?? throwConversationNotFound(conversationId);
  }

  /** Leaves out conversations that have no message. */
  listViewedConversations(
    viewerId: string,
    { cursor = Number.MAX_SAFE_INTEGER, limit }: PageQuery,
  ): Promise<ViewedConversation[]> {
    return this.pageQuery.execute({ viewerId, cursor, limit: limit + 1 });
  }

  private buildContextQuery(): PreparedQuery<ConversationContext> {
    return this.database.executor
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
      .where(IS_REQUESTED)
      .prepare('find_conversation_context');
  }

  /** Selects the page before the joins, so that their cost does not grow with the history. */
  private buildPageQuery(): PreparedQuery<ViewedConversation> {
    const pageIds = this.database.executor
      .select({ id: conversations.id })
      .from(conversations)
      .where(and(IS_VIEWER_PARTY, lt(conversations.lastMessageSequence, sql.placeholder('cursor'))))
      .orderBy(desc(conversations.lastMessageSequence))
      .limit(sql.placeholder('limit'));
    return this.buildViewQuery('list_conversations', inArray(conversations.id, pageIds));
  }

  private buildViewQuery(
    name: string,
    condition: SQL | undefined,
  ): PreparedQuery<ViewedConversation> {
    const { executor } = this.database;
    const isInConversation = eq(messages.conversationId, conversations.id);
    return executor
      .select({
        sequence: sql`coalesce(${conversations.lastMessageSequence}, 0)`.mapWith(Number),
        conversation: conversations,
        parcel: parcels,
        counterpart: counterparts,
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
      .where(condition)
      .orderBy(desc(conversations.lastMessageSequence))
      .prepare(name);
  }
}

function throwConversationNotFound(conversationId: string): never {
  throw createNotFoundError('Conversation', conversationId);
}
