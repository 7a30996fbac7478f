import { Injectable } from '@nestjs/common';

import { createNotFoundError } from '../../common/errors/api-error.js';
import type { Page, PageQuery } from '../../common/pagination.js';
import type { ReportOutcome } from '../../database/schema/tickets.js';
import { AuditService } from '../audit/audit.service.js';
import type { Message } from '../chat/chat.schemas.js';
import { ConversationsService } from '../chat/conversations.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { toAccount } from '../users/users.views.js';
import type { AgentTicket } from './agent-tickets.schemas.js';
import { ReportedChatsRepository } from './reported-chats.repository.js';
import { createOutcomeNotification } from './tickets.notifications.js';
import { type JoinedTicket, TicketsRepository } from './tickets.repository.js';

type ReportDetails = Pick<AgentTicket, 'reportedUser' | 'reportedChat' | 'suggestedOutcome'>;

/** What agents read of, and decide on, a ticket that reports a user or a listing. */
@Injectable()
export class ReportsService {
  constructor(
    private readonly tickets: TicketsRepository,
    private readonly chats: ReportedChatsRepository,
    private readonly conversations: ConversationsService,
    private readonly users: UsersRepository,
    private readonly notifications: NotificationsService,
    private readonly audit: AuditService,
  ) {}

  async getDetails({ ticket, parcel }: JoinedTicket): Promise<ReportDetails> {
    const { reportedUserId, conversationId } = ticket;
    if (!reportedUserId) {
      return { reportedUser: null, reportedChat: null, suggestedOutcome: null };
    }
    const reportedUser = toAccount(await this.users.getUser(reportedUserId));
    return {
      reportedUser,
      reportedChat: conversationId ? await this.chats.getConversation(conversationId) : null,
      suggestedOutcome:
        reportedUser.isSuspended || parcel?.isTakenDown ? 'action_taken' : 'no_breach',
    };
  }

  async listChatMessages(
    agentId: string,
    ticketId: string,
    query: PageQuery,
  ): Promise<Page<Message>> {
    const { ticket } = await this.tickets.getVisibleTicket(agentId, ticketId);
    if (!ticket.conversationId) {
      throw createNotFoundError('Chat of ticket', ticketId);
    }
    const { parcelId, driverId } = await this.chats.getConversation(ticket.conversationId);
    await this.audit.recordAction({
      agentId,
      action: 'read_chat',
      reason: null,
      ticketId,
      parcelId,
      userId: driverId,
    });
    return this.conversations.listMessagesForAgent(parcelId, driverId, query);
  }

  /** Tells a report's author its outcome. Does nothing for any other ticket. */
  async sendOutcome(row: JoinedTicket, chosenOutcome?: ReportOutcome): Promise<void> {
    const { suggestedOutcome } = await this.getDetails(row);
    if (suggestedOutcome) {
      const reportOutcome = chosenOutcome ?? suggestedOutcome;
      await this.tickets.updateTicket(row.ticket.id, { reportOutcome });
      await this.notifications.sendNotifications([
        createOutcomeNotification(row.ticket, reportOutcome),
      ]);
    }
  }
}
