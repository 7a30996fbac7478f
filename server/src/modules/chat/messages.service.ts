import { Injectable } from '@nestjs/common';
import { addSeconds } from 'date-fns';

import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { type RateLimit, RateLimiter } from '../../common/rate-limiter.js';
import { Database } from '../../database/database.js';
import type { MessageRow } from '../../database/schema/chat.js';
import { PhotosService } from '../photos/photos.service.js';
import { RealtimeService, type SocketEvent } from '../realtime/realtime.service.js';
import {
  type MessageForm,
  messageSchema,
  type ReadPosition,
  type ReadReceipt,
} from './chat.schemas.js';
import { findChatRestriction } from './chat-restriction.js';
import { ConversationsRepository } from './conversations.repository.js';
import { MessagePushesService } from './message-pushes.service.js';
import { MessagesRepository } from './messages.repository.js';

export const MESSAGES_PER_USER: RateLimit = {
  name: 'messages_per_user',
  maxCount: 60,
  periodSeconds: 60,
};

/** A phone that has lost its signal counts as connected until a heartbeat fails. */
const UNREAD_PUSH_DELAY_SECONDS = 60;

@Injectable()
export class MessagesService {
  private readonly newMessageEvent: SocketEvent<{ messageId: string }>;
  private readonly readReceiptEvent: SocketEvent<ReadReceipt>;

  constructor(
    private readonly repository: MessagesRepository,
    private readonly conversations: ConversationsRepository,
    private readonly photos: PhotosService,
    private readonly pushes: MessagePushesService,
    private readonly rateLimiter: RateLimiter,
    private readonly database: Database,
    private readonly clock: Clock,
    realtime: RealtimeService,
  ) {
    this.newMessageEvent = realtime.createEvent('message.new', async ({ messageId }) =>
      messageSchema.parse(await repository.findMessage(messageId)),
    );
    this.readReceiptEvent = realtime.createEvent('message.read', (receipt) =>
      Promise.resolve(receipt),
    );
  }

  /** Resolves after the commit. A repeated `clientId` returns the stored message and adds nothing. */
  async sendMessage(authorId: string, form: MessageForm): Promise<MessageRow> {
    await this.rateLimiter.consumePoint(MESSAGES_PER_USER, authorId);
    try {
      return await this.storeMessage(authorId, form);
    } catch (error) {
      // A resend fails on the unique index, or on a restriction that began after the first send.
      const storedMessage = await this.repository.findMessageByClientId(authorId, form.clientId);
      if (!storedMessage) {
        throw error;
      }
      return storedMessage;
    }
  }

  /** Sends each message to the sockets of its `userIds`, once the caller's transaction commits. */
  publishMessages(messages: { messageId: string; userIds: string[] }[]): Promise<void> {
    return this.newMessageEvent.publishTo(
      messages.flatMap(({ messageId, userIds }) =>
        userIds.map((userId) => ({ userId, reference: { messageId } })),
      ),
    );
  }

  async markMessagesRead(readerId: string, position: ReadPosition): Promise<void> {
    const { conversation } = await this.conversations.getContext(position.conversationId, readerId);
    const { senderId, driverId } = conversation;
    const readAt = this.clock.now();
    await this.database.runInTransaction(async () => {
      if (await this.repository.markMessagesRead(readerId, position, readAt)) {
        const reference = { ...position, readerId, readAt: readAt.toISOString() };
        await this.readReceiptEvent.publishTo(
          [senderId, driverId].map((userId) => ({ userId, reference })),
        );
      }
    });
  }

  private async storeMessage(authorId: string, form: MessageForm): Promise<MessageRow> {
    const context = await this.conversations.getContext(form.conversationId, authorId);
    const { conversation, counterpartId: recipientId } = context;
    const restriction = findChatRestriction(context);
    if (restriction) {
      throw new ApiError(
        restriction,
        `User ${authorId} cannot write in conversation ${conversation.id}.`,
      );
    }
    await this.photos.attachPhotos(form.photoId ? [form.photoId] : [], {
      ownerId: authorId,
      purpose: 'chat',
      readerId: recipientId,
    });

    const sentAt = this.clock.now();
    const pushDueAt = context.isCounterpartConnected
      ? addSeconds(sentAt, UNREAD_PUSH_DELAY_SECONDS)
      : null;
    return this.database.runInTransaction(async () => {
      const message = await this.repository.insertMessage({
        ...form,
        authorId,
        recipientId,
        sentAt,
        pushDueAt,
      });
      await this.publishMessages([{ messageId: message.id, userIds: [authorId, recipientId] }]);
      if (!context.isCounterpartConnected) {
        await this.pushes.pushMessages([message]);
      }
      return message;
    });
  }
}
