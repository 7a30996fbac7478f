import { Body, Controller, Get, Post, Query } from '@nestjs/common';

import { type Page, type PageQuery, pageQuerySchema } from '../../common/pagination.js';
import {
  AgentOnly,
  CurrentUser,
  IdParam,
  Returns,
  ReturnsNothing,
} from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import { type Message, messagePageSchema } from '../chat/chat.schemas.js';
import {
  type AgentTicket,
  type AgentTicketForm,
  agentTicketFormSchema,
  agentTicketPageSchema,
  type AgentTicketQuery,
  agentTicketQuerySchema,
  agentTicketSchema,
  type AgentTicketSummary,
  type AssignmentQuery,
  assignmentQuerySchema,
  type TicketAnswerForm,
  ticketAnswerFormSchema,
  type TicketClosingForm,
  ticketClosingFormSchema,
} from './agent-tickets.schemas.js';
import { AgentTicketsService } from './agent-tickets.service.js';
import { ReportsService } from './reports.service.js';
import { type TicketMessage, ticketMessagePageSchema } from './tickets.schemas.js';

@AgentOnly()
@Controller('agent/tickets')
export class AgentTicketsController {
  constructor(
    private readonly tickets: AgentTicketsService,
    private readonly reports: ReportsService,
  ) {}

  @Get()
  @Returns(agentTicketPageSchema)
  listAgentTickets(
    @CurrentUser() agent: UserRow,
    @Query({ schema: agentTicketQuerySchema }) query: AgentTicketQuery,
  ): Promise<Page<AgentTicketSummary>> {
    return this.tickets.listTickets(agent.id, query);
  }

  @Post()
  @Returns(agentTicketSchema)
  async startTicket(
    @CurrentUser() agent: UserRow,
    @Body({ schema: agentTicketFormSchema }) form: AgentTicketForm,
  ): Promise<AgentTicket> {
    return this.tickets.getTicket(agent.id, await this.tickets.startTicket(agent.id, form));
  }

  @Get(':ticketId')
  @Returns(agentTicketSchema)
  getAgentTicket(
    @CurrentUser() agent: UserRow,
    @IdParam('ticketId') ticketId: string,
  ): Promise<AgentTicket> {
    return this.tickets.getTicket(agent.id, ticketId);
  }

  @Get(':ticketId/messages')
  @Returns(ticketMessagePageSchema)
  listAgentTicketMessages(
    @CurrentUser() agent: UserRow,
    @IdParam('ticketId') ticketId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<TicketMessage>> {
    return this.tickets.listMessages(agent.id, ticketId, query);
  }

  @Get(':ticketId/chat-messages')
  @Returns(messagePageSchema)
  listReportedChatMessages(
    @CurrentUser() agent: UserRow,
    @IdParam('ticketId') ticketId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Message>> {
    return this.reports.listChatMessages(agent.id, ticketId, query);
  }

  @Post(':ticketId/messages')
  @ReturnsNothing()
  answerTicket(
    @CurrentUser() agent: UserRow,
    @IdParam('ticketId') ticketId: string,
    @Body({ schema: ticketAnswerFormSchema }) form: TicketAnswerForm,
  ): Promise<void> {
    return this.tickets.answerTicket(agent.id, ticketId, form);
  }

  @Post(':ticketId/assign')
  @ReturnsNothing()
  assignTicket(
    @CurrentUser() agent: UserRow,
    @IdParam('ticketId') ticketId: string,
    @Query({ schema: assignmentQuerySchema }) { expectedAssignee }: AssignmentQuery,
  ): Promise<void> {
    return this.tickets.assignTicket(agent.id, ticketId, expectedAssignee);
  }

  @Post(':ticketId/close')
  @ReturnsNothing()
  closeTicket(
    @CurrentUser() agent: UserRow,
    @IdParam('ticketId') ticketId: string,
    @Body({ schema: ticketClosingFormSchema }) form: TicketClosingForm,
  ): Promise<void> {
    return this.tickets.closeTicket(agent.id, ticketId, form);
  }
}
