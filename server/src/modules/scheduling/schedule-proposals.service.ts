import { Injectable } from '@nestjs/common';

import { toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { Database } from '../../database/database.js';
import type { ScheduleProposalRow } from '../../database/schema/proposals.js';
import { assertBooking, assertParty } from '../parcels/parcel-access.js';
import { ParcelCommandsService } from '../parcels/parcel-commands.service.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { getSchedule, matchesSchedule } from '../parcels/rules/schedule.js';
import type { ProposalAnswer } from '../parcels/schedule.schemas.js';
import { getRecipientId, RESCHEDULABLE_STATUSES, resolveProposal } from './proposal-rules.js';
import { ScheduleEventsService } from './schedule-events.service.js';
import { ScheduleProposalsRepository } from './schedule-proposals.repository.js';
import type { ScheduleProposalForm } from './scheduling.schemas.js';

/** Moves a booking: one party proposes, and the booking stands until the other accepts. */
@Injectable()
export class ScheduleProposalsService {
  constructor(
    private readonly repository: ScheduleProposalsRepository,
    private readonly events: ScheduleEventsService,
    private readonly parcels: ParcelsRepository,
    private readonly parcelCommands: ParcelCommandsService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  proposeSchedule(
    proposerId: string,
    parcelId: string,
    form: ScheduleProposalForm,
  ): Promise<ScheduleProposalRow> {
    return this.database.runInTransaction(async () => {
      const parcel = await this.parcels.lockParcel(parcelId);
      assertParty(parcel, proposerId);
      assertBooking(parcel);
      const repeatedProposal = await this.findRepeatedProposal(proposerId, parcelId, form);
      if (repeatedProposal) {
        return repeatedProposal;
      }
      if (!RESCHEDULABLE_STATUSES.includes(parcel.status)) {
        throw new ApiError('booking_ended', `Parcel ${parcelId} is ${parcel.status}.`);
      }
      if (await this.repository.findOpenProposal(parcelId)) {
        throw new ApiError('proposal_already_open', `Parcel ${parcelId} has an open proposal.`);
      }

      const createdAt = this.clock.now();
      const events = await this.parcels.listEvents(parcelId);
      const proposal = await this.repository.insertProposal({
        ...resolveProposal({ ...parcel, events }, form, createdAt),
        parcelId,
        proposerId,
        clientId: form.clientId,
        status: 'open',
        previousSchedule: getSchedule(parcel),
        note: form.note || null,
        createdAt,
      });
      await this.events.publishEvent({ proposal, parcel });
      return proposal;
    });
  }

  answerProposal(
    userId: string,
    proposalId: string,
    { status }: ProposalAnswer,
  ): Promise<ScheduleProposalRow> {
    return this.database.runInTransaction(async () => {
      const { proposal, parcel } = await this.events.lockProposal(proposalId);
      if (userId !== getRecipientId(proposal, parcel)) {
        throw new ApiError('forbidden', `Proposal ${proposalId} was not made to user ${userId}.`);
      }
      if (proposal.status === status) {
        return proposal;
      }
      this.assertOpen(proposal);
      if (status === 'declined') {
        return this.events.closeProposal({ proposal, parcel }, status);
      }
      await this.parcelCommands.setSchedule(parcel.id, proposal.schedule);
      return this.events.closeProposal(
        { proposal, parcel: { ...parcel, ...proposal.schedule } },
        status,
      );
    });
  }

  withdrawProposal(userId: string, proposalId: string): Promise<ScheduleProposalRow> {
    return this.database.runInTransaction(async () => {
      const { proposal, parcel } = await this.events.lockProposal(proposalId);
      if (userId !== proposal.proposerId) {
        throw new ApiError('forbidden', `User ${userId} did not make proposal ${proposalId}.`);
      }
      if (proposal.status === 'withdrawn') {
        return proposal;
      }
      this.assertOpen(proposal);
      return this.events.closeProposal({ proposal, parcel }, 'withdrawn');
    });
  }

  /** Without a `clientId`, a request repeats the caller's open proposal when it names its dates. */
  private async findRepeatedProposal(
    proposerId: string,
    parcelId: string,
    form: ScheduleProposalForm,
  ): Promise<ScheduleProposalRow | undefined> {
    if (form.clientId) {
      return this.repository.findProposalByClientId(proposerId, parcelId, form.clientId);
    }
    const proposal = await this.repository.findOpenProposal(parcelId);
    const isRepeat =
      proposal?.proposerId === proposerId && matchesSchedule(form, proposal.schedule);
    return isRepeat ? proposal : undefined;
  }

  /** Compares the date too: deadlines are processed only once a minute. */
  private assertOpen({ id, status, lastAnswerDate }: ScheduleProposalRow): void {
    if (status !== 'open' || lastAnswerDate < toCalendarDate(this.clock.now())) {
      throw new ApiError(
        'proposal_closed',
        `Proposal ${id} has status ${status} and lastAnswerDate ${lastAnswerDate}.`,
      );
    }
  }
}
