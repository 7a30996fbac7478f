import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import { createValidationError } from '../../common/errors/validation-error.js';
import { Database } from '../../database/database.js';
import type { ActorRole } from '../../database/schema/parcels.js';
import type { TicketRow } from '../../database/schema/tickets.js';
import { AuditService } from '../audit/audit.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { assertBooking, assertRole, type BookedParcel } from '../parcels/parcel-access.js';
import { ParcelStatusService, type TransitionCause } from '../parcels/parcel-status.service.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { PhotosService } from '../photos/photos.service.js';
import { TicketThreadsService } from '../tickets/ticket-threads.service.js';
import { UsersService } from '../users/users.service.js';
import { assertAgentIsNotParty } from './agent-access.js';
import type { AgentDisputeForm } from './agent-disputes.schemas.js';
import { assertAtMost, listDisputeReasons } from './dispute-rules.js';
import { createOpeningNotification } from './disputes.notifications.js';
import { DisputesRepository } from './disputes.repository.js';
import type { ProblemForm } from './disputes.schemas.js';

@Injectable()
export class DisputeOpeningService {
  constructor(
    private readonly repository: DisputesRepository,
    private readonly parcels: ParcelsRepository,
    private readonly parcelStatus: ParcelStatusService,
    private readonly users: UsersService,
    private readonly threads: TicketThreadsService,
    private readonly photos: PhotosService,
    private readonly notifications: NotificationsService,
    private readonly audit: AuditService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  reportProblem(senderId: string, parcelId: string, form: ProblemForm): Promise<void> {
    return this.database.runInTransaction(async () => {
      const parcel = await this.parcels.lockParcel(parcelId);
      assertRole(parcel, senderId, 'sender');
      assertBooking(parcel);
      if (await this.isRepeat(parcelId, 'sender', form)) {
        return;
      }
      await this.users.lockExistingUser(senderId);
      assertAtMost('claimCents', form.claimCents, parcel.coverLevelCents);
      await this.photos.attachPhotos(form.photoIds, {
        ownerId: senderId,
        purpose: 'claim',
        readerId: parcel.driverId,
      });
      const tickets = await this.startDispute(parcel, form, {
        actorRole: 'sender',
        actorId: senderId,
      });
      await this.threads.addMessage(tickets.sender, senderId, {
        kind: 'dispute_report',
        body: form.description,
      });
      await this.notifications.sendNotifications([
        createOpeningNotification(parcel, tickets.driver),
      ]);
    });
  }

  /** Disputes a picked-up parcel whose parties cannot finish it, so that it can be settled. */
  openAsAgent(
    agentId: string,
    parcelId: string,
    { reason, disputeReason }: AgentDisputeForm,
  ): Promise<void> {
    return this.database.runInTransaction(async () => {
      const parcel = await this.parcels.lockParcel(parcelId);
      assertAgentIsNotParty(parcel, agentId);
      assertBooking(parcel);
      const problem = { reason: disputeReason, description: reason, photoIds: [], claimCents: 0 };
      if (await this.isRepeat(parcelId, 'agent', problem)) {
        return;
      }
      const tickets = await this.startDispute(parcel, problem, {
        actorRole: 'agent',
        actorId: agentId,
        reason,
      });
      for (const ticket of [tickets.sender, tickets.driver]) {
        await this.threads.addMessage(ticket, agentId, { kind: 'dispute_report', body: reason });
        await this.notifications.sendNotifications([createOpeningNotification(parcel, ticket)]);
      }
      await this.audit.recordAction({
        agentId,
        action: 'open_dispute',
        reason,
        parcelId,
        details: { disputeReason },
      });
    });
  }

  private async isRepeat(
    parcelId: string,
    openerRole: ActorRole,
    problem: ProblemForm,
  ): Promise<boolean> {
    const dispute = await this.repository.findDispute(parcelId);
    return (
      dispute?.openerRole === openerRole &&
      dispute.reason === problem.reason &&
      dispute.description === problem.description &&
      dispute.claimCents === problem.claimCents
    );
  }

  /** Each party gets a thread of their own, so that neither reads what the other tells support. */
  private async startDispute(
    { id: parcelId, status, senderId, driverId }: BookedParcel,
    problem: ProblemForm,
    cause: TransitionCause,
  ): Promise<Record<'sender' | 'driver', TicketRow>> {
    await this.parcelStatus.transitionParcel(parcelId, {
      ...cause,
      status: 'disputed',
      changes: { completionDeadlineAt: null },
    });
    if (!listDisputeReasons(status).includes(problem.reason)) {
      throw createValidationError([{ field: 'reason', code: 'invalid' }]);
    }
    await this.repository.insertDispute({
      ...problem,
      parcelId,
      status: 'open',
      openerRole: cause.actorRole,
      createdAt: this.clock.now(),
    });
    const subject = { kind: 'dispute', topic: 'damage', parcelId } as const;
    return {
      sender: await this.threads.openTicket({ ...subject, userId: senderId }),
      driver: await this.threads.openTicket({ ...subject, userId: driverId }),
    };
  }
}
