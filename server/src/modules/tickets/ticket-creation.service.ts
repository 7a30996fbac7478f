import { Injectable, type OnModuleInit } from '@nestjs/common';
import { secondsInHour } from 'date-fns/constants';

import { ApiError } from '../../common/errors/api-error.js';
import { type RateLimit, RateLimiter } from '../../common/rate-limiter.js';
import { Database } from '../../database/database.js';
import type { HandoverEntryRow } from '../../database/schema/handovers.js';
import { HandoverService } from '../handover/handover.service.js';
import { assertReadable, assertRole, type BookedParcel } from '../parcels/parcel-access.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { UsersRepository } from '../users/users.repository.js';
import { ReportedChatsRepository } from './reported-chats.repository.js';
import { type MessageContent, TicketThreadsService } from './ticket-threads.service.js';
import { TicketsRepository, type TicketSubject } from './tickets.repository.js';
import type { HelpRequestForm, ReportForm, Ticket, TicketForm } from './tickets.schemas.js';
import { toTicket } from './tickets.views.js';

/** People read every ticket, so one account must not be able to flood the queue. */
const TICKETS_PER_USER: RateLimit = {
  name: 'tickets_per_user',
  maxCount: 20,
  periodSeconds: secondsInHour,
};

interface ReportSubject extends Pick<TicketSubject, 'userId' | 'kind'> {
  reportedUserId: string;
  parcelId?: string;
}

/** Each way in which a user starts a ticket, except a dispute. A suspended user can use them all. */
@Injectable()
export class TicketCreationService implements OnModuleInit {
  constructor(
    private readonly tickets: TicketsRepository,
    private readonly chats: ReportedChatsRepository,
    private readonly threads: TicketThreadsService,
    private readonly parcels: ParcelsRepository,
    private readonly users: UsersRepository,
    private readonly rateLimiter: RateLimiter,
    private readonly database: Database,
    private readonly handover: HandoverService,
  ) {}

  onModuleInit(): void {
    this.handover.lateEntryListeners.addListener(({ parcel, entry }) =>
      this.reportLateEntry(parcel, entry),
    );
  }

  async createQuestionTicket(
    userId: string,
    { topic, parcelId, ...content }: TicketForm,
  ): Promise<Ticket> {
    if (parcelId) {
      const { senderId } = await this.parcels.getParcel(parcelId);
      if (senderId !== userId && !(await this.tickets.hasOffered(userId, parcelId))) {
        throw new ApiError(
          'forbidden',
          `User ${userId} neither sends nor has offered on parcel ${parcelId}.`,
        );
      }
    }
    return this.createTicket({ userId, kind: 'question', topic, parcelId }, content);
  }

  async requestDriverHelp(
    userId: string,
    parcelId: string,
    { reason, ...content }: HelpRequestForm,
  ): Promise<Ticket> {
    assertRole(await this.parcels.getParcel(parcelId), userId, 'driver');
    return this.createTicket(
      { userId, kind: 'driver_help', topic: 'other', reason, parcelId },
      content,
    );
  }

  async reportListing(userId: string, parcelId: string, form: ReportForm): Promise<Ticket> {
    const parcel = await this.parcels.getParcel(parcelId);
    assertReadable(parcel, userId);
    const reportedUserId = parcel.senderId;
    if (reportedUserId === userId) {
      throw new ApiError('own_parcel', `User ${userId} is the sender of parcel ${parcelId}.`);
    }
    return this.createReport({ userId, kind: 'listing_report', reportedUserId, parcelId }, form);
  }

  async reportUser(userId: string, reportedUserId: string, form: ReportForm): Promise<Ticket> {
    const reportedUser = await this.users.getUser(reportedUserId);
    if (reportedUser.id === userId) {
      throw new ApiError('action_not_allowed', `User ${userId} cannot report themselves.`);
    }
    return this.createReport({ userId, kind: 'user_report', reportedUserId }, form);
  }

  private async createReport(subject: ReportSubject, form: ReportForm): Promise<Ticket> {
    const { reason, clientId, body } = form;
    const conversationId = await this.chats.findConversationId(
      [subject.userId, subject.reportedUserId],
      { conversationId: form.conversationId, parcelId: subject.parcelId },
    );
    return this.createTicket(
      { ...subject, topic: 'other', reason, conversationId },
      { clientId, body },
    );
  }

  private async reportLateEntry(
    { id: parcelId, driverId }: BookedParcel,
    { photoId }: HandoverEntryRow,
  ): Promise<void> {
    await this.storeRequest(
      { userId: driverId, kind: 'code_after_cancellation', topic: 'other', parcelId },
      { body: '', photoId },
    );
  }

  private async createTicket(subject: TicketSubject, content: MessageContent): Promise<Ticket> {
    await this.rateLimiter.consumePoint(TICKETS_PER_USER, subject.userId);
    return toTicket(await this.tickets.getJoinedTicket(await this.storeRequest(subject, content)));
  }

  /** Returns the ticket's id. Each question gets its own; other repeated requests share one. */
  private storeRequest(subject: TicketSubject, content: MessageContent): Promise<string> {
    const { userId, kind } = subject;
    return this.database.runInTransaction(async () => {
      // Without this lock, two simultaneous copies of a request would each open a ticket.
      await this.users.lockUser(userId);
      const repeatedTicketId = await this.threads.findRepeatedTicketId(userId, content.clientId);
      if (repeatedTicketId) {
        return repeatedTicketId;
      }
      const existingTicket =
        kind === 'question' ? undefined : await this.tickets.lockUnclosedTicket(subject);
      const ticket = existingTicket ?? (await this.threads.openTicket(subject));
      if (content.body || content.photoId) {
        await this.threads.addMessage(ticket, userId, content);
      } else {
        await this.threads.setStatus(ticket.id, 'open');
      }
      return ticket.id;
    });
  }
}
