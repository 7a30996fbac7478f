import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { type RateLimit, RateLimiter } from '../../common/rate-limiter.js';
import { Database } from '../../database/database.js';
import type { ConversationRow, MessageRow } from '../../database/schema/chat.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { PhotosService } from '../photos/photos.service.js';
import { RealtimeService, type SocketEvent } from '../realtime/realtime.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { createMessageNotification } from './chat.notifications.js';
import {
  type MessageForm,
  messageSchema,
  type ReadPosition,
  type ReadReceipt,
} from './chat.schemas.js';
import { findChatRestriction } from './chat-restriction.js';
import { ConversationsRepository } from './conversations.repository.js';
import { type MessageColumns, MessagesRepository } from './messages.repository.js';

export const MESSAGES_PER_USER: RateLimit = {
  name: 'messages_per_user',
  maxCount: 60,
  periodSeconds: 60,
};

@Injectable()
export class MessagesService {
  private readonly newMessages: SocketEvent<{ messageId: string }>;
  private readonly readReceipts: SocketEvent<ReadReceipt>;

  constructor(
    private readonly repository: MessagesRepository,
    private readonly conversations: ConversationsRepository,
    private readonly users: UsersRepository,
    private readonly photos: PhotosService,
    private readonly notifications: NotificationsService,
    private readonly rateLimiter: RateLimiter,
    private readonly database: Database,
    private readonly clock: Clock,
    realtime: RealtimeService,
  ) {
    this.newMessages = realtime.createEvent('message.new', async ({ messageId }) =>
      messageSchema.parse(await repository.findCommittedMessage(messageId)),
    );
    this.readReceipts = realtime.createEvent('message.read', (receipt) => Promise.resolve(receipt));
  }

  /** Resolves after the commit. A repeated `clientId` returns the stored message and adds nothing. */
  async sendMessage(authorId: string, form: MessageForm): Promise<MessageRow> {
    await this.rateLimiter.consumePoint(MESSAGES_PER_USER, authorId);
    return this.database.runInTransaction(async () => {
      const context = await this.conversations.lockConversation(form.conversationId, authorId);
      const { conversation, parcel, counterpartId: recipientId } = context;
      const storedMessage = await this.repository.findMessageByClientId(authorId, form.clientId);
      if (storedMessage) {
        return storedMessage;
      }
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
      const message = await this.appendMessage(conversation, { ...form, authorId, recipientId });

      // An open app builds its own banner from `message.new`, which saves a row and a job.
      if (!context.isCounterpartConnected) {
        const { displayName: authorName } = await this.users.getUser(authorId);
        await this.notifications.sendNotifications([
          createMessageNotification(message, {
            recipientId,
            authorName,
            parcelTitle: parcel.title,
          }),
        ]);
      }
      return message;
    });
  }

  /** Stores a message and sends it to both parties. The caller holds the conversation's lock. */
  async appendMessage(
    { id: conversationId, senderId, driverId }: ConversationRow,
    content: Omit<MessageColumns, 'conversationId' | 'sentAt'>,
  ): Promise<MessageRow> {
    const message = await this.repository.insertMessage({
      ...content,
      conversationId,
      sentAt: this.clock.now(),
    });
    const reference = { messageId: message.id };
    await this.newMessages.publishTo([senderId, driverId].map((userId) => ({ userId, reference })));
    return message;
  }

  async markMessagesRead(readerId: string, position: ReadPosition): Promise<void> {
    const { senderId, driverId } = await this.conversations.getConversation(
      position.conversationId,
      readerId,
    );
    const readAt = this.clock.now();
    await this.database.runInTransaction(async () => {
      if (await this.repository.markMessagesRead(readerId, position, readAt)) {
        const reference = { ...position, readerId, readAt: readAt.toISOString() };
        await this.readReceipts.publishTo(
          [senderId, driverId].map((userId) => ({ userId, reference })),
        );
      }
    });
  }
}
