import { Injectable } from '@nestjs/common';

import { toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { type Page, type PageQuery, toPage } from '../../common/pagination.js';
import { Database } from '../../database/database.js';
import type { ConversationRow } from '../../database/schema/chat.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { isOpenForOffers } from '../parcels/rules/window.js';
import { InteractionPolicyService } from '../users/interaction-policy.service.js';
import { UsersService } from '../users/users.service.js';
import type { Conversation, ConversationForm, ConversationPage, Message } from './chat.schemas.js';
import { toConversation } from './chat.views.js';
import { ConversationsRepository } from './conversations.repository.js';
import { MessagesRepository } from './messages.repository.js';

@Injectable()
export class ConversationsService {
  constructor(
    private readonly repository: ConversationsRepository,
    private readonly messages: MessagesRepository,
    private readonly parcels: ParcelsRepository,
    private readonly users: UsersService,
    private readonly policy: InteractionPolicyService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async openConversation(
    userId: string,
    { parcelId, driverId = userId }: ConversationForm,
  ): Promise<Conversation> {
    const conversation = await this.repository.findConversation(parcelId, driverId);
    if (driverId === userId) {
      const { id } = conversation ?? (await this.startConversation(parcelId, driverId));
      return this.getConversation(userId, id);
    }
    // Only a driver starts a conversation, so that a sender cannot send unsolicited messages.
    if (conversation?.senderId !== userId) {
      throw new ApiError(
        'not_found',
        `The caller has no conversation with driver ${driverId} on parcel ${parcelId}.`,
      );
    }
    return this.getConversation(userId, conversation.id);
  }

  async getConversation(userId: string, conversationId: string): Promise<Conversation> {
    return toConversation(await this.repository.getViewedConversation(conversationId, userId));
  }

  async listConversations(userId: string, query: PageQuery): Promise<ConversationPage> {
    const rows = await this.repository.listViewedConversations(userId, query);
    const unreadCount = await this.messages.countUnreadMessages(userId);
    return { ...toPage(rows, query, toConversation), unreadCount };
  }

  /** Newest first. */
  async listMessages(
    userId: string,
    conversationId: string,
    query: PageQuery,
  ): Promise<Page<Message>> {
    const { conversation } = await this.repository.getContext(conversationId, userId);
    const rows = await this.messages.listMessages(conversation.id, query);
    return toPage(rows, query, (message) => message);
  }

  /** Newest first. It checks no access, so only an agent's route may call it. */
  async listMessagesForAgent(
    parcelId: string,
    driverId: string,
    query: PageQuery,
  ): Promise<Page<Message>> {
    const conversation = await this.repository.findConversation(parcelId, driverId);
    const rows = conversation ? await this.messages.listMessages(conversation.id, query) : [];
    return toPage(rows, query, (message) => message);
  }

  private startConversation(parcelId: string, driverId: string): Promise<ConversationRow> {
    return this.database.runInTransaction(async () => {
      const parcel = await this.parcels.lockParcel(parcelId);
      await this.users.lockActiveUser(driverId);
      if (parcel.senderId === driverId) {
        throw new ApiError(
          'own_parcel',
          `driverId is required from the sender of parcel ${parcelId}.`,
        );
      }
      if (!isOpenForOffers(parcel, toCalendarDate(this.clock.now()))) {
        throw new ApiError('parcel_unavailable', `Parcel ${parcelId} takes no new conversation.`);
      }
      await this.policy.assertCanInteract(driverId, parcel.senderId, 'parcel_unavailable');
      return this.repository.upsertConversation(parcel, driverId);
    });
  }
}
