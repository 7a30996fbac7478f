import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import { type Page, type PageQuery, toPage } from '../../common/pagination.js';
import { assertExpected } from '../../common/preconditions.js';
import type { TicketRow } from '../../database/schema/tickets.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import {
  type TicketMessageColumns,
  TicketMessagesRepository,
} from './ticket-messages.repository.js';
import { TicketsRepository, type TicketSubject } from './tickets.repository.js';
import type { TicketMessage } from './tickets.schemas.js';

export type MessageContent = Pick<TicketMessageColumns, 'clientId' | 'kind' | 'body' | 'photoId'>;

/** The writes that users, agents and disputes share. Callers check access and lock the ticket. */
@Injectable()
export class TicketThreadsService {
  constructor(
    private readonly tickets: TicketsRepository,
    private readonly messages: TicketMessagesRepository,
    private readonly realtime: RealtimeService,
    private readonly clock: Clock,
  ) {}

  async openTicket(subject: TicketSubject): Promise<TicketRow> {
    const now = this.clock.now();
    const ticket = await this.tickets.insertTicket({
      ...subject,
      status: 'open',
      statusChangedAt: now,
      createdAt: now,
    });
    await this.publishChange(ticket);
    return ticket;
  }

  /**
   * An agent's message answers the ticket, and its user's message opens it again.
   * A repeated `clientId` changes nothing.
   */
  async addMessage(ticket: TicketRow, authorId: string, content: MessageContent): Promise<void> {
    const isFromAgent = authorId !== ticket.userId;
    const isNew = await this.messages.insertMessage({
      ...content,
      ticketId: ticket.id,
      authorId,
      isFromAgent,
      sentAt: this.clock.now(),
    });
    if (!isNew) {
      return;
    }
    if (isFromAgent && ticket.assigneeId === null) {
      await this.tickets.updateTicket(ticket.id, { assigneeId: authorId });
    }
    await this.tickets.recordActivity(ticket.id);
    await this.setStatus(ticket.id, isFromAgent ? 'answered' : 'open');
  }

  async setStatus(ticketId: string, status: TicketRow['status']): Promise<void> {
    const ticket = await this.tickets.lockTicket(ticketId);
    // A user's second message must not restart the wait that agents see.
    if (ticket.status !== status) {
      await this.tickets.updateTicket(ticketId, { status, statusChangedAt: this.clock.now() });
    }
    await this.publishChange(ticket);
  }

  /** Returns the ticket that holds the author's message with `clientId`, for a repeated request. */
  async findRepeatedTicketId(
    authorId: string,
    clientId?: string | null,
  ): Promise<string | undefined> {
    return clientId ? (await this.messages.findMessage(authorId, clientId))?.ticketId : undefined;
  }

  /** Ignores a dispute's report and decision, which agents read on the dispute itself. */
  findLastMessageId(ticketId: string): Promise<string | null> {
    return this.messages.findLastTextId(ticketId);
  }

  /** Throws `conflict` when the thread has a message that the agent has not read. */
  async assertThreadRead(ticketId: string, expectedId: string | null | undefined): Promise<void> {
    assertExpected('lastMessageId', expectedId, await this.findLastMessageId(ticketId));
  }

  async listMessages(ticketId: string, query: PageQuery): Promise<Page<TicketMessage>> {
    return toPage(await this.messages.listMessages(ticketId, query), query, (message) => message);
  }

  async markTicketRead(ticket: TicketRow): Promise<void> {
    await this.messages.markAgentMessagesRead(ticket.id, this.clock.now());
    await this.publishChange(ticket);
  }

  private publishChange({ id, userId }: TicketRow): Promise<void> {
    return this.realtime.publishChange({ resource: 'ticket', id }, [userId]);
  }
}
