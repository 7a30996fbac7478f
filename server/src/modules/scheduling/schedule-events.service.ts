import { Injectable } from '@nestjs/common';

import { Listeners } from '../../common/listeners.js';
import type { ProposalStatus, ScheduleProposalRow } from '../../database/schema/proposals.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { assertBooking } from '../parcels/parcel-access.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { ScheduleProposalsRepository } from './schedule-proposals.repository.js';
import {
  createProposalNotifications,
  type ProposalWithParcel,
} from './scheduling.notifications.js';

/** Changes a schedule proposal's status and notifies both parties, under the parcel's row lock. */
@Injectable()
export class ScheduleEventsService {
  /** Emits each status of a proposal. With an accepted one, `parcel` has the new schedule. */
  readonly proposalListeners = new Listeners<ProposalWithParcel>();

  constructor(
    private readonly repository: ScheduleProposalsRepository,
    private readonly parcels: ParcelsRepository,
    private readonly notifications: NotificationsService,
    private readonly realtime: RealtimeService,
  ) {}

  /** Locks the proposal's parcel, then reads the proposal again: it may have changed during the wait. */
  async lockProposal(proposalId: string): Promise<ProposalWithParcel> {
    const { parcelId } = await this.repository.getProposal(proposalId);
    const parcel = await this.parcels.lockParcel(parcelId);
    assertBooking(parcel);
    return { parcel, proposal: await this.repository.getProposal(proposalId) };
  }

  async closeProposal(
    { proposal, parcel }: ProposalWithParcel,
    status: ProposalStatus,
  ): Promise<ScheduleProposalRow> {
    const closedProposal = await this.repository.updateStatus(proposal.id, status);
    await this.publishEvent({ proposal: closedProposal, parcel });
    return closedProposal;
  }

  async publishEvent(event: ProposalWithParcel): Promise<void> {
    const { id, senderId, driverId } = event.parcel;
    await this.proposalListeners.emitEvent(event);
    await this.notifications.sendNotifications(createProposalNotifications(event));
    await this.realtime.publishChange({ resource: 'parcel', id }, [senderId, driverId]);
  }
}
