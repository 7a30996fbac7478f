import { Injectable } from '@nestjs/common';

import { ApiError } from '../../common/errors/api-error.js';
import { type Page, type PageQuery, toPage } from '../../common/pagination.js';
import { Database } from '../../database/database.js';
import type { TicketRow } from '../../database/schema/tickets.js';
import { AuditService } from '../audit/audit.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { toAccount } from '../users/users.views.js';
import type {
  AgentTicket,
  AgentTicketQuery,
  AgentTicketSummary,
  TicketAnswerForm,
} from './agent-tickets.schemas.js';
import { TicketThreadsService } from './ticket-threads.service.js';
import { createAnswerNotification } from './tickets.notifications.js';
import { TicketsRepository } from './tickets.repository.js';
import type { TicketMessage } from './tickets.schemas.js';
import { toAgentTicketSummary } from './tickets.views.js';

@Injectable()
export class AgentTicketsService {
  constructor(
    private readonly repository: TicketsRepository,
    private readonly threads: TicketThreadsService,
    private readonly users: UsersRepository,
    private readonly notifications: NotificationsService,
    private readonly audit: AuditService,
    private readonly database: Database,
  ) {}

  async listTickets(agentId: string, query: AgentTicketQuery): Promise<Page<AgentTicketSummary>> {
    const rows = await this.repository.listAgentTickets(agentId, query);
    return toPage(rows, query, toAgentTicketSummary);
  }

  async getTicket(agentId: string, ticketId: string): Promise<AgentTicket> {
    const row = await this.repository.getVisibleTicket(agentId, ticketId);
    const { reportedUserId } = row.ticket;
    return {
      ...toAgentTicketSummary(row),
      user: toAccount(row.user),
      reportedUser: reportedUserId ? toAccount(await this.users.getUser(reportedUserId)) : null,
      isCallerParty: row.ticket.userId === agentId,
    };
  }

  async listMessages(
    agentId: string,
    ticketId: string,
    query: PageQuery,
  ): Promise<Page<TicketMessage>> {
    const { ticket } = await this.repository.getVisibleTicket(agentId, ticketId);
    return this.threads.listMessages(ticket.id, query);
  }

  assignTicket(agentId: string, ticketId: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      const ticket = await this.lockTicket(agentId, ticketId);
      if (ticket.assigneeId !== agentId) {
        await this.repository.updateTicket(ticketId, { assigneeId: agentId });
        await this.recordAction(agentId, 'assign_ticket', ticket, null);
      }
    });
  }

  answerTicket(agentId: string, ticketId: string, form: TicketAnswerForm): Promise<void> {
    return this.database.runInTransaction(async () => {
      const ticket = await this.lockTicket(agentId, ticketId);
      const isNew = await this.threads.addMessage(ticket, agentId, form);
      if (isNew) {
        await this.notifications.sendNotifications([createAnswerNotification(ticket, form.body)]);
        await this.recordAction(agentId, 'answer_ticket', ticket, form.body);
      }
    });
  }

  closeTicket(agentId: string, ticketId: string, reason: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      const ticket = await this.lockTicket(agentId, ticketId);
      if (ticket.status !== 'closed') {
        await this.threads.setStatus(ticketId, 'closed');
        await this.recordAction(agentId, 'close_ticket', ticket, reason);
      }
    });
  }

  private async lockTicket(agentId: string, ticketId: string): Promise<TicketRow> {
    const { ticket } = await this.repository.getVisibleTicket(agentId, ticketId);
    if (ticket.userId === agentId) {
      throw new ApiError('agent_is_party', `Agent ${agentId} is the user of ticket ${ticketId}.`);
    }
    return this.repository.lockTicket(ticketId);
  }

  private recordAction(
    agentId: string,
    action: 'assign_ticket' | 'answer_ticket' | 'close_ticket',
    { id: ticketId, userId, parcelId }: TicketRow,
    reason: string | null,
  ): Promise<void> {
    return this.audit.recordAction({ agentId, action, reason, ticketId, userId, parcelId });
  }
}
