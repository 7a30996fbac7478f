import { Injectable } from '@nestjs/common';

import { Database } from '../../database/database.js';
import { AuditService } from '../audit/audit.service.js';
import { ImpartialityService } from '../audit/impartiality.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { ParcelCommandsService } from '../parcels/parcel-commands.service.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { TicketThreadsService } from '../tickets/ticket-threads.service.js';
import { TicketsRepository, type TicketSubject } from '../tickets/tickets.repository.js';
import { assertNotDeleted } from '../users/deleted-user.js';
import { UsersRepository } from '../users/users.repository.js';
import { UsersService } from '../users/users.service.js';
import {
  createReinstatementNotification,
  createSuspensionNotification,
} from './back-office.notifications.js';

@Injectable()
export class SuspensionsService {
  constructor(
    private readonly impartiality: ImpartialityService,
    private readonly userRows: UsersRepository,
    private readonly users: UsersService,
    private readonly parcels: ParcelCommandsService,
    private readonly tickets: TicketsRepository,
    private readonly threads: TicketThreadsService,
    private readonly notifications: NotificationsService,
    private readonly realtime: RealtimeService,
    private readonly audit: AuditService,
    private readonly database: Database,
  ) {}

  async setSuspension(
    agentId: string,
    userId: string,
    { isSuspended, reason }: { isSuspended: boolean; reason: string },
  ): Promise<void> {
    await this.impartiality.assertImpartial(agentId, userId);
    await this.database.runInTransaction(async () => {
      const user = await this.userRows.lockUser(userId);
      assertNotDeleted(user);
      const wasSuspended = user.suspendedAt !== null;
      if (wasSuspended === isSuspended) {
        return;
      }
      await this.users.setSuspension(userId, isSuspended);
      await this.parcels.setSenderSuspension(userId, isSuspended);
      await this.realtime.publishChange({ resource: 'account', id: userId }, [userId]);
      if (isSuspended) {
        await this.announceSuspension(agentId, userId, reason);
      } else {
        await this.announceReinstatement(userId);
      }
      const action = isSuspended ? 'suspend_user' : 'reinstate_user';
      await this.audit.recordAction({ agentId, action, reason, userId });
    });
  }

  /** The reason opens a thread, in which the user can contest it. */
  private async announceSuspension(agentId: string, userId: string, reason: string): Promise<void> {
    const ticket = await this.threads.openTicket(buildTicketSubject(userId));
    await this.threads.addMessage(ticket, agentId, { body: reason });
    await this.notifications.sendNotifications([createSuspensionNotification(ticket, reason)]);
  }

  private async announceReinstatement(userId: string): Promise<void> {
    const ticket = await this.tickets.lockUnclosedTicket(buildTicketSubject(userId));
    if (ticket) {
      await this.threads.setStatus(ticket.id, 'closed');
    }
    await this.notifications.sendNotifications([createReinstatementNotification(userId)]);
  }
}

function buildTicketSubject(userId: string): TicketSubject {
  return { userId, kind: 'suspension', topic: 'account' };
}
