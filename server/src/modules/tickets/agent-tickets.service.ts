import { Injectable } from '@nestjs/common';

import { type Page, type PageQuery, toPage } from '../../common/pagination.js';
import { assertExpected } from '../../common/preconditions.js';
import { Database } from '../../database/database.js';
import type { TicketRow } from '../../database/schema/tickets.js';
import { AuditService } from '../audit/audit.service.js';
import { ImpartialityService } from '../audit/impartiality.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { assertNotDeleted } from '../users/deleted-user.js';
import { UsersRepository } from '../users/users.repository.js';
import { toAccount } from '../users/users.views.js';
import type {
  AgentTicket,
  AgentTicketForm,
  AgentTicketQuery,
  AgentTicketSummary,
  TicketAnswerForm,
  TicketClosingForm,
} from './agent-tickets.schemas.js';
import { ReportsService } from './reports.service.js';
import { TicketThreadsService } from './ticket-threads.service.js';
import {
  createAnswerNotification,
  createFirstMessageNotification,
} from './tickets.notifications.js';
import { type JoinedTicket, TicketsRepository } from './tickets.repository.js';
import type { TicketMessage } from './tickets.schemas.js';
import { toAgentTicketSummary } from './tickets.views.js';

@Injectable()
export class AgentTicketsService {
  constructor(
    private readonly repository: TicketsRepository,
    private readonly threads: TicketThreadsService,
    private readonly reports: ReportsService,
    private readonly users: UsersRepository,
    private readonly notifications: NotificationsService,
    private readonly audit: AuditService,
    private readonly impartiality: ImpartialityService,
    private readonly database: Database,
  ) {}

  async listTickets(agentId: string, query: AgentTicketQuery): Promise<Page<AgentTicketSummary>> {
    const rows = await this.repository.listAgentTickets(agentId, query);
    return toPage(rows, query, toAgentTicketSummary);
  }

  async getTicket(agentId: string, ticketId: string): Promise<AgentTicket> {
    const row = await this.repository.getVisibleTicket(agentId, ticketId);
    return {
      ...toAgentTicketSummary(row),
      user: toAccount(await this.users.getUser(row.user.id)),
      ...(await this.reports.getDetails(row)),
      isCallerParty: await this.impartiality.isInvolvedWith(agentId, row.user.id),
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

  /** Starts a thread with a user, and returns its id. */
  startTicket(agentId: string, { userId, topic, ...content }: AgentTicketForm): Promise<string> {
    return this.database.runInTransaction(async () => {
      await this.impartiality.assertImpartial(agentId, userId);
      // Without this lock, two simultaneous copies of a request would each open a ticket.
      assertNotDeleted(await this.users.lockUser(userId));
      const repeatedTicketId = await this.threads.findRepeatedTicketId(agentId, content.clientId);
      if (repeatedTicketId) {
        return repeatedTicketId;
      }
      const ticket = await this.threads.openTicket({ userId, kind: 'agent_message', topic });
      await this.threads.addMessage(ticket, agentId, content);
      await this.notifications.sendNotifications([
        createFirstMessageNotification(ticket, content.body),
      ]);
      await this.recordAction(agentId, 'start_ticket', ticket, content.body);
      return ticket.id;
    });
  }

  assignTicket(agentId: string, ticketId: string, expectedAssignee?: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      const { ticket } = await this.lockTicket(agentId, ticketId);
      if (ticket.assigneeId !== agentId) {
        assertExpected('assignee', expectedAssignee, ticket.assigneeId ?? 'none');
        await this.repository.updateTicket(ticketId, { assigneeId: agentId });
        await this.recordAction(agentId, 'assign_ticket', ticket, null);
      }
    });
  }

  answerTicket(agentId: string, ticketId: string, form: TicketAnswerForm): Promise<void> {
    const { expectedLastMessageId, ...content } = form;
    return this.database.runInTransaction(async () => {
      const { ticket } = await this.lockTicket(agentId, ticketId);
      if (await this.threads.findRepeatedTicketId(agentId, content.clientId)) {
        return;
      }
      assertNotDeleted(await this.users.getUser(ticket.userId));
      await this.threads.assertThreadRead(ticketId, expectedLastMessageId);
      await this.threads.addMessage(ticket, agentId, content);
      await this.notifications.sendNotifications([createAnswerNotification(ticket, content.body)]);
      await this.recordAction(agentId, 'answer_ticket', ticket, content.body);
    });
  }

  closeTicket(agentId: string, ticketId: string, form: TicketClosingForm): Promise<void> {
    return this.database.runInTransaction(async () => {
      const row = await this.lockTicket(agentId, ticketId);
      if (row.ticket.status !== 'closed') {
        await this.threads.assertThreadRead(ticketId, form.expectedLastMessageId);
        await this.threads.setStatus(ticketId, 'closed');
        await this.reports.sendOutcome(row, form.reportOutcome);
        await this.recordAction(agentId, 'close_ticket', row.ticket, form.reason);
      }
    });
  }

  private async lockTicket(agentId: string, ticketId: string): Promise<JoinedTicket> {
    await this.repository.lockTicket(ticketId);
    const row = await this.repository.getVisibleTicket(agentId, ticketId);
    await this.impartiality.assertImpartial(agentId, row.user.id);
    return row;
  }

  private recordAction(
    agentId: string,
    action: 'start_ticket' | 'assign_ticket' | 'answer_ticket' | 'close_ticket',
    { id: ticketId, userId, parcelId }: TicketRow,
    reason: string | null,
  ): Promise<void> {
    return this.audit.recordAction({ agentId, action, reason, ticketId, userId, parcelId });
  }
}
