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
import { type ReasonForm, reasonFormSchema } from '../audit/audit.schemas.js';
import {
  type AgentTicket,
  agentTicketPageSchema,
  type AgentTicketQuery,
  agentTicketQuerySchema,
  agentTicketSchema,
  type AgentTicketSummary,
  type TicketAnswerForm,
  ticketAnswerFormSchema,
} from './agent-tickets.schemas.js';
import { AgentTicketsService } from './agent-tickets.service.js';
import { type TicketMessage, ticketMessagePageSchema } from './tickets.schemas.js';

@AgentOnly()
@Controller('agent/tickets')
export class AgentTicketsController {
  constructor(private readonly tickets: AgentTicketsService) {}

  @Get()
  @Returns(agentTicketPageSchema)
  listAgentTickets(
    @CurrentUser() agent: UserRow,
    @Query({ schema: agentTicketQuerySchema }) query: AgentTicketQuery,
  ): Promise<Page<AgentTicketSummary>> {
    return this.tickets.listTickets(agent.id, query);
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
  ): Promise<void> {
    return this.tickets.assignTicket(agent.id, ticketId);
  }

  @Post(':ticketId/close')
  @ReturnsNothing()
  closeTicket(
    @CurrentUser() agent: UserRow,
    @IdParam('ticketId') ticketId: string,
    @Body({ schema: reasonFormSchema }) { reason }: ReasonForm,
  ): Promise<void> {
    return this.tickets.closeTicket(agent.id, ticketId, reason);
  }
}
