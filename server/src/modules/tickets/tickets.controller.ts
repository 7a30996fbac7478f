import { Body, Controller, Get, Post, Query } from '@nestjs/common';

import { type Page, type PageQuery, pageQuerySchema } from '../../common/pagination.js';
import { CurrentUser, IdParam, Returns, ReturnsNothing } from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import { TicketCreationService } from './ticket-creation.service.js';
import {
  type HelpRequestForm,
  helpRequestFormSchema,
  type ReportForm,
  reportFormSchema,
  type Ticket,
  type TicketForm,
  ticketFormSchema,
  type TicketMessage,
  ticketMessagePageSchema,
  ticketPageSchema,
  type TicketReplyForm,
  ticketReplyFormSchema,
  ticketSchema,
} from './tickets.schemas.js';
import { TicketsService } from './tickets.service.js';

@Controller()
export class TicketsController {
  constructor(
    private readonly tickets: TicketsService,
    private readonly creation: TicketCreationService,
  ) {}

  @Get('tickets')
  @Returns(ticketPageSchema)
  listTickets(
    @CurrentUser() user: UserRow,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Ticket>> {
    return this.tickets.listTickets(user.id, query);
  }

  @Post('tickets')
  @Returns(ticketSchema)
  createTicket(
    @CurrentUser() user: UserRow,
    @Body({ schema: ticketFormSchema }) form: TicketForm,
  ): Promise<Ticket> {
    return this.creation.createQuestionTicket(user.id, form);
  }

  @Get('tickets/:ticketId')
  @Returns(ticketSchema)
  getTicket(@CurrentUser() user: UserRow, @IdParam('ticketId') ticketId: string): Promise<Ticket> {
    return this.tickets.getTicket(user.id, ticketId);
  }

  @Get('tickets/:ticketId/messages')
  @Returns(ticketMessagePageSchema)
  listTicketMessages(
    @CurrentUser() user: UserRow,
    @IdParam('ticketId') ticketId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<TicketMessage>> {
    return this.tickets.listMessages(user.id, ticketId, query);
  }

  @Post('tickets/:ticketId/messages')
  @ReturnsNothing()
  replyToTicket(
    @CurrentUser() user: UserRow,
    @IdParam('ticketId') ticketId: string,
    @Body({ schema: ticketReplyFormSchema }) form: TicketReplyForm,
  ): Promise<void> {
    return this.tickets.replyToTicket(user.id, ticketId, form);
  }

  @Post('tickets/:ticketId/read')
  @ReturnsNothing()
  markTicketRead(
    @CurrentUser() user: UserRow,
    @IdParam('ticketId') ticketId: string,
  ): Promise<void> {
    return this.tickets.markTicketRead(user.id, ticketId);
  }

  @Post('parcels/:parcelId/help-requests')
  @Returns(ticketSchema)
  requestDriverHelp(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
    @Body({ schema: helpRequestFormSchema }) form: HelpRequestForm,
  ): Promise<Ticket> {
    return this.creation.requestDriverHelp(user.id, parcelId, form);
  }

  @Post('parcels/:parcelId/reports')
  @Returns(ticketSchema)
  reportListing(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
    @Body({ schema: reportFormSchema }) form: ReportForm,
  ): Promise<Ticket> {
    return this.creation.reportListing(user.id, parcelId, form);
  }

  @Post('users/:userId/reports')
  @Returns(ticketSchema)
  reportUser(
    @CurrentUser() user: UserRow,
    @IdParam('userId') reportedUserId: string,
    @Body({ schema: reportFormSchema }) form: ReportForm,
  ): Promise<Ticket> {
    return this.creation.reportUser(user.id, reportedUserId, form);
  }
}
