import { Injectable } from '@nestjs/common';

import { createNotFoundError } from '../../common/errors/api-error.js';
import { type Page, type PageQuery, toPage } from '../../common/pagination.js';
import { Database } from '../../database/database.js';
import type { TicketRow } from '../../database/schema/tickets.js';
import { PhotosService } from '../photos/photos.service.js';
import { TicketThreadsService } from './ticket-threads.service.js';
import { type JoinedTicket, TicketsRepository } from './tickets.repository.js';
import type { Ticket, TicketMessage, TicketReplyForm } from './tickets.schemas.js';
import { toTicket } from './tickets.views.js';

/** Tickets as their user sees them. */
@Injectable()
export class TicketsService {
  constructor(
    private readonly repository: TicketsRepository,
    private readonly threads: TicketThreadsService,
    private readonly photos: PhotosService,
    private readonly database: Database,
  ) {}

  async listTickets(userId: string, query: PageQuery): Promise<Page<Ticket>> {
    return toPage(await this.repository.listUserTickets(userId, query), query, toTicket);
  }

  async getTicket(userId: string, ticketId: string): Promise<Ticket> {
    return toTicket(await this.getOwnTicket(userId, ticketId));
  }

  async listMessages(
    userId: string,
    ticketId: string,
    query: PageQuery,
  ): Promise<Page<TicketMessage>> {
    const { ticket } = await this.getOwnTicket(userId, ticketId);
    return this.threads.listMessages(ticket.id, query);
  }

  async markTicketRead(userId: string, ticketId: string): Promise<void> {
    const { ticket } = await this.getOwnTicket(userId, ticketId);
    await this.threads.markTicketRead(ticket);
  }

  replyToTicket(userId: string, ticketId: string, form: TicketReplyForm): Promise<void> {
    return this.database.runInTransaction(async () => {
      const ticket = await this.repository.lockTicket(ticketId);
      assertOwner(ticket, userId);
      if (form.photoId) {
        await this.photos.attachPhotos([form.photoId], { ownerId: userId, purpose: 'claim' });
      }
      await this.threads.addMessage(ticket, userId, form);
    });
  }

  private async getOwnTicket(userId: string, ticketId: string): Promise<JoinedTicket> {
    const row = await this.repository.getJoinedTicket(ticketId);
    assertOwner(row.ticket, userId);
    return row;
  }
}

function assertOwner(ticket: TicketRow, userId: string): void {
  if (ticket.userId !== userId) {
    throw createNotFoundError('Ticket', ticket.id);
  }
}
