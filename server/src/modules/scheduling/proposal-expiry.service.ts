import { Injectable, type OnModuleInit } from '@nestjs/common';

import { toCalendarDate } from '../../common/calendar.js';
import { Database } from '../../database/database.js';
import { DeadlinesService } from '../jobs/deadlines.service.js';
import { type BookedParcel, hasBooking } from '../parcels/parcel-access.js';
import { ParcelStatusService } from '../parcels/parcel-status.service.js';
import { RESCHEDULABLE_STATUSES } from './proposal-rules.js';
import { ScheduleEventsService } from './schedule-events.service.js';
import { ScheduleProposalsRepository } from './schedule-proposals.repository.js';

/** An open proposal lapses when its day has passed, or when its parcel changes status. */
@Injectable()
export class ProposalExpiryService implements OnModuleInit {
  constructor(
    private readonly repository: ScheduleProposalsRepository,
    private readonly events: ScheduleEventsService,
    private readonly parcelStatus: ParcelStatusService,
    private readonly deadlines: DeadlinesService,
    private readonly database: Database,
  ) {}

  onModuleInit(): void {
    this.deadlines.registerDeadline({
      name: 'expire_schedule_proposal',
      findOverdueIds: (now) => this.repository.findOutdatedProposalIds(toCalendarDate(now)),
      processOverdue: (proposalId) => this.expireOutdatedProposal(proposalId),
    });
    this.parcelStatus.transitionListeners.addListener(async ({ parcel, event }) => {
      if (RESCHEDULABLE_STATUSES.includes(event.previousStatus) && hasBooking(parcel)) {
        await this.expireOpenProposal(parcel);
      }
    });
  }

  private expireOutdatedProposal(proposalId: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      const { proposal, parcel } = await this.events.lockProposal(proposalId);
      if (proposal.status === 'open') {
        await this.events.closeProposal({ proposal, parcel }, 'lapsed');
      }
    });
  }

  private async expireOpenProposal(parcel: BookedParcel): Promise<void> {
    const proposal = await this.repository.findOpenProposal(parcel.id);
    if (proposal) {
      await this.events.closeProposal({ proposal, parcel }, 'lapsed');
    }
  }
}
