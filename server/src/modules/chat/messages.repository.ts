import { Injectable } from '@nestjs/common';
import { and, desc, eq, isNull, lte, type SQL, sql } from 'drizzle-orm';

import { isBeforeCursor, type PageQuery } from '../../common/pagination.js';
import { Database, getOnlyRow } from '../../database/database.js';
import { conversations, type MessageRow, messages } from '../../database/schema/chat.js';
import type { ReadPosition } from './chat.schemas.js';

export type MessageColumns = typeof messages.$inferInsert;

export function isUnreadBy(userId: string): SQL | undefined {
  return and(eq(messages.recipientId, userId), isNull(messages.readAt));
}

@Injectable()
export class MessagesRepository {
  private readonly messageQuery;

  constructor(private readonly database: Database) {
    // Every delivery to a socket runs this query, so it is built and planned once.
    this.messageQuery = database.executor
      .select()
      .from(messages)
      .where(eq(messages.id, sql.placeholder('messageId')))
      .prepare('find_message');
  }

  /** Also makes the message its conversation's last. The caller holds the conversation's lock. */
  async insertMessage(message: MessageColumns): Promise<MessageRow> {
    const { executor } = this.database;
    const inserted = executor
      .$with('inserted')
      .as(executor.insert(messages).values(message).returning());
    const updated = executor.$with('updated').as(
      executor
        .update(conversations)
        .set({ lastMessageSequence: sql`(select sequence from ${inserted})` })
        .where(eq(conversations.id, message.conversationId)),
    );
    return getOnlyRow(await executor.with(inserted, updated).select().from(inserted));
  }

  async findCommittedMessage(messageId: string): Promise<MessageRow | undefined> {
    const [message] = await this.messageQuery.execute({ messageId });
    return message;
  }

  async findMessageByClientId(authorId: string, clientId: string): Promise<MessageRow | undefined> {
    const [message] = await this.database.executor
      .select()
      .from(messages)
      .where(and(eq(messages.authorId, authorId), eq(messages.clientId, clientId)));
    return message;
  }

  listMessages(conversationId: string, query: PageQuery): Promise<MessageRow[]> {
    return this.database.executor
      .select()
      .from(messages)
      .where(
        and(eq(messages.conversationId, conversationId), isBeforeCursor(messages.sequence, query)),
      )
      .orderBy(desc(messages.sequence))
      .limit(query.limit + 1);
  }

  async countUnreadMessages(userId: string): Promise<number> {
    return this.database.executor.$count(messages, isUnreadBy(userId));
  }

  /** Returns false when no message up to `sequence` was unread. */
  async markMessagesRead(
    readerId: string,
    { conversationId, sequence }: ReadPosition,
    readAt: Date,
  ): Promise<boolean> {
    const { rowCount } = await this.database.executor
      .update(messages)
      .set({ readAt })
      .where(
        and(
          eq(messages.conversationId, conversationId),
          lte(messages.sequence, sequence),
          isUnreadBy(readerId),
        ),
      );
    return rowCount !== 0;
  }
}
